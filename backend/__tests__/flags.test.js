import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { QUOTAS } from '@kettlehour/rules/quotas';
import { addPerson, merge } from '../../test/support/addedPeople.js';
import { at } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  feedLines,
  logResult,
  rankingLines,
  readFeed,
  runClass,
  setOptIns,
} from '../../test/support/community.js';
import { overhear } from '../../test/support/events.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { closeFlag, flag, readFlags, removeFlagged } from '../../test/support/moderation.js';
import { photoForm, plainImage } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, ann, bo;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
});

const setPhoto = async (person, colour) =>
  (await person.put('/me/photo', photoForm(await plainImage(64, 64, colour).jpeg().toBuffer()))).photoUrl;

const download = async (photoUrl) => {
  const response = await fetch(server.url + photoUrl);
  return response.ok ? Buffer.from(await response.arrayBuffer()) : response.status;
};

const countFlags = async (admin) => (await admin.get(`/boxes/${gym.box.id}/overview`)).flags;

const finishClass = async () => {
  const session = await runClass(gym, [bo, ann], [200, 300]);
  server.clock.set(at('06:20'));
  return session;
};

test('reports of one thing make one flag and one notice, and name no sender', async () => {
  const report = (sender, note) => flag(gym, sender, bo, { kind: 'name', note });
  await Promise.all([report(ann, 'Rude in Swedish'), report(gym.member, ' ')]);
  await report(ann);
  await bo.patch('/me', { name: 'Bob' });

  const [{ id, createdAt: _, ...shown }, ...others] = await readFlags(gym);
  const person = { id: bo.id, name: 'Bo', photoUrl: null };
  assert.deepEqual(shown, { kind: 'name', person, card: null, isCurrent: false, count: 2, notes: ['Rude in Swedish'] });
  assert.deepEqual([others, await countFlags(gym.admin)], [[], 1]);
  assert.deepEqual(await inboxOf(gym.admin, 'flagged'), [
    'A name was reported: Deal with it within 24 hours, in Admin, under Flagged.',
  ]);
  const [letter, ...more] = (await mailOf(server, gym.admin)).filter(({ subject }) => subject.includes('reported'));
  assert.deepEqual([letter.subject, more], ['A name was reported · Forge Fitness', []]);
  assert.doesNotMatch(letter.text, /Ann|Swedish/);
  assert.deepEqual([await inboxOf(bo, 'flagged'), await inboxOf(gym.coach, 'flagged')], [[], []]);

  await assert.rejects(removeFlagged(gym, { id }), { code: 'not_removable' });
  await Promise.all([closeFlag(gym, { id }), closeFlag(gym, { id })]);
  assert.equal(await countFlags(gym.admin), 0);
});

test('a reported photo is removed from the account, and its owner is told once', async () => {
  const photoUrl = await setPhoto(bo, 'red');
  await flag(gym, ann, bo, { kind: 'photo', seen: photoUrl });
  await setPhoto(bo, 'red');
  const [reported] = await readFlags(gym);
  await removeFlagged(gym, reported);
  await assert.rejects(removeFlagged(gym, reported), { code: 'flag_closed' });

  assert.equal((await bo.get('/me')).user.photoUrl, null);
  assert.equal(await download(reported.person.photoUrl), 404);
  assert.deepEqual(await inboxOf(bo, 'photo_removed'), [
    'Your photo was removed: An admin of Forge Fitness removed your profile photo. You can choose another.',
  ]);
  assert.equal((await mailOf(server, bo)).at(-1).subject, 'Your photo was removed · Forge Fitness');
});

test('a photo that has changed since is shown as it was, and the new one is left alone', async () => {
  const seen = await setPhoto(bo, 'red');
  const original = await download(seen);
  await flag(gym, ann, bo, { kind: 'photo', seen });
  const photoUrl = await setPhoto(bo, 'blue');
  await assert.rejects(flag(gym, gym.member, bo, { kind: 'photo', seen }), { code: 'changed_since' });

  const [reported] = await readFlags(gym);
  assert.deepEqual([reported.isCurrent, await download(reported.person.photoUrl)], [false, original]);
  await assert.rejects(removeFlagged(gym, reported), { code: 'changed_since' });
  assert.equal((await bo.get('/me')).user.photoUrl, photoUrl);
});

test("an admin has no say over another box's flag, or over someone who has left", async () => {
  const other = await server.createGym();
  await server.join(other.box, bo);
  const photoUrl = await setPhoto(bo, 'red');
  await flag(gym, ann, bo, { kind: 'photo' });
  const [reported] = await readFlags(gym);
  await assert.rejects(removeFlagged(other, reported), { code: 'flag_closed' });
  await closeFlag(other, reported);
  assert.deepEqual([await readFlags(other), await readFlags(gym)], [[], [reported]]);

  await bo.post(`/boxes/${gym.box.id}/leave`);
  await assert.rejects(removeFlagged(gym, reported), { code: 'flag_closed' });
  await assert.rejects(flag(gym, ann, bo, { kind: 'photo' }), { code: 'not_a_member' });
  assert.equal((await bo.get('/me')).user.photoUrl, photoUrl);
});

