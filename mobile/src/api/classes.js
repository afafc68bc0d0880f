export default (http) => ({
  schedule: (boxId, from, to) => http.list(`/boxes/${boxId}/schedule`, { from, to }),
  get: (id) => http.get(`/classes/${id}`),
  change: (id, changes) => http.patch(`/classes/${id}`, changes),
  workout: (id) => http.get(`/workouts/${id}`),
  workouts: (boxId, search, cursor) => http.get(`/boxes/${boxId}/workouts`, { search, cursor }),
  setDayWorkout: (boxId, body) => http.put(`/boxes/${boxId}/day-workout`, body),
});
