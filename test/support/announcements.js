export const tellBox = ({ box, admin }, text, fields) =>
  admin.post(`/boxes/${box.id}/announcements`, { text, ...fields });

export const tellClass = (sender, session, text, fields) =>
  sender.post(`/classes/${session.id}/announcements`, { text, ...fields });

export const takeDown = (person, { id }) => person.delete(`/announcements/${id}`);
