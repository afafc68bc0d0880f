export default (http) => ({
  ofDay: (boxId, query) => http.get(`/boxes/${boxId}/day-boards`, query),
  ofWorkout: (boxId, query) => http.get(`/boxes/${boxId}/day-board`, query),
  records: (boxId, query) => http.get(`/boxes/${boxId}/records`, query),
});
