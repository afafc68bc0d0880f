export default (http) => ({
  overview: (boxId) => http.get(`/boxes/${boxId}/overview`),
  createClass: (boxId, body) => http.post(`/boxes/${boxId}/classes`, body),
  createSeries: (boxId, body) => http.post(`/boxes/${boxId}/class-series`, { ...body, skipPast: true }),
  changeImpact: (sessionId, changes) => http.post(`/classes/${sessionId}/change-impact`, changes),
  deleteImpact: (sessionId, reach) => http.get(`/classes/${sessionId}/delete-impact`, reach),
  deleteClass: (sessionId, reach) => http.delete(`/classes/${sessionId}`, undefined, reach),
  createWorkout: (boxId, workout) => http.post(`/boxes/${boxId}/workouts`, workout),
  changeWorkout: (id, changes) => http.patch(`/workouts/${id}`, changes),
  deleteWorkout: (id) => http.delete(`/workouts/${id}`),
});
