import { fireEvent, screen } from '@testing-library/react-native';
import { at, MONDAY } from '../../test/support/classes';
import { createGym, openApp, pass, tap, type } from './support';
import { calendarAnswers } from './support/calendar';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const close = (from, to = from) => gym.admin.api.closures.create(gym.box.id, { from, to, reason: 'Snow' });
const openAdmin = () => openApp(gym, { person: gym.admin, mode: 'coach', open: ['AdminClosures'] });

test('an admin closes a day, and is asked again if someone books meanwhile', async () => {
  const session = await gym.addClass('18:00');
  await openAdmin();
  await tap('Close days');
  await tap(/^First day/);
  fireEvent(screen.getByTestId('date-picker'), 'pick', MONDAY);
  await type('Reason', 'Snow');
  await tap('See who is affected');
  expect(screen.getByText('1 class comes off the schedule. Nobody is affected.')).toBeOnTheScreen();

  await gym.member.api.bookings.book(session.id);
  await tap('Close it');
  for (const words of ['This has just changed', 'Mia Tanaka']) expect(screen.getByText(words)).toBeOnTheScreen();
  expect(gym.world.closures).toEqual([]);

  await tap('Close it');
  expect(gym.world.closures).toMatchObject([{ from: MONDAY, to: MONDAY, reason: 'Snow' }]);
  await tap('Reopen Mon 1 Mar');
  await tap('Yes, reopen');
  expect(screen.getByText('No closures ahead')).toBeOnTheScreen();
});

test('the schedule gives the reason at once, and leads past closures in a row', async () => {
  await gym.addClass('18:00');
  await gym.addClass('18:00', { start: at('07:00', '2027-03-04') });
  await openApp(gym);
  await close(MONDAY, '2027-03-02');
  await close('2027-03-03');
  await pass(1000);
  for (const words of ['Closed Mon 1 Mar – Tue 2 Mar', 'Snow']) expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText('18:00')).toBeNull();
  await tap('Go to Thu 4 Mar');
  expect(screen.getByText('07:00')).toBeOnTheScreen();
});

test('a class that had started shows under the reason', async () => {
  await gym.addClass('04:30');
  await close(MONDAY);
  await openApp(gym);
  for (const words of ['Snow', '04:30']) expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('the calendar marks a closed day, and does not offer to book it', async () => {
  await close('2027-03-26');
  await openApp(gym, { answers: calendarAnswers(gym), open: ['Calendar'] });
  await tap('Friday 26 March, closed', { role: 'radio' });
  expect(screen.getByText('Forge Fitness is closed')).toBeOnTheScreen();
  expect(screen.queryByText('Find a class on this day')).toBeNull();
});
