/** What the panel beside the preview reads. */
export const servePanel = (app, { logins, mailbox }) => {
  app.get('/dev/logins', (_request, response) => response.json({ items: logins }));
  app.get('/dev/mailbox', (_request, response) => response.json({ items: mailbox.items }));
};
