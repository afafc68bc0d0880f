const photoForm = (upload) => {
  const form = new FormData();
  form.append('photo', upload);
  return form;
};

export default (http) => ({
  edit: (changes) => http.patch('/me', changes),
  changePassword: (body) => http.post('/me/change-password', body),
  requestEmailCode: () => http.post('/me/email/request-code'),
  requestEmailChange: (body) => http.post('/me/email/request-change', body),
  confirmEmail: (body) => http.post('/me/email/confirm', body),
  setPhoto: (upload) => http.put('/me/photo', photoForm(upload)),
  removePhoto: () => http.delete('/me/photo'),
  exportData: () => http.get('/me/export'),
  handOvers: () => http.list('/me/hand-overs'),
  remove: (body) => http.delete('/me', body),

  boxInfo: (boxId) => http.get(`/boxes/${boxId}/info`),
  editCoachProfile: (boxId, changes) => http.patch(`/boxes/${boxId}/coach-profile`, changes),
  leaveBox: (boxId, successorId) => http.post(`/boxes/${boxId}/leave`, { successorId }),
  closeBox: (boxId, name) => http.post(`/boxes/${boxId}/close`, { name }),
});
