export default (http) => ({
  list: (cursor) => http.get('/notifications', { cursor }),
  unread: () => http.get('/notifications/unread'),
  read: (id) => http.post(`/notifications/${id}/read`),
  readAll: () => http.post('/notifications/read'),
  prefs: () => http.get('/me/notification-prefs'),
  setPrefs: (changes) => http.patch('/me/notification-prefs', changes),
  registerDevice: (pushToken) => http.put('/me/device', { pushToken }),
  forgetDevice: () => http.delete('/me/device'),
});
