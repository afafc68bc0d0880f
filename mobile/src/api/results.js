export default (http) => ({
  save: (body) => http.post('/results', body),
  remove: (sessionId, userId, body) => http.delete(`/classes/${sessionId}/results/${userId}`, body),
  leaderboard: (sessionId, workoutId) => http.get(`/classes/${sessionId}/leaderboard`, { workoutId }),
});
