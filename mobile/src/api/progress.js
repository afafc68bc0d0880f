import { unlessGone } from './failures';

export default (http) => {
  const log = (path) => ({
    list: () => http.list(path),
    save: (id, body) => http.put(`${path}/${id}`, body),
    remove: (id) => http.delete(`${path}/${id}`),
  });
  const readings = { ...log('/body-metrics'), rename: (body) => http.post('/body-metrics/rename', body) };
  const logbookChanges = (after) => http.get('/logbook/changes', { after });
  const imports = {
    list: () => http.list('/me/logbook-imports'),
    upload: (form) => http.upload('/me/logbook-imports', form),
    undo: (id) => http.delete(`/me/logbook-imports/${id}`).catch(unlessGone),
  };
  return { movements: log('/movements'), entries: log('/pr-entries'), readings, logbookChanges, imports };
};
