export default (http) => {
  const log = (path) => ({
    list: () => http.list(path),
    save: (id, body) => http.put(`${path}/${id}`, body),
    remove: (id) => http.delete(`${path}/${id}`),
  });
  return { movements: log('/movements'), entries: log('/pr-entries'), readings: log('/body-metrics') };
};
