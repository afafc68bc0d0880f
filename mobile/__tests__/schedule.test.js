import { fireEvent, screen, within } from '@testing-library/react-native';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, pass, tap } from './support';

const card = (name) => within(screen.getByLabelText(name));

let gym;
beforeEach(async () => {
  gym = await createGym();
});

test('a tap is shown at once, and Booked only when the server says so', async () => {
  await gym.addClass('07:00');
  const route = gym.world.routes['POST /classes/:id/bookings'];
  let answer;
  const handle = (call) => new Promise((resolve) => (answer = () => resolve(route.handle(call))));
  gym.world.routes['POST /classes/:id/bookings'] = { ...route, handle };
  await openApp(gym);

  await tap('Book');
  expect(screen.getByRole('button', { name: 'Book' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.queryByText('Booked')).toBeNull();
  answer();
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(screen.getByText('15 spots left')).toBeOnTheScreen();
});

test('a refusal is shown as returned', async () => {
  await gym.member.api.bookings.book((await gym.addClass('18:00')).id);
  await gym.addClass('18:30');
  await openApp(gym);
  await tap('Book');
  expect(screen.getByText('Overlaps your 18:00 class')).toBeOnTheScreen();
});

test('a switch asks which class to give up when there are several', async () => {
  for (const time of ['07:00', '09:00']) await gym.member.api.bookings.book((await gym.addClass(time)).id);
  await gym.addClass('18:00');
  await openApp(gym);
  await tap('Switch here');
  await tap('Switch from 09:00');
  expect(screen.getByText('Switched from 09:00 to 18:00')).toBeOnTheScreen();
  expect(card('07:00 WOD').getByText('Booked')).toBeOnTheScreen();
  expect(card('09:00 WOD').queryByText('Booked')).toBeNull();
});

test('a seat that someone waits for is given up only after a question', async () => {
  const morning = await gym.addClass('07:00', { capacity: 1 });
  await gym.member.api.bookings.book(morning.id);
  await (await gym.addMember('Bo Berg')).api.bookings.book(morning.id);
  await gym.addClass('18:00');
  await openApp(gym);

  await tap('Switch here');
  expect(screen.getByText(/Someone is waiting for this spot/)).toBeOnTheScreen();
  await tap('Close');
  await tap(/^07:00/);
  expect(screen.getByText('Bo Berg')).toBeOnTheScreen();
  await tap('Cancel booking');
  await tap('Keep it');
  expect((await gym.member.api.classes.get(morning.id)).myBooking.status).toBe('booked');
});

test('filters that hide everything say so, and clear', async () => {
  await gym.addClass('07:00');
  await gym.addClass('07:00', { type: 'Gymnastics', start: '2027-03-02T07:00:00Z' });
  await openApp(gym);
  await tap('Filter by class type');
  fireEvent(screen.UNSAFE_getByProps({ mode: 'dropdown' }), 'valueChange', 'gymnastics', 1);
  await tap('Done');
  expect(screen.getByText('No classes match')).toBeOnTheScreen();
  await tap('Clear filters');
  expect(card('07:00 WOD').getByText('16 spots left')).toBeOnTheScreen();
});

test('weeks page both ways, with a way back to today', async () => {
  await gym.addClass('07:00');
  await openApp(gym);
  await tap('Previous week');
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getByText('No classes scheduled')).toBeOnTheScreen();
  await tap('Today');
  expect(screen.getByRole('radio', { name: 'Monday 1 March' })).toBeChecked();
});

test('a failed load says so and retries', async () => {
  const read = jest.fn().mockRejectedValue(noAnswer('timeout'));
  await openApp(gym, { answers: { 'GET /boxes/:id/schedule': read } });
  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  read.mockResolvedValue({ items: [] });
  await tap('Retry');
  expect(screen.getByText('No classes scheduled')).toBeOnTheScreen();
});

test('with the socket down, the schedule is polled every 10 s', async () => {
  const session = await gym.addClass('07:00');
  const other = await gym.addMember('Bo Berg');
  const { realtime } = await openApp(gym);
  realtime.disconnect();
  await other.api.bookings.book(session.id);
  await pass(5000);
  expect(screen.getByText('16 spots left')).toBeOnTheScreen();
  await pass(5100);
  expect(screen.getByText('15 spots left')).toBeOnTheScreen();
});

test('check-in appears on Class detail half an hour before the start', async () => {
  const session = await gym.addClass('05:31', { workoutId: (await gym.addWorkout('Fran')).id });
  await gym.member.api.bookings.book(session.id);
  await openApp(gym, { open: ['ClassDetail', { sessionId: session.id }] });
  expect(await screen.findByText('Check-in opens at 05:01 on the day.')).toBeOnTheScreen();
  await pass(60_000);
  await tap('Check in');
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

test('after a box switch nothing of the earlier box shows', async () => {
  await gym.addClass('07:00');
  await gym.member.api.boxes.create({ name: 'Harbour Strength', timeZone: 'UTC' });
  await openApp(gym);
  await tap('Forge Fitness, change box');
  await tap(/Harbour Strength/, { role: 'radio' });
  expect(await screen.findByText('No classes scheduled')).toBeOnTheScreen();
  expect(screen.queryByText('07:00', { includeHiddenElements: true })).toBeNull();
});

test('late in the day, earlier classes fold away behind a button', async () => {
  for (const time of ['06:00', '07:00', '12:00', '18:00']) await gym.addClass(time);
  jest.setSystemTime(new Date('2027-03-01T17:00:00Z'));
  await openApp(gym);
  expect(screen.queryByText('06:00')).toBeNull();
  expect(card('12:00 WOD').getByText('Past')).toBeOnTheScreen();
  await tap('Show 2 earlier classes');
  expect(card('06:00 WOD').getByText('Past')).toBeOnTheScreen();
});

test('wifi that swallows every call counts as offline', async () => {
  await gym.addClass('07:00');
  const { realtime } = await openApp(gym, { answers: { 'GET /health': () => Promise.reject(noAnswer('timeout')) } });
  realtime.disconnect();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});
