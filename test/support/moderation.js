export const block = (person, other) => person.put(`/me/blocked-people/${other.id}`);

export const unblock = (person, other) => person.delete(`/me/blocked-people/${other.id}`);

export const namesBlockedBy = async (person) => (await person.get('/me/blocked-people')).items.map(({ name }) => name);

export const flag = ({ box }, sender, person, fields) =>
  sender.post(`/boxes/${box.id}/flags`, { userId: person.id, ...fields });

export const readFlags = async ({ box, admin }) => (await admin.get(`/boxes/${box.id}/flags`)).items;

export const closeFlag = ({ box, admin }, { id }) => admin.delete(`/boxes/${box.id}/flags/${id}`);

export const removeFlagged = ({ box, admin }, { id }) => admin.post(`/boxes/${box.id}/flags/${id}/remove`);
