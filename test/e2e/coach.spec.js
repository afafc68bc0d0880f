import {
  addAthlete,
  at,
  balanceOf,
  bookAll,
  createClass,
  createWorkout,
  gymWith,
  lineUpOf,
} from '../support/classes.js';
import { draftedTimes, readAthlete, readRoster } from '../support/coaching.js';
import { addRivals, createScoredClass, namesOnBoard, runClass, setAttendance } from '../support/community.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const timeFor = (page, name) => field(page, `Time for ${name}`);

const openRoster = async (openApp, coach) => {
  const page = await openApp(coach, { mode: 'coach' });
  await button(page, 'Open roster').click();
  await expect(button(page, 'Check in all')).toBeVisible();
  return page;
};

/** Types each time into the field that has the keyboard, and moves on with the return key. */
const typeTimes = async (page, names, times) => {
  await timeFor(page, names[0]).click();
  for (const [index, time] of times.entries()) {
    await expect(timeFor(page, names[index])).toBeFocused();
    await page.keyboard.insertText(time);
    await page.keyboard.press('Enter');
  }
};

test('Acceptance 8: Coach check-in', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const ana = await addAthlete(server, gym, { name: 'Ana Cruz', classesLeft: 3 });
  await createScoredClass(gym, [ana]);
  const phone = await openApp(ana);
  await button(phone, 'Profile and settings').click();
  await row(phone, 'Memberships').click();
  await expect(group(phone, '10-Class Pass')).toContainText(/3\s*classes left/);
  expect((await readAthlete(gym, ana)).checkIns).toBe(0);

  const page = await openApp(gym.coach);
  await button(page, 'Switch to coach mode').click();
  await button(page, 'Open roster').click();
  await expect(group(page, 'Checked in: 0')).toBeVisible();
  await row(page, 'Ana Cruz Booked First class').click();
  await expect(row(page, 'Ana Cruz')).toContainText('Checked in');
  await expect(group(page, 'Checked in: 1')).toBeVisible();
  await expect(group(phone, '10-Class Pass')).toContainText(/2\s*classes left/);

  await tab(page, 'Athletes').click();
  await expect(row(page, 'Ana Cruz')).toContainText(/Here today.*1 visit in 4 weeks/);
  await checkScreen(page, 'athletes');
});

test('Acceptance 12: Coach draft', async ({ server, openApp }) => {
  const names = ['Ana Cruz', 'Ben Ito', 'Eva Sol'];
  const [gym, ...athletes] = await gymWith(server, ...names);
  const session = await createScoredClass(gym, athletes);
  const expectResumed = async (phone, times) => {
    await button(phone, 'Resume logging').click();
    for (const [index, time] of times.entries()) await expect(timeFor(phone, names[index])).toHaveValue(time);
  };
  const onServer = () => draftedTimes(gym.coach, session, athletes);

  const page = await openRoster(openApp, gym.coach);
  await button(page, 'Check in all').click();
  const times = ['5:07', '3:31', '2:41'];
  await typeTimes(page, names, times);
  await button(page, 'Back').click();
  await expect(text(page, '3 results not posted')).toBeVisible();
  await checkScreen(page, 'coach-classes');
  await expectResumed(page, times);
  await page.reload();
  await expectResumed(page, times);
  await expect.poll(onServer).toEqual(times);

  await page.cutNetwork();
  const corrected = ['5:17', '3:41', '2:51'];
  for (const [index, time] of corrected.entries()) await timeFor(page, names[index]).fill(time);
  await page.reload();
  await expectResumed(page, corrected);
  await expect(text(page, 'Draft saved on this phone')).toBeVisible();

  const tablet = await openApp(gym.coach, { mode: 'coach' });
  await expectResumed(tablet, times);
  await page.restoreNetwork();
  await page.clock.fastForward(10_000);
  await expect(timeFor(tablet, 'Eva Sol')).toHaveValue('2:51');
  await button(tablet, 'Post 3 results').click();
  await expect(text(page, '3 of 3 posted')).toBeVisible();
  expect(await onServer()).toEqual([null, null, null]);
});

