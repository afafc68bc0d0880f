import { randomUUID } from 'node:crypto';

const pathOf = ({ box }, person) => `/boxes/${box.id}/members/${person.id}`;

export const addPerson = ({ box, admin }, name = 'Nora Berg', fields) =>
  admin.post(`/boxes/${box.id}/members`, { name, ...fields });

export const addGuest = async ({ admin, coach = admin }, session, name = 'Gus Field') => {
  const id = randomUUID();
  const booking = await coach.post(`/classes/${session.id}/walk-ins`, { userId: id, guestName: name, owing: true });
  return { id, name, booking };
};

export const changeDetails = (gym, person, changes) => gym.admin.patch(`${pathOf(gym, person)}/details`, changes);

export const invite = (gym, person) => gym.admin.post(`${pathOf(gym, person)}/invitation`);

export const withdrawInvitation = (gym, person) => gym.admin.delete(`${pathOf(gym, person)}/invitation`);

export const invitationsOf = async (account) => (await account.get('/me')).invitations ?? [];

/** Adds someone under an account's address, and gives that account's invitation. */
export const inviteAccount = async (gym, account, name) => {
  const person = await addPerson(gym, name, { email: account.email });
  await invite(gym, person);
  return { ...(await invitationsOf(account)).find((each) => each.name === person.name), person };
};

export const accept = (account, { id }, body) => account.post(`/invitations/${id}/accept`, body);

export const previewMerge = (gym, from, into) => gym.admin.get(`${pathOf(gym, from)}/merge-impact?intoId=${into.id}`);

export const merge = (gym, from, into, impactToken) =>
  gym.admin.post(`${pathOf(gym, from)}/merge`, { intoId: into.id, impactToken });
