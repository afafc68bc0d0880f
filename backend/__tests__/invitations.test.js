import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAILY_INVITATIONS } from '@kettlehour/rules/addedPeople';
import { DAY_MS, MINUTE_MS } from '@kettlehour/rules/time';
import { addressCode, unprove } from '../../test/support/accounts.js';
import {
  accept,
  addPerson,
  changeDetails,
  invitationsOf,
  invite,
  inviteAccount,
  merge,
  withdrawInvitation,
} from '../../test/support/addedPeople.js';
import { balanceOf } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { addPeople } from '../services/addedPeople.js';

const server = await startTestServer();
after(server.stop);

let gym, nora;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  [gym, nora] = await Promise.all([server.createGym(), server.signUp('Nora B')]);
});

const readPerson = ({ id }) => gym.admin.get(`/boxes/${gym.box.id}/members/${id}`);

const mailTo = async ({ email }) => {
  await server.runDueJobs();
  return server.mail.filter(({ to }) => to === email).map(({ subject }) => subject);
};

test('a take-over needs an invitation, a proved address and a yes', async () => {
  const person = await addPerson(gym, 'Nora Berg', { email: nora.email, phone: '555 0100', memberSince: '2020-01-06' });
  await grantPlan(gym, person, PASS, { classesLeft: 4 });
  assert.deepEqual([await invitationsOf(nora), await mailTo(nora)], [[], []]);

  await invite(gym, person);
  const [invitation] = await invitationsOf(nora);
  assert.deepEqual(await mailTo(nora), ['Forge Fitness invites you to Kettlehour']);
  await unprove(server, nora);
  assert.deepEqual(await invitationsOf(nora), []);
  await assert.rejects(accept(nora, invitation), { status: 404 });

  await nora.post('/me/email/confirm', { email: nora.email, code: await addressCode(server, nora) });
  const { memberships, token } = await nora.get(`/invitations/${invitation.id}`);
  assert.deepEqual([memberships[0].classesLeft, (await nora.get('/me')).boxes], [4, []]);
  const answers = await Promise.allSettled([1, 2].map(() => accept(nora, invitation, { impactToken: token })));
  assert.deepEqual(answers.map(({ value, reason }) => value?.name ?? reason.status).sort(), [404, 'Forge Fitness']);
  assert.deepEqual(await balanceOf(gym, nora), [4, 0]);
  const { name, phone, memberSince, veteran } = await readPerson(nora);
  assert.deepEqual([name, phone, memberSince, veteran], ['Nora B', '555 0100', '2020-01-06', true]);
  await assert.rejects(readPerson(person), { status: 404 });
});

test('an admin sees the same of an address with an account and of one without, also after a no', async () => {
  const invitation = await inviteAccount(gym, nora);
  const unknown = await addPerson(gym, 'Nora Berg', { email: 'nobody@example.com' });
  await invite(gym, unknown);
  await gym.member.post(`/invitations/${invitation.id}/decline`);
  assert.equal((await invitationsOf(nora)).length, 1);
  await nora.post(`/invitations/${invitation.id}/decline`);
  await assert.rejects(accept(nora, invitation), { status: 404 });
  const seenOf = async (person) => ({ ...(await readPerson(person)), id: null, email: null });
  assert.deepEqual(await seenOf(invitation.person), await seenOf(unknown));

  assert.deepEqual(await invite(gym, invitation.person), { sent: 0, waiting: 0 });
  server.clock.advance(10 * MINUTE_MS);
  assert.deepEqual(await invite(gym, invitation.person), { sent: 1, waiting: 0 });
  assert.equal((await invitationsOf(nora)).length, 1);
});

test('withdrawing it, or changing the address, voids an invitation and its waiting mail', async () => {
  const [withdrawn, moved] = [await inviteAccount(gym, nora, 'One'), await inviteAccount(gym, nora, 'Two')];
  await withdrawInvitation(gym, withdrawn.person);
  assert.ok((await changeDetails(gym, moved.person, { email: nora.email, name: 'Too' })).invitedAt);
  assert.equal((await changeDetails(gym, moved.person, { email: gym.member.email })).invitedAt, undefined);
  for (const invitation of [withdrawn, moved]) await assert.rejects(accept(nora, invitation), { status: 404 });
  assert.deepEqual([await mailTo(nora), await mailTo(gym.member), await invitationsOf(gym.member)], [[], [], []]);
});

test('one account does not take over two of a family, and a removed one stays out', async () => {
  const [own, child] = [await inviteAccount(gym, nora), await inviteAccount(gym, nora, 'Tom Berg')];
  await accept(nora, own);
  await merge(gym, await addPerson(gym, 'Nora B.'), nora);
  assert.equal((await nora.get(`/invitations/${child.id}`)).joinedAs, 'Nora Berg');
  await assert.rejects(accept(nora, child), { code: 'other_person' });
  await gym.admin.delete(`/boxes/${gym.box.id}/members/${nora.id}`);
  await assert.rejects(accept(nora, child), { code: 'removed_from_box' });
});

test("invitations need the sender's proved address, and stop at the day's limit in any of their boxes", async () => {
  const { box, admin } = gym;
  const inviteAll = () => admin.post(`/boxes/${box.id}/invitations`);
  const people = Array.from({ length: DAILY_INVITATIONS + 3 }, (_, n) => ({ name: 'Sam', email: `s${n}@example.com` }));
  await server.write((tx) => addPeople(tx, box.id, [...people, { name: 'No address' }]), [box.id]);
  assert.deepEqual(await inviteAll(), { sent: DAILY_INVITATIONS, waiting: 3 });
  await assert.rejects(inviteAll(), { status: 429 });
  await assert.rejects(inviteAccount({ admin, box: await server.createBox(admin) }, nora), { status: 429 });
  server.clock.advance(DAY_MS);
  assert.deepEqual(await inviteAll(), { sent: 3, waiting: 0 });
  await unprove(server, admin);
  await assert.rejects(inviteAll(), { code: 'email_unproved' });
});