test('a card is shown as it was, and once removed it never comes back but keeps its points', async () => {
  const session = await finishClass();
  const [card] = await readFeed(gym, ann);
  await flag(gym, ann, bo, { kind: 'card', cardId: card.id });
  await logResult(bo, session, 250);
  const [reported] = await readFlags(gym);
  assert.deepEqual([reported.card.payload, reported.isCurrent], [card.payload, true]);

  await removeFlagged(gym, reported);
  for (const optIn of [false, true]) await setOptIns(gym, bo, optIn);
  assert.deepEqual(await feedLines(gym, bo), ['podium Ann 2', 'checkin 2']);
  assert.deepEqual(await rankingLines(gym), ['Ann 5', 'Bo 5']);
  assert.deepEqual(await inboxOf(bo, 'card_removed'), [
    'Your card was removed: An admin took your podium card off the feed. Your results and points stay.',
  ]);
});

test('only what the sender can see of someone else is reported', async () => {
  await finishClass();
  const [{ id: cardId }] = await readFeed(gym, ann);
  await assert.rejects(flag(gym, ann, ann, { kind: 'name' }), { status: 400 });
  await assert.rejects(flag(gym, ann, bo, { kind: 'card' }), { message: 'Choose a card' });
  await assert.rejects(flag(gym, ann, bo, { kind: 'photo' }), { code: 'changed_since' });
  await assert.rejects(flag(gym, ann, bo, { kind: 'name', seen: 'Bozo' }), { code: 'changed_since' });
  await assert.rejects(flag(gym, ann, gym.member, { kind: 'card', cardId }), { status: 404 });
  await setOptIns(gym, bo, false);
  await assert.rejects(flag(gym, ann, bo, { kind: 'card', cardId }), { status: 404 });
  assert.deepEqual(await readFlags(gym), []);
});

test('a flag about an admin goes to the others, and an only admin gets it without its notes', async () => {
  const { box, admin, coach } = gym;
  await server.setRole(box, coach, 'admin');
  const note = 'He said this to me on Monday';
  const [heard] = await overhear(server, gym, [admin], () => flag(gym, ann, admin, { kind: 'name', note }));
  const [reported] = await readFlags({ box, admin: coach });
  await closeFlag(gym, reported);
  assert.deepEqual([heard.events, await inboxOf(admin, 'flagged'), await readFlags(gym)], [[], [], []]);
  assert.deepEqual([reported.notes, await countFlags(coach), await countFlags(admin)], [[note], 1, 0]);

  await server.setRole(box, coach, 'coach');
  assert.deepEqual(await readFlags(gym), [{ ...reported, notes: [] }]);
  assert.doesNotMatch(JSON.stringify(await admin.get('/me/export')), new RegExp(note));
});

test("a flag follows a merge, and outlives its sender's account without their note", async () => {
  const added = await addPerson(gym, 'Bozo');
  await flag(gym, ann, added, { kind: 'name', note: 'Unkind' });
  await merge(gym, added, bo);
  await ann.delete('/me', { password: ann.password });
  const [{ person, notes, count }] = await readFlags(gym);
  assert.deepEqual([person.id, person.name, notes, count], [bo.id, 'Bozo', [], 1]);
});

test("one sender's open flags have a quota, and the list pages from the oldest", async () => {
  const names = Array.from({ length: QUOTAS.flags.most }, (_, index) => `Bo ${index}`);
  for (const name of names) {
    server.clock.advance(1000);
    await bo.patch('/me', { name });
    await flag(gym, ann, bo, { kind: 'name' });
  }
  await flag(gym, ann, bo, { kind: 'name', note: 'Again' });
  await assert.rejects(flag(gym, ann, gym.member, { kind: 'name' }), { code: 'quota_reached' });

  const first = await gym.admin.get(`/boxes/${gym.box.id}/flags`);
  const second = await gym.admin.get(`/boxes/${gym.box.id}/flags?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ person }) => person.name),
    names.slice(0, 40),
  );
});

test('an admin removes a review of their own box as they read it, and its author is told once', async () => {
  const path = `/classes/${(await finishClass()).id}/review`;
  const { id } = await bo.put(path, { stars: 1, text: 'Rubbish' });
  const remove = ({ admin, box }, seen) => admin.delete(`/boxes/${box.id}/reviews/${id}`, { seen });
  await remove(await server.createGym());
  await bo.patch(path, { text: 'Too crowded' });
  await assert.rejects(remove(gym, 'Rubbish'), { code: 'changed_since' });
  assert.equal((await bo.get(path)).review.text, 'Too crowded');

  await Promise.all([remove(gym, 'Too crowded'), remove(gym, 'Too crowded')]);
  assert.equal((await bo.get(path)).review, null);
  assert.deepEqual(await inboxOf(bo, 'review_removed'), [
    'Your review was removed: An admin removed your review of WOD on Mon 1 Mar at 05:15.',
  ]);
});
