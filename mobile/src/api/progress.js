export default (http) => {
  const log = (path) => ({
    list: () => http.list(path),
    save: (id, body) => http.put(`${path}/${id}`, body),
    remove: (id) => http.delete(`${path}/${id}`),
  });
  const readings = { ...log('/body-metrics'), rename: (body) => http.post('/body-metrics/rename', body) };
  const logbookChanges = (after) => http.get('/logbook/changes', { after });
  return { movements: log('/movements'), entries: log('/pr-entries'), readings, logbookChanges };
};
