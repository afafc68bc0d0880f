import { act, screen } from '@testing-library/react-native';
import { createSeries, MONDAY } from '../../test/support/classes';
import { classOn, day, weeksOf } from '../../test/support/weekly';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, pass, tap } from './support';
import { calendarAnswers } from './support/calendar';

let gym, first, myWeeks;
beforeEach(async () => {
  gym = await createGym();
  const desk = { box: gym.box, admin: { ...gym.admin, ...gym.world.clientFor(gym.admin.token) } };
  await createSeries(desk, { weekdays: [1, 3, 5] });
  first = await classOn(desk, MONDAY);
  myWeeks = () => weeksOf(gym, gym.world.clientFor(gym.member.token));
});

const SWITCH = ['Book every week', { role: 'switch' }];
const theSwitch = () => screen.queryByRole('switch', { name: SWITCH[0] });
const openClass = ({ id }, options) => openApp(gym, { open: ['ClassDetail', { sessionId: id }], ...options });
const openCalendar = () => openApp(gym, { open: ['Calendar'], answers: calendarAnswers(gym) });

test('a single class has no switch', async () => {
  await openClass(await gym.addClass('07:00'));
  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  expect(theSwitch()).toBeNull();
});

test('the switch says what it could not book, and rests while offline', async () => {
  const app = await openClass(first, { person: await gym.addMember('Bo Dahl', null) });
  await tap(...SWITCH);
  expect(theSwitch()).toBeChecked();
  expect(screen.getByText('3 not booked')).toBeOnTheScreen();
  expect(screen.getByText('Not booked: 1 Mar, 8 Mar and 15 Mar. You have no active membership')).toBeOnTheScreen();
  await app.cutNetwork();
  expect(theSwitch()).toBeDisabled();
});

test('unticking a day stops only that day, and can keep its classes', async () => {
  await gym.member.api.weekly.start(first.id, [1, 3]);
  await openClass(first);
  await tap('Wed', { role: 'checkbox' });
  expect(await screen.findByText('Already booked: 3 Mar and 10 Mar.')).toBeOnTheScreen();
  await tap('Stop, but keep them');
  expect(gym.world.weeklyBookings.map(({ weekday }) => weekday)).toEqual([1]);
  expect(await myWeeks()).toHaveLength(5);
});

test('a Stop that fails for one day claims nothing, and its retry finishes the rest', async () => {
  const { id } = await gym.member.api.weekly.start(first.id, [1, 3]);
  const { request } = await openCalendar();
  const send = request.getMockImplementation();
  request.mockImplementation((call) => (call.path.endsWith(id) ? Promise.reject(noAnswer('timeout')) : send(call)));
  await tap('Stop WOD, Mon and Wed at 18:00');
  await tap('Stop and cancel these 5');
  expect(screen.queryByText('Weekly booking stopped')).toBeNull();

  request.mockImplementation(send);
  await tap('Retry');
  expect(await screen.findByText('Weekly booking stopped')).toBeOnTheScreen();
  expect(await myWeeks()).toEqual([]);
  expect(screen.queryByText('Every week')).toBeNull();
});

test('the calendar marks weekly classes alone, and follows days away that another phone sets', async () => {
  await gym.member.api.bookings.book((await gym.addClass('07:00')).id);
  await gym.member.api.weekly.start(first.id);
  await openCalendar();
  expect(await screen.findByLabelText('18:00 WOD')).toHaveTextContent(/Weekly/);
  expect(screen.getByLabelText('07:00 WOD')).not.toHaveTextContent(/Weekly/);
  await act(() => gym.member.api.weekly.addAway({ from: day(7), to: day(7) }));
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Undo away, Mon 8 Mar' })).toBeOnTheScreen();
});
