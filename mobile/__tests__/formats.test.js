import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { at } from '../../test/support/classes';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, PASSWORD, tap, type } from './support';
import { calendarAnswers } from './support/calendar';

const AMERICAN = { language: 'en', country: 'US', uses24HourClock: false, usesMetricSystem: false };
const SWEDISH = { language: 'sv', country: 'SE', uses24HourClock: true, usesMetricSystem: true };

const CANCELLED = {
  id: 'notice',
  kind: 'class_cancelled',
  title: 'Class cancelled',
  body: 'Yoga on Mon 1 Mar at 20:00 will not take place.',
  data: { type: 'Yoga', start: at('20:00') },
  count: 1,
  timeZone: 'UTC',
  createdAt: at('04:00'),
};

let gym;
let locale;
beforeEach(async () => {
  AppState.addEventListener.mockClear();
  gym = await createGym();
  locale = AMERICAN;
  await gym.member.api.bookings.book((await gym.addClass('18:00')).id);
});

const openPhone = (options) => {
  const answers = {
    ...calendarAnswers(gym),
    'GET /notifications': { items: [CANCELLED] },
    'GET /me/notification-prefs': { classReminder: true },
  };
  return openApp(gym, { answers, readLocale: () => locale, ...options });
};

const account = () => gym.world.users.find(({ id }) => id === gym.member.id);

const comeBack = async () => {
  for (const state of ['background', 'active']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
  await pass(100);
};

const goTo = async (name) => {
  await act(async () => openScreen(name));
  await pass(100);
};

const choose = async (setting, title) =>
  tap(title, { role: 'tab', within: within(await screen.findByLabelText(setting)) });

test('an American phone words the screens, the reminder and the account, but changes no weight unit', async () => {
  const { push } = await openPhone();
  expect(await screen.findByLabelText('6:00 PM WOD')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday, March 1')).toBeOnTheScreen();
  await pass(100);
  expect(push.schedule.mock.lastCall[0]).toMatchObject({
    title: 'WOD starts at 6:00 PM',
    body: "You're booked for Mon, Mar 1. See you on the floor.",
  });
  expect(account()).toMatchObject({ clock: '12h', dateOrder: 'month_first', weightUnit: 'kg' });
});

test("a new account takes the phone's weight unit", async () => {
  await openPhone({ person: null });
  await tap('Create an account');
  await type('Name', 'Dee Moss');
  await type('E-mail', 'dee@example.com');
  await type('Password', PASSWORD);
  await tap('Create account');
  expect(gym.world.users.at(-1)).toMatchObject({ name: 'Dee Moss', weightUnit: 'lb', clock: '12h' });
});

test("a change of the phone's settings is followed on return", async () => {
  const { push } = await openPhone();
  await screen.findByLabelText('6:00 PM WOD');
  locale = SWEDISH;
  await comeBack();
  expect(await screen.findByLabelText('18:00 WOD')).toBeOnTheScreen();
  expect(push.schedule.mock.lastCall[0].title).toBe('WOD starts at 18:00');
  await waitFor(() => expect(account()).toMatchObject({ clock: '24h', dateOrder: 'day_first' }));
});

test('Settings overrule the phone, offline too, until they follow it again', async () => {
  const phone = await openPhone({ open: ['Settings'] });
  await pass(100);
  await phone.cutNetwork();
  await choose('Dates', '31 Dec');
  await goTo('Inbox');
  expect(await screen.findByText('Yoga on Mon 1 Mar at 8:00 PM will not take place.')).toBeOnTheScreen();
  expect(phone.push.schedule.mock.lastCall[0].body).toMatch(/Mon 1 Mar/);
  await phone.restoreNetwork();
  await pass(100);
  expect(account()).toMatchObject({ clock: '12h', dateOrder: 'day_first' });

  await goTo('Settings');
  await choose('Dates', 'System');
  await choose('Clock', '24-hour');
  expect(screen.getByText('The app and your e-mails say Dec 31 at 18:00.')).toBeOnTheScreen();
  expect(account()).toMatchObject({ clock: '24h', dateOrder: 'month_first' });
});

test("another phone's formats are left on the account, and a refusal here is still in this phone's", async () => {
  await gym.addClass('18:30');
  const { request } = await openPhone();
  await pass(100);
  await act(async () => void (await gym.member.api.account.edit({ clock: '24h' })));
  await pass(60_000);
  request.mockClear();
  await comeBack();
  await pass(100);
  expect(request.mock.calls.map(([call]) => call).filter(({ path }) => path === '/me')).toMatchObject([
    { method: 'GET' },
  ]);

  await tap('Book');
  expect(await screen.findByText('Overlaps your 6:00 PM class')).toBeOnTheScreen();
});
