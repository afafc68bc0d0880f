import { createClient } from './client.js';

/** A device that signed in through the API: its tokens, its user and a client. */
export const signIn = async (server, { email, password }) => {
  const login = await server.stranger.post('/auth/sign-in', { email, password });
  return { ...login, ...createClient(server.url, login.token) };
};

export const codeIn = (message) => /\b\d{6}\b/.exec(message.text)[0];

// Other jobs that were due may mail the same person afterwards.
const lastCodeTo = async (server, email) => {
  await server.runDueJobs();
  return codeIn(server.mail.findLast(({ to, subject }) => to === email && subject.includes('code')));
};

export const mailedCode = async (server, email) => {
  await server.stranger.post('/auth/request-code', { email });
  return lastCodeTo(server, email);
};

/** The code that proves `email` to a signed-in person: their own address, or one to move to. */
export const addressCode = async (server, person, email = person.email) => {
  if (email === person.email) await person.post('/me/email/request-code');
  else await person.post('/me/email/request-change', { email, password: person.password });
  return lastCodeTo(server, email);
};

/** As after a sign-up. The helpers make people whose address is proved. */
export const unprove = ({ db }, person) => db.run`UPDATE users SET email_proved = false WHERE id = ${person.id}`;

export const unsubscribeToken = async ({ db }, person) =>
  (await db.one`SELECT unsubscribe_token FROM users WHERE id = ${person.id}`).unsubscribeToken;
