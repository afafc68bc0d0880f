import { Refusal } from '@kettlehour/rules/refusal';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createGym, openApp, pass, tap } from './support';
import { calendarAnswers } from './support/calendar';

const day = (name) => screen.getByRole('radio', { name });

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const openCalendar = (answers) =>
  openApp(gym, { open: ['Calendar'], answers: { ...calendarAnswers(gym), ...answers } });

const jumpTo = async (instant) => {
  jest.setSystemTime(new Date(instant));
  await pass(60_000);
};

test('offline, time still turns a seat to missed, ends a waitlist place and breaks a streak', async () => {
  const full = await gym.addClass('12:00', { capacity: 1 });
  await (await gym.addMember('Bo Dahl')).api.bookings.book(full.id);
  for (const { id } of [await gym.addClass('07:00'), full]) await gym.member.api.bookings.book(id);
  const app = await openCalendar({ 'GET /streak': { longest: 12, days: ['2027-02-26', '2027-02-27'] } });
  expect(day('Monday 1 March, 1 booked, 1 waitlisted')).toBeChecked();
  expect(screen.getByText('Train today to make it 3')).toBeOnTheScreen();

  await app.cutNetwork();
  await jumpTo('2027-03-02T06:00:00Z');
  expect(day('Monday 1 March, 1 missed')).toBeOnTheScreen();
  expect(day('Tuesday 2 March')).toBeChecked();
  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest: 12')).toBeOnTheScreen();
  expect(screen.queryByText('Upcoming')).toBeNull();
});

test('a switch offers the classes with a seat, and shows before the month is read again', async () => {
  await gym.member.api.bookings.book((await gym.addClass('07:00')).id);
  await (await gym.addMember('Bo Dahl')).api.bookings.book((await gym.addClass('12:00', { capacity: 1 })).id);
  await gym.addClass('18:00');
  await openCalendar();
  gym.world.routes['GET /calendar'].handle = () => new Promise(() => {});

  await tap('Switch');
  expect(screen.getByLabelText('12:00 WOD')).not.toHaveTextContent(/Switch/);
  await tap('Switch here');
  expect(screen.getByText('Switched from 07:00 to 18:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('18:00 WOD')).toHaveTextContent(/Booked/);
  expect(screen.queryByLabelText('07:00 WOD')).toBeNull();
});

test('a month that fails to load says so, and does not read as empty', async () => {
  await openCalendar({ 'GET /calendar': () => Promise.reject(new Refusal(500, 'server_error', 'It broke')) });
  expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attended: –')).toBeOnTheScreen();

  gym.world.routes['GET /calendar'].handle = () => ({ items: [] });
  await tap('Retry');
  expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
});

describe('a calendar link', () => {
  const openLinkOn = async (platform) => {
    await openCalendar({ 'GET /me/calendar-link': { id: 'mine', url: 'https://gym.example.com/classes.ics' } });
    Platform.OS = platform;
    await tap(/Add to my calendar app/);
  };

  afterEach(() => {
    Platform.OS = 'ios';
  });

  test('opens in an iPhone’s calendar', async () => {
    Linking.openURL.mockResolvedValue();
    await openLinkOn('ios');
    await tap('Open in calendar app');
    expect(Linking.openURL).toHaveBeenCalledWith('webcal://gym.example.com/classes.ics');
  });

  test('is offered to copy on Android, with the way into Google Calendar', async () => {
    await openLinkOn('android');
    expect(screen.getByRole('button', { name: 'Copy or share link' })).toBeOnTheScreen();
    expect(screen.getByText('Google Calendar adds links on its website')).toBeOnTheScreen();
    expect(screen.getByText(/take hours to show a change/)).toBeOnTheScreen();
    expect(screen.queryByText('Open in calendar app')).toBeNull();
  });
});

test('a link that another phone made can be replaced here, and then shared', async () => {
  const link = { id: 'old' };
  const url = 'https://gym.example.com/api/calendars/new/classes.ics';
  const app = await openCalendar({
    'GET /me/calendar-link': link,
    'PUT /me/calendar-link': () => ({ ...Object.assign(link, { id: 'new' }), url }),
  });
  await tap(/Add to my calendar app/);
  expect(screen.getByText('Your link is working')).toBeOnTheScreen();
  await tap('Replace link');
  await tap('Replace');
  await tap('Copy or share link');
  expect(app.share).toHaveBeenCalledWith({ message: url });
});
