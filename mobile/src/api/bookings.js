export default (http) => ({
  book: (sessionId) => http.post(`/classes/${sessionId}/bookings`),
  cancel: (id, from) => http.post(`/bookings/${id}/cancel`, { from }),
  switchTo: (id, sessionId, from) => http.post(`/bookings/${id}/switch`, { sessionId, from }),
  checkIn: (id) => http.post(`/bookings/${id}/check-in`),
});
