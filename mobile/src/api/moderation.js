export default (http) => ({
  blockedPeople: () => http.list('/me/blocked-people'),
  block: (userId) => http.put(`/me/blocked-people/${userId}`),
  unblock: (userId) => http.delete(`/me/blocked-people/${userId}`),
  flag: (boxId, body) => http.post(`/boxes/${boxId}/flags`, body),
  flags: (boxId, cursor) => http.get(`/boxes/${boxId}/flags`, { cursor }),
  closeFlag: (boxId, id) => http.delete(`/boxes/${boxId}/flags/${id}`),
  removeFlagged: (boxId, id) => http.post(`/boxes/${boxId}/flags/${id}/remove`),
  removeReview: (boxId, id, seen) => http.delete(`/boxes/${boxId}/reviews/${id}`, { seen }),
});
