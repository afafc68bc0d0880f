export default (http) => ({
  list: () => http.list('/saved-timers'),
  save: ({ id, ...timer }) => http.put(`/saved-timers/${id}`, timer),
  remove: (id) => http.delete(`/saved-timers/${id}`),
});
