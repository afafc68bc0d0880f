const personPath = (boxId, userId) => `/boxes/${boxId}/members/${userId}`;

export default (http) => ({
  add: (boxId, body) => http.post(`/boxes/${boxId}/members`, body),
  change: (boxId, userId, changes) => http.patch(`${personPath(boxId, userId)}/details`, changes),
  mergeImpact: (boxId, userId, intoId) => http.get(`${personPath(boxId, userId)}/merge-impact`, { intoId }),
  merge: (boxId, userId, body) => http.post(`${personPath(boxId, userId)}/merge`, body),
  inviteAll: (boxId) => http.post(`/boxes/${boxId}/invitations`),
  invite: (boxId, userId) => http.post(`${personPath(boxId, userId)}/invitation`),
  withdraw: (boxId, userId) => http.delete(`${personPath(boxId, userId)}/invitation`),
  invitation: (id) => http.get(`/invitations/${id}`),
  accept: (id, body) => http.post(`/invitations/${id}/accept`, body),
  decline: (id) => http.post(`/invitations/${id}/decline`),
});
