export default (http) => ({
  plans: (boxId) => http.list(`/boxes/${boxId}/plans`),
  allPlans: (boxId) => http.list(`/boxes/${boxId}/plans/all`),
  createPlan: (boxId, plan) => http.post(`/boxes/${boxId}/plans`, plan),
  editPlan: (id, changes) => http.patch(`/plans/${id}`, changes),
  removePlan: (id) => http.delete(`/plans/${id}`),
  restorePlan: (id) => http.post(`/plans/${id}/restore`),

  mine: (boxId) => http.list(`/boxes/${boxId}/memberships`),
  ledger: (id) => http.get(`/memberships/${id}/ledger`),
  request: (boxId, planId) => http.post(`/boxes/${boxId}/memberships`, { planId }),
  withdraw: (id) => http.post(`/memberships/${id}/withdraw`),
  dismissReminder: (id) => http.post(`/memberships/${id}/dismiss-reminder`),

  requests: (boxId) => http.list(`/boxes/${boxId}/membership-requests`),
  heldBy: (boxId, userId) => http.list(`/boxes/${boxId}/members/${userId}/memberships`),
  grant: (boxId, userId, body) => http.post(`/boxes/${boxId}/members/${userId}/memberships`, body),
  activate: (id) => http.post(`/memberships/${id}/activate`),
  decline: (id) => http.post(`/memberships/${id}/decline`),
  adjust: (id, changes) => http.patch(`/memberships/${id}`, changes),
  end: (id) => http.post(`/memberships/${id}/end`),
});
