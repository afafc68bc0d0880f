const findListed = async (http, path, { id }) =>
  (await http.list(path)).find((each) => each.id === id && !each.endedOn && !each.archived);

/** A POST to a list, which has been undone once its record is off that list, ended or archived. */
const addTo = (http, path, body, listPath = path) =>
  http.post(path, body, { reread: (answer) => findListed(http, listPath, answer) });

export default (http) => ({
  plans: async (boxId) => {
    const { items, unlisted } = await http.get(`/boxes/${boxId}/plans`);
    return [...items, ...unlisted];
  },
  allPlans: (boxId) => http.list(`/boxes/${boxId}/plans/all`),
  createPlan: (boxId, plan) => addTo(http, `/boxes/${boxId}/plans`, plan, `/boxes/${boxId}/plans/all`),
  editPlan: (id, changes) => http.patch(`/plans/${id}`, changes),
  removePlan: (id) => http.delete(`/plans/${id}`),
  restorePlan: (id) =>
    http.post(`/plans/${id}/restore`, undefined, {
      reread: (plan) => findListed(http, `/boxes/${plan.boxId}/plans/all`, plan),
    }),

  mine: (boxId) => http.list(`/boxes/${boxId}/memberships`),
  ledger: (id) => http.get(`/memberships/${id}/ledger`),
  request: (boxId, planId) => addTo(http, `/boxes/${boxId}/memberships`, { planId }),
  withdraw: (id) => http.post(`/memberships/${id}/withdraw`),
  dismissReminder: (id) => http.post(`/memberships/${id}/dismiss-reminder`),

  requests: (boxId) => http.list(`/boxes/${boxId}/membership-requests`),
  ofPerson: (boxId, userId) => http.list(`/boxes/${boxId}/members/${userId}/memberships`),
  grant: (boxId, userId, body) => addTo(http, `/boxes/${boxId}/members/${userId}/memberships`, body),
  importMembers: (boxId, form) => http.upload(`/boxes/${boxId}/member-imports`, form),
  activate: (id) => http.post(`/memberships/${id}/activate`),
  decline: (id) => http.post(`/memberships/${id}/decline`),
  adjust: (id, changes) => http.patch(`/memberships/${id}`, changes),
  end: (id) => http.post(`/memberships/${id}/end`),

  pauseImpact: (id, pause) => http.post(`/memberships/${id}/pause-impact`, pause),
  pause: (id, pause) => http.post(`/memberships/${id}/pauses`, pause),
  endPauseImpact: (id, { pauseId }) => http.post(`/memberships/${id}/pauses/${pauseId}/end-impact`),
  endPause: (id, { pauseId, ...agreed }) => http.post(`/memberships/${id}/pauses/${pauseId}/end`, agreed),
});
