export default (http) => ({
  create: (body) => http.post('/boxes', body),
  join: (body) => http.post('/boxes/join', body),
  setOptIns: (boxId, optIns) => http.patch(`/boxes/${boxId}/me`, optIns),
});
