const pathOf = ({ boxId, sessionId }) => (sessionId ? `/classes/${sessionId}` : `/boxes/${boxId}`);

export default (http) => ({
  list: (audience) => http.list(`${pathOf(audience)}/announcements`),
  reach: (audience) => http.get(`${pathOf(audience)}/announcement-reach`),
  send: (audience, body) => http.post(`${pathOf(audience)}/announcements`, body),
  takeDown: (id) => http.delete(`/announcements/${id}`),
});
