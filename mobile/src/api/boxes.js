export default (http) => ({
  create: (body) => http.post('/boxes', body),
  join: (body) => http.post('/boxes/join', body),
  change: (boxId, changes) => http.patch(`/boxes/${boxId}`, changes),
  replaceJoinCode: (boxId) => http.post(`/boxes/${boxId}/join-code`),
  people: (boxId) => http.list(`/boxes/${boxId}/members`),
  lapsedPeople: (boxId, search, cursor) => http.get(`/boxes/${boxId}/lapsed-members`, { search, cursor }),
  person: (boxId, userId) => http.get(`/boxes/${boxId}/members/${userId}`),
  setRole: (boxId, userId, body) => http.patch(`/boxes/${boxId}/members/${userId}`, body),
  removePerson: (boxId, userId, body) => http.delete(`/boxes/${boxId}/members/${userId}`, body),
  removedPeople: (boxId, cursor) => http.get(`/boxes/${boxId}/removed-members`, { cursor }),
  letBack: (boxId, userId) => http.delete(`/boxes/${boxId}/removed-members/${userId}`),
  setOptIns: (boxId, optIns) => http.patch(`/boxes/${boxId}/me`, optIns),
});
