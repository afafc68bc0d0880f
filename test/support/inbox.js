/** A person's first page of notifications, newest first, as "Title: body". `kind` narrows it. */
export const inboxOf = async (person, kind) =>
  (await person.get('/notifications')).items
    .filter((item) => !kind || item.kind === kind)
    .map(({ title, body }) => `${title}: ${body}`);

/** What has been e-mailed to a person, once the waiting jobs have run. */
export const mailOf = async (server, person) => {
  await server.runDueJobs();
  return server.mail.filter(({ to }) => to === person.email);
};
