import { addAthlete, at, book, bookAll, createClass, createWorkout } from '../support/classes.js';
import { grantPlan } from '../support/memberships.js';
import { button, checkScreen, classCard, expect, tab, test, text } from './support/index.js';

const day = (page, name) => page.getByRole('radio', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('Acceptance 9: Sunday streak', async ({ server, openApp, byLocale }) => {
  server.clock.set(at('08:45', '2027-02-27'));
  const gym = await server.createGym();
  const athlete = await addAthlete(server, gym);
  const saturday = await book(athlete, await createClass(gym, { start: at('09:00', '2027-02-27') }));
  await athlete.post(`/bookings/${saturday.id}/check-in`);
  server.clock.set(at('06:40'));
  await book(athlete, await createClass(gym, { start: at('07:00') }));

  const page = await openApp(athlete);
  await expect(button(page, '1-day streak')).toBeVisible();
  await tab(page, 'Calendar').click();
  await expect(button(page, 'Check in')).toBeVisible();
  await checkScreen(page, 'calendar-check-in');
  await button(page, 'Check in').click();
  await expect(figure(page, 'Day streak: 2')).toBeVisible();
  await expect(day(page, `${byLocale('Monday 1 March', 'Monday, March 1')}, 1 attended`)).toBeVisible();

  await tab(page, 'Schedule').click();
  await button(page, '2-day streak').click();
  await expect(figure(page.getByRole('dialog'), 'Longest: 2')).toBeInViewport();
  await checkScreen(page, 'streak');
});

test('the calendar shows two boxes, follows them live, switches, cancels and opens offline', async ({
  server,
  openApp,
}) => {
  const [gym, harbour] = await Promise.all([
    server.createGym(),
    server.createGym({ name: 'Harbour Strength', timeZone: 'Australia/Sydney' }),
  ]);
  const athlete = await addAthlete(server, gym);
  await server.join(harbour.box, athlete);
  await grantPlan(harbour, athlete);
  const locals = [await addAthlete(server, harbour), await addAthlete(server, harbour)];
  const rowing = await createClass(harbour, { type: 'Rowing', start: at('19:30'), capacity: 1 });
  const [seat, firstInLine] = await bookAll([...locals, athlete], rowing);
  await book(athlete, await createClass(gym, { start: at('07:00') }));
  const evening = await createClass(gym);

  // On this phone it is still Sunday.
  const page = await openApp(athlete, { boxId: gym.box.id, timezoneId: 'America/Los_Angeles' });
  await tab(page, 'Calendar').click();
  await expect(heading(page, 'Today, Monday 1 March')).toBeVisible();
  await button(classCard(page, '07:00 WOD'), 'Switch').click();
  await expect(button(page, 'Switch here')).toBeInViewport();
  await checkScreen(page, 'calendar-switch');
  await button(page, 'Switch here').click();
  await expect(button(classCard(page, '18:00 WOD'), 'Cancel booking')).toBeVisible();
  await expect(classCard(page, '07:00 WOD')).toBeHidden();
  await book(await addAthlete(server, gym), evening);
  await expect(classCard(page, '18:00 WOD')).toContainText('14 spots left');

  await day(page, 'Tuesday 2 March, 1 waitlisted').click();
  const away = classCard(page, '06:30 Rowing');
  await expect(away).toContainText('Harbour Strength · Sydney time');
  await expect(away).toContainText('Waitlist #2');
  await checkScreen(page, 'calendar');
  await locals[1].post(`/bookings/${firstInLine.id}/cancel`);
  await expect(away).toContainText('Waitlist #1');
  await locals[0].post(`/bookings/${seat.id}/cancel`);
  await expect(figure(page, 'Booked: 2')).toBeVisible();

  await button(page, 'All 2').click();
  await expect(heading(page, 'Today, Monday 1 March')).toBeVisible();
  await checkScreen(page, 'upcoming');
  await button(classCard(page, '18:00 WOD'), 'Cancel booking').click();
  await expect(classCard(page, '18:00 WOD')).toBeHidden();
  await button(page, 'Back').click();
  await expect(figure(page, 'Booked: 1')).toBeVisible();

  // Booked from another phone.
  await book(athlete, evening);
  await expect(figure(page, 'Booked: 2')).toBeVisible();

  await page.cutNetwork();
  await page.reload();
  await tab(page, 'Calendar').click();
  await day(page, 'Tuesday 2 March, 1 booked').click();
  await expect(button(away, 'Cancel booking')).toBeDisabled();
  await page.restoreNetwork();
  await expect(button(away, 'Cancel booking')).toBeEnabled();

  await harbour.admin.delete(`/classes/${rowing.id}`);
  await page.getByRole('button', { name: 'Nothing booked' }).click();
  await expect(text(page, 'No classes scheduled')).toBeVisible();
  await expect(day(page, 'Tuesday 2 March')).toBeChecked();
});

test('with three years of bookings, the next month is there before it is asked for', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const workout = await createWorkout(gym);
  await server.db.run`
    WITH held AS (
      INSERT INTO classes (box_id, type, coach_id, workout_id, workout_ids, starts_at, ends_at, capacity)
      SELECT ${gym.box.id}, 'WOD', ${gym.coach.id}, ${workout.id}, ${[workout.id]}, start, start + interval '1 hour', 16
      FROM generate_series('2024-03-01 07:00Z'::timestamptz, '2027-02-28', '1 day') start
      WHERE extract(isodow FROM start) < 6 RETURNING *)
    INSERT INTO bookings (session_id, box_id, starts_at, ends_at, user_id, status, created_at)
    SELECT id, box_id, starts_at, ends_at, ${gym.member.id}, 'checked_in', starts_at FROM held`;
  const [first] = (await gym.member.get('/calendar?month=2027-02')).items;
  await gym.member.post('/results', { sessionId: first.id, scoreSec: 307, rx: true });

  const page = await openApp(gym.member);
  const fetched = ['2027-02', '2027-01'].map((month) =>
    page.waitForEvent('requestfinished', (request) => request.url().endsWith(`month=${month}`)),
  );
  await tab(page, 'Calendar').click();
  await Promise.all(fetched);
  // From here on no month is answered, so whatever shows was on the phone already.
  await page.route('**/api/calendar?*', () => {});

  await button(page, 'Previous month').click();
  await expect(figure(page, 'Attended: 20')).toBeVisible();
  await expect(classCard(page, '07:00 WOD')).toContainText('5:07');
  await checkScreen(page, 'calendar-history');

  const { x, y } = await day(page, 'Tuesday 9 February, 1 attended').boundingBox();
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 10, { steps: 8 });
  await page.mouse.up();
  await expect(heading(page, 'January 2027')).toBeVisible();
  expect(await page.getByRole('progressbar').count()).toBe(0);
  await expect(figure(page, 'Attended: 21')).toBeVisible();
  await expect(button(page, 'Log result')).toBeVisible();
  await button(page, 'Today').click();
  await expect(day(page, 'Monday 1 March')).toBeChecked();
});

test('a member makes a calendar link, finds it again and replaces it', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).member);
  const address = page.getByText(/classes\.ics$/);
  const openSheet = async () => {
    await tab(page, 'Calendar').click();
    await page.getByRole('button', { name: 'Add to my calendar app' }).click();
  };
  await openSheet();
  await button(page, 'Create my private link').click();
  const first = await address.textContent();
  await checkScreen(page, 'calendar-link');

  await page.reload();
  await openSheet();
  await expect(address).toHaveText(first);
  await button(page, 'Replace link').click();
  await button(page, 'Replace').click();
  await expect(address).not.toHaveText(first);
  expect((await fetch(first)).status).toBe(404);
  expect(await (await fetch(await address.textContent())).text()).toContain('BEGIN:VCALENDAR');
});
