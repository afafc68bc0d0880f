import { Refusal } from '@kettlehour/rules/refusal';
import { act, screen } from '@testing-library/react-native';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, tap, type } from './support';

const REX = { id: '00000000-0000-4000-8000-000000000009', name: 'Rex Vandal', photoUrl: '/api/photos/rex' };
const NOW = '2027-03-01T05:00:00.000Z';

const queryButton = (name) => screen.queryByRole('button', { name });
const refuse = (message) => () => Promise.reject(new Refusal(409, 'changed_since', message));

/** Mia has tapped Bo in the list of a class that both have booked. */
const openMenu = async (answers) => {
  const gym = await createGym();
  const bo = await gym.addMember('Bo Lund');
  const { id: sessionId } = await gym.addClass('18:00');
  for (const { api } of [gym.member, bo]) await api.send({ method: 'POST', path: `/classes/${sessionId}/bookings` });
  const app = await openApp(gym, {
    open: ['ClassDetail', { sessionId }],
    answers: { 'GET /me/blocked-people': { items: [] }, ...answers },
  });
  await tap('All 2');
  expect(queryButton('You')).toBeNull();
  await tap('Bo Lund');
  return { app, bo };
};

const openFlags = async (flag, answers) => {
  const gym = await createGym();
  const items = [{ id: 'flag', person: REX, createdAt: NOW, isCurrent: true, count: 1, notes: [], ...flag }];
  await openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    open: ['AdminFlags'],
    answers: { 'GET /boxes/:id/flags': { items, nextCursor: null }, ...answers },
  });
};

test('a report offers only what was shown, and keeps its note after a refusal', async () => {
  const send = jest.fn().mockImplementationOnce(refuse('Not just now'));
  const { bo } = await openMenu({ 'POST /boxes/:id/flags': send });
  await tap(/^Report/);
  await type('Note (optional)', 'Not his name');
  expect([screen.queryByText('Their photo'), screen.queryByText('This card')]).toEqual([null, null]);
  await tap('Send report');
  expect(screen.getByText('Not just now')).toBeOnTheScreen();

  await tap('Send report');
  expect(screen.getByText('Reported to the admins')).toBeOnTheScreen();
  expect(send.mock.calls[1][0].body).toEqual({ userId: bo.id, kind: 'name', seen: 'Bo Lund', note: 'Not his name' });
});

test('a class whose only booker is blocked still says that a spot is taken', async () => {
  const gym = await createGym();
  const bo = await gym.addMember('Bo Lund');
  const { id: sessionId } = await gym.addClass('18:00');
  await bo.api.bookings.book(sessionId);
  const withoutBo = { ...(await gym.member.api.classes.get(sessionId)), attendees: [], faces: [] };
  await openApp(gym, { open: ['ClassDetail', { sessionId }], answers: { 'GET /classes/:id': withoutBo } });
  expect(await screen.findByText('1 spot is taken.')).toBeOnTheScreen();
});

test('a block says what it does first, and is not claimed while offline', async () => {
  const block = jest.fn();
  const { app } = await openMenu({ 'PUT /me/blocked-people/:userId': block });
  await app.cutNetwork();
  await tap(/^Block/);
  expect(screen.getByText(/In every box, neither of you/)).toBeOnTheScreen();
  await tap('Block');
  expect([screen.queryByText('Bo Lund is blocked'), block.mock.calls]).toEqual([null, []]);
  expect(queryButton(/^Report/)).toBeOnTheScreen();
});

test('a blocked person leaves what the phone has saved, even if nothing can be read again', async () => {
  const { app } = await openMenu();
  app.request.mockImplementation(({ method }) => (method === 'PUT' ? Promise.resolve() : new Promise(() => {})));
  await tap(/^Block/);
  await tap('Block');
  expect(screen.getByText('Bo Lund is blocked')).toBeOnTheScreen();
  expect(screen.queryByText('Bo Lund')).toBeNull();
});

test('their cards and cheers go too, from the open feed and the saved inbox', async () => {
  const payload = { month: '2027-02', points: 2, checkIns: 1 };
  const card = { id: 'card', kind: 'champion', at: NOW, athlete: REX, payload, cheers: 0 };
  const cheer = (userId, body) => ({ id: userId, kind: 'cheer', data: { userId }, body, createdAt: NOW, read: true });
  const app = await openApp(await createGym(), {
    open: ['Inbox'],
    answers: {
      'GET /me/blocked-people': { items: [] },
      'GET /boxes/:id/feed': { items: [card] },
      'GET /notifications': { items: [cheer(REX.id, 'Rex Vandal cheered'), cheer('bo', 'Bo cheered')] },
    },
  });
  expect(await screen.findByText('Rex Vandal cheered')).toBeOnTheScreen();
  act(() => openScreen('Community'));
  await tap(/^Rex Vandal/);
  app.request.mockImplementation(({ method }) => (method === 'PUT' ? Promise.resolve() : new Promise(() => {})));
  await tap(/^Block/);
  await tap('Block');
  expect(screen.queryByText('Rex Vandal')).toBeNull();

  act(() => openScreen('Inbox'));
  expect(await screen.findByText('Bo cheered')).toBeOnTheScreen();
  expect(screen.queryByText('Rex Vandal cheered')).toBeNull();
});

test('an admin hears whom a removal affects, and why one was refused', async () => {
  const answers = { 'POST /boxes/:id/flags/:flagId/remove': refuse('That photo has been changed or removed since') };
  await openFlags({ kind: 'photo' }, answers);
  await tap('Remove photo');
  expect(screen.getByText(/any other box that they are in. Rex Vandal is told/)).toBeOnTheScreen();
  await tap('Remove');
  expect(screen.getByText('That photo has been changed or removed since')).toBeOnTheScreen();
});

test.each([{ kind: 'name' }, { kind: 'photo', isCurrent: false }])('%j can only be dismissed', async (flag) => {
  await openFlags(flag);
  expect(await screen.findByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(queryButton(/^Remove/)).toBeNull();
});
