const findListed = async (http, path, { id }) =>
  (await http.list(path)).find((each) => each.id === id && !each.endedOn);

/** A POST to a list, which has been undone once its record is off that list or ended. */
const addTo = (http, path, body) => http.post(path, body, { reread: (answer) => findListed(http, path, answer) });

export default (http) => ({
  plans: (boxId) => http.list(`/boxes/${boxId}/plans`),
  allPlans: (boxId) => http.list(`/boxes/${boxId}/plans/all`),
  createPlan: (boxId, plan) => addTo(http, `/boxes/${boxId}/plans`, plan),
  editPlan: (id, changes) => http.patch(`/plans/${id}`, changes),
  removePlan: (id) => http.delete(`/plans/${id}`),
  restorePlan: (id) =>
    http.post(`/plans/${id}/restore`, undefined, {
      reread: (plan) => findListed(http, `/boxes/${plan.boxId}/plans`, plan),
    }),

  mine: (boxId) => http.list(`/boxes/${boxId}/memberships`),
  ledger: (id) => http.get(`/memberships/${id}/ledger`),
  request: (boxId, planId) => addTo(http, `/boxes/${boxId}/memberships`, { planId }),
  withdraw: (id) => http.post(`/memberships/${id}/withdraw`),
  dismissReminder: (id) => http.post(`/memberships/${id}/dismiss-reminder`),

  requests: (boxId) => http.list(`/boxes/${boxId}/membership-requests`),
  ofPerson: (boxId, userId) => http.list(`/boxes/${boxId}/members/${userId}/memberships`),
  grant: (boxId, userId, body) => addTo(http, `/boxes/${boxId}/members/${userId}/memberships`, body),
  activate: (id) => http.post(`/memberships/${id}/activate`),
  decline: (id) => http.post(`/memberships/${id}/decline`),
  adjust: (id, changes) => http.patch(`/memberships/${id}`, changes),
  end: (id) => http.post(`/memberships/${id}/end`),
});
