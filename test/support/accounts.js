import { createClient } from './client.js';

/** A device that signed in through the API: its tokens, its user and a client. */
export const signIn = async (server, { email, password }) => {
  const login = await server.stranger.post('/auth/sign-in', { email, password });
  return { ...login, ...createClient(server.url, login.token) };
};

export const codeIn = (message) => /\b\d{6}\b/.exec(message.text)[0];

export const mailedCode = async (server, email) => {
  await server.stranger.post('/auth/request-code', { email });
  await server.runDueJobs();
  return codeIn(server.mail.findLast(({ to }) => to === email));
};
