export default (http) => ({
  page: (mode, cursor) => http.get('/timer-sessions', { mode, cursor }),
  attempts: (workoutKey) => http.get('/timer-sessions', { workoutKey }),
  summary: () => http.get('/timer-sessions/summary'),
  save: ({ id, ...session }) => http.put(`/timer-sessions/${id}`, session),
  remove: (id) => http.delete(`/timer-sessions/${id}`),
});
