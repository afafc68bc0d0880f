import { EVENTS } from '@kettlehour/rules/events';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { at } from '../../test/support/classes';
import { openScreen } from '../src/stores/place';
import { clearAccount } from '../src/stores/account';
import { createGym, openApp, pass, tap } from './support';
import { calendarAnswers } from './support/calendar';
import { createRecorders } from './support/recorders';

let gym;
let session;
let booking;
let inbox;
beforeEach(async () => {
  gym = await createGym();
  inbox = [];
  session = await gym.addClass('07:00');
  booking = await gym.member.api.bookings.book(session.id);
});

const openPhone = (options) => {
  const prefs = { classReminder: true, waitlist: true, renewal: true, community: true, announcements: true };
  const answers = {
    ...calendarAnswers(gym),
    'GET /notifications': { items: inbox },
    'GET /me/notification-prefs': prefs,
    'PATCH /me/notification-prefs': ({ body }) => Object.assign(prefs, body),
  };
  return openApp(gym, { answers, ...options });
};

const gatewayWith = (permission) => ({ ...createRecorders().push, permission: async () => permission });

/** The times of the reminders that a recorder was handed and still holds. */
const heldBy = ({ schedule, withdraw }) => {
  const callsOf = ({ mock }) => mock.calls.map(([given], index) => ({ given, order: mock.invocationCallOrder[index] }));
  const held = new Map();
  for (const { given } of [...callsOf(schedule), ...callsOf(withdraw)].sort((a, b) => a.order - b.order)) {
    if (given.id) held.set(given.id, new Date(given.at).toISOString());
    else held.delete(given);
  }
  return [...held.values()];
};

const elsewhere = async (change) => {
  await act(async () => void (await change()));
  await pass(50);
};

const announce = (kind, title) => {
  const data = { sessionId: session.id, start: session.start };
  const notice = { id: kind, boxId: gym.box.id, kind, title, body: 'WOD at 07:00.', data, count: 1, read: false };
  inbox.unshift({ ...notice, createdAt: new Date().toISOString() });
  return elsewhere(() => gym.world.announce({ user: gym.member.id }, EVENTS.notification, notice));
};

const callsTo = ({ request }, path) =>
  request.mock.calls.filter(([call]) => call.path === path).map(([call]) => call.method);

test('a reminder follows a moved class and a switch, and is withdrawn on cancel', async () => {
  await gym.addClass('18:00');
  const { push } = await openPhone({ open: ['Calendar'] });
  expect(heldBy(push)).toEqual([at('06:00')]);
  await elsewhere(() => gym.admin.api.classes.change(session.id, { start: at('08:00') }));
  expect(heldBy(push)).toEqual([at('07:00')]);
  await tap('Switch');
  await tap('Switch here');
  expect(heldBy(push)).toEqual([at('17:00')]);
  await tap('Cancel booking');
  expect(heldBy(push)).toEqual([]);
});

test('reminders go and come with their toggle, and go at sign-out', async () => {
  const { push } = await openPhone({ open: ['Settings'] });
  await tap('Class reminders', { role: 'switch' });
  expect(heldBy(push)).toEqual([]);
  await tap('Class reminders', { role: 'switch' });
  expect(heldBy(push)).toEqual([at('06:00')]);
  await tap('Sign out');
  expect(heldBy(push)).toEqual([]);
});

test('a reminder for a booking that ended while the app was closed is withdrawn at the next launch', async () => {
  const { push } = await openPhone();
  screen.unmount();
  await gym.member.api.bookings.cancel(booking.id);
  expect(heldBy(push)).toEqual([at('06:00')]);
  await openPhone({ push });
  expect(heldBy(push)).toEqual([]);
});

test('reminders go with a sign-in that ends before the launch is idle', async () => {
  const { push } = await openPhone();
  screen.unmount();
  const idle = jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation(() => {});
  await openPhone({ push });
  idle.mockRestore();
  expect(heldBy(push)).toEqual([at('06:00')]);
  await elsewhere(clearAccount);
  expect(heldBy(push)).toEqual([]);
});

test("the gateway gets a promotion, but not the server's copy of its own reminder", async () => {
  const { push } = await openPhone();
  push.schedule.mockClear();
  await announce('class_reminder', 'WOD starts at 07:00');
  await announce('waitlist_promoted', 'You are in');
  expect(push.schedule.mock.calls.map(([{ title }]) => title)).toEqual(['You are in']);
});

test('what the socket missed reaches the gateway on reconnecting, and what came before the launch does not', async () => {
  await announce('class_moved', 'Before the launch');
  const app = await openPhone();
  app.push.schedule.mockClear();
  await app.cutNetwork();
  await announce('waitlist_promoted', 'You are in');
  expect(app.push.schedule).not.toHaveBeenCalled();
  await app.restoreNetwork();
  expect(app.push.schedule.mock.calls.map(([{ title }]) => title)).toEqual(['You are in']);
});

test('with no gateway, a toast carries the notification and opens its class', async () => {
  const app = await openPhone({ push: undefined });
  await announce('waitlist_promoted', 'You are in');
  expect(screen.getByText('You are in')).toBeOnTheScreen();
  expect(screen.getByText('WOD at 07:00.')).toBeOnTheScreen();
  await tap('View');
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  expect(callsTo(app, '/notifications/waitlist_promoted/read')).toEqual(['POST']);
  expect(callsTo(app, '/me/device')).toEqual([]);
});

test('permission is asked at the first booking, and not before', async () => {
  await gym.member.api.bookings.cancel(booking.id);
  const app = await openPhone({ push: gatewayWith('unasked') });
  expect(app.push.register).not.toHaveBeenCalled();
  await tap('Book');
  expect(heldBy(app.push)).toEqual([at('06:00')]);
  expect(callsTo(app, '/me/device').at(-1)).toBe('PUT');
});

test('with permission denied, reminders are left to e-mail and Settings links to the system settings', async () => {
  const app = await openPhone({ push: gatewayWith('denied'), open: ['Settings'] });
  await tap(/Open system settings/, { role: 'link' });
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(heldBy(app.push)).toEqual([]);
  expect(callsTo(app, '/me/device')).toEqual(['DELETE']);
});

test('a toggle that could not be saved goes back and says why', async () => {
  const app = await openPhone();
  await app.cutNetwork();
  await elsewhere(() => openScreen('Settings'));
  await tap('Renewals', { role: 'switch' });
  expect(screen.getByRole('switch', { name: 'Renewals' })).toBeChecked();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