test('sixteen check-ins and results made offline arrive once and in order, and a refusal says why', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const names = Array.from('ABCDEFGHIJKLMNOP', (letter) => `Athlete ${letter}`);
  const athletes = await addRivals(server, gym, ...names);
  const session = await createScoredClass(gym, athletes.toReversed());
  const page = await openRoster(openApp, gym.coach);

  await page.cutNetwork();
  await button(page, 'Check in all').click();
  await typeTimes(page, names, Array(16).fill('5:00'));
  await button(page, 'Post 16 results').click();
  await expect(text(page, '32 changes waiting to sync')).toBeVisible();
  await checkScreen(page, 'roster-offline');

  await setAttendance(gym, session.bookings[0], 'absent');
  await page.restoreNetwork();
  await page.clock.fastForward(10_000);
  await expect(text(page, '15 of 15 posted')).toBeVisible({ timeout: 60_000 });
  // Equal times rank in the order of their arrival.
  expect(await namesOnBoard(gym.admin, session)).toEqual(names.slice(0, 15));
  expect((await readRoster(gym, session)).map(({ classesLeft }) => classesLeft)).toEqual([10, ...Array(15).fill(9)]);

  await expect(row(page, 'Athlete P Absent Not saved')).toBeVisible();
  await button(page, 'Add a note on Athlete P').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('This changed in the meantime: Athlete P is marked absent');
  await checkScreen(page, 'roster-refused');
  await tab(sheet, 'Checked in').click();
  await button(sheet, 'Close').click();
  await button(page, 'Post 1 result').click();
  await expect.poll(() => namesOnBoard(gym.admin, session)).toEqual(names);
});

test('an absence, a walk-in for that spot and his result arrive in order after a stall', async ({
  server,
  openApp,
}) => {
  const [gym, , ...athletes] = await gymWith(server, 'Abe Ward', 'Ana Cruz', 'Ben Ito');
  const session = await createScoredClass(gym, athletes, { capacity: 2 });
  const page = await openRoster(openApp, gym.coach);
  let isStalled = true;
  await page.route('**/api/**', (route) => isStalled || route.fallback());

  await button(page, 'Mark Ana Cruz absent').click();
  await button(page, 'Add a walk-in').click();
  await row(page, 'Abe Ward').click();
  await typeTimes(page, ['Abe Ward'], ['5:07']);
  await button(page, 'Post 1 result').click();
  await expect(text(page, 'Saved on this phone')).toBeVisible();
  await checkScreen(page, 'roster-stalled');
  await page.clock.fastForward(15_000);
  await expect(text(page, 'Offline')).toBeVisible();

  isStalled = false;
  await expect(text(page, '1 result posted')).toBeVisible();
  await checkScreen(page, 'roster-caught-up');
  expect(await lineUpOf(gym, session)).toEqual(['Ana Cruz absent', 'Ben Ito booked', 'Abe Ward checked_in']);
  expect((await readRoster(gym, session))[2].result.scoreSec).toBe(307);
});

