export default (http) => ({
  book: (sessionId) => http.post(`/classes/${sessionId}/bookings`),
  cancel: (id) => http.post(`/bookings/${id}/cancel`),
  switchTo: (id, sessionId) => http.post(`/bookings/${id}/switch`, { sessionId }),
  checkIn: (id) => http.post(`/bookings/${id}/check-in`),
});