test('a coach sets up a class, follows check-ins live, seats a walk-in and scores rounds', async ({
  server,
  openApp,
}) => {
  const longName = 'Alexandra Featherstone-Murray of Kilbride'.slice(0, 40);
  const [gym, walkIn, ...athletes] = await gymWith(server, 'Abe Ward', 'Ola Kern', longName, 'Li Wen', 'Sam Roy');
  await createWorkout(gym, { title: 'Cindy' });
  const session = await createClass(gym, { start: at('05:15'), capacity: 3 });
  const bookings = await bookAll(athletes, session);
  const page = await openRoster(openApp, gym.coach);

  await button(page, 'Set workout').click();
  await page.getByRole('radio', { name: /^Cindy/ }).click();
  await expect(button(page, 'Post results')).toBeDisabled();
  const place = await group(page, 'Sam Roy').boundingBox();
  await athletes[1].post(`/bookings/${bookings[1].id}/check-in`);
  await expect(row(page, `${longName} Checked in`)).toBeVisible();
  await button(page, 'Mark Ola Kern absent').click();
  await field(page, `Rounds for ${longName}`).fill('18');
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('12');
  await page.getByRole('radio', { name: 'Scaled' }).click();
  await expect(text(page, '18 + 12 Scaled')).toBeVisible();
  expect(await group(page, 'Sam Roy').boundingBox()).toEqual(place);
  await checkScreen(page, 'roster-typing');
  await button(page, 'Done').click();

  await row(page, 'Sam Roy Waitlisted').click();
  await button(page, 'Add a walk-in').click();
  await expect(row(page, 'Abe Ward')).toBeVisible();
  await checkScreen(page, 'walk-in');
  await row(page, 'Abe Ward').click();
  await button(page, 'Add a spot').click();
  await expect
    .poll(() => lineUpOf(gym, session))
    .toEqual(['Ola Kern absent', `${longName} checked_in`, 'Li Wen booked', 'Sam Roy booked', 'Abe Ward checked_in']);
  expect(await balanceOf(gym, walkIn)).toEqual([9, 0]);

  await button(page, 'Class options').click();
  await expect(row(page, 'Capacity')).toContainText('4 spots');
  await checkScreen(page, 'class-options');
  await row(page, 'Capacity').click();
  await field(page, 'Spots in this class').fill('12');
  await button(page, 'Save').click();
  await expect(row(page, 'Capacity')).toContainText('12 spots');
  await button(page, 'Close').click();
  await button(page, 'Start timer').click();
  await expect(page.getByRole('radio', { name: /AMRAP/ })).toBeChecked();
});

test('analytics show a class, its weeks and its reviews, and an athlete has results and notes', async ({
  server,
  openApp,
}) => {
  const [gym, ...athletes] = await gymWith(server, 'Ana Cruz', 'Ben Ito', 'Eva Sol', 'Jon Park', 'Li Wen');
  const session = await runClass(gym, athletes, [170, 310, { scoreSec: 450, rx: false }, { capped: true, reps: 81 }]);
  server.clock.set(at('07:00'));
  const page = await openApp(gym.coach, { mode: 'coach' });
  await row(page, '05:15').click();
  await tab(page.getByRole('tablist', { name: 'View' }), 'Analytics').click();
  for (const figure of ['Attendance: 80%', 'Rx avg: 4:00', 'Scaled avg: 7:30', 'In-Development: 2']) {
    await expect(group(page, figure)).toBeVisible();
  }
  await expect(text(page, 'No ratings yet')).toBeVisible();
  await athletes[0].put(`/classes/${session.id}/review`, { stars: 4, text: 'Clear briefing.' });
  await expect(text(page, 'Clear briefing.')).toBeVisible();
  await checkScreen(page, 'class-analytics');

  await button(page, 'Back').click();
  await tab(page, 'Athletes').click();
  await row(page, 'Ana Cruz').click();
  await expect(row(page, 'Fran')).toContainText('2:50');
  await field(page, 'New note').fill('Sore wrist, use straps');
  await button(page, 'Save note').click();
  await expect(field(page, 'New note')).toHaveValue('');
  await expect.poll(async () => (await readRoster(gym, session))[0].latestNote?.text).toBe('Sore wrist, use straps');
  await checkScreen(page, 'athlete');

  await tab(page, 'Analytics').click();
  await page.getByRole('radio', { name: '12 wk' }).click();
  await expect(page.getByRole('img', { name: 'Monday 05:00: 31% full' })).toBeVisible();
  await checkScreen(page, 'analytics');
  await button(page, 'All reviews').click();
  await expect(page.getByRole('heading', { name: 'Reviews', exact: true })).toBeVisible();
  await checkScreen(page, 'reviews');
});
