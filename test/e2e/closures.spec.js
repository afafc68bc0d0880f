import { tellClass } from '../support/announcements.js';
import { bookAll, createClass, createSeries, gymWith, readSchedule } from '../support/classes.js';
import { inboxOf, mailOf } from '../support/inbox.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';
import { choose, pick } from './support/pickers.js';
import { swipe } from './support/swipe.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Lindqvistt';
const NAMES = [LONG_NAME, ...'Ann Bo Cy Di Ed Flo Gus Hal Ida Jo Kit Lou Ned Oz Pam Rex Sam'.split(' ')];
const NEWS =
  'The car park is being resurfaced all week. Park behind the bakery, and come in by the side door.\n\nBikes can go in the yard as usual. Thanks for your patience, everyone!';

const openNotices = async (openApp, { admin }) => {
  const page = await openApp(admin, { mode: 'coach' });
  await tab(page, 'Admin').click();
  await row(page, 'Closures and messages').click();
  return page;
};

test('an admin closes two days and reopens them, while a member watches', async ({ server, openApp }) => {
  const [gym, ...athletes] = await gymWith(server, ...NAMES);
  await createSeries(gym, { weekdays: [1, 2, 3, 4], times: ['07:00', '18:00'] });
  const [, evening] = await readSchedule(gym, gym.admin, '2027-03-02');
  await bookAll(athletes, evening);
  const [admin, member] = [await openNotices(openApp, gym), await openApp(athletes[0])];
  await choose(member, 'Tuesday 2 March');
  await expect(classCard(member, '18:00 WOD')).toBeVisible();

  await button(admin, 'Close days').click();
  await pick(admin, 'First day', '2027-03-02');
  await pick(admin, 'Last day', '2027-03-03');
  await field(admin, 'Reason').fill('New floor going in');
  await checkScreen(admin, 'closure-form');
  await button(admin, 'See who is affected').click();
  await expect(admin.getByText('4 classes come off the schedule. 18 bookings will be cancelled.')).toBeVisible();
  await checkScreen(admin, 'closure-impact');
  await button(admin, 'Close them').click();
  await expect(text(member, 'New floor going in')).toBeVisible();
  await button(member, 'Hide this message').click();
  await checkScreen(admin, 'closures');
  await checkScreen(member, 'schedule-closed');
  await tab(member, 'Calendar').click();
  await choose(member, 'Wednesday 3 March, closed');
  await expect(text(member, `${gym.box.name} is closed`)).toBeVisible();
  await checkScreen(member, 'calendar-closed');

  await tab(member, 'Schedule').click();
  await row(admin, 'Reopen Tue').click();
  await button(admin, 'Yes, reopen').click();
  await expect(row(classCard(member, '18:00 WOD'), 'Book')).toBeVisible();
});

test('a message to the box shows on the schedule until it is swiped away', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const [admin, member] = [await openNotices(openApp, gym), await openApp(ann, { hasTouch: true })];
  await tab(admin, 'Messages').click();
  await button(admin, 'Message the box').click();
  await field(admin, 'Message').fill(NEWS);
  await pick(admin, 'Show on the schedule until', '2027-03-05');
  await admin.getByRole('switch', { name: 'E-mail it too' }).click();
  await checkScreen(admin, 'message-form');
  await button(admin, 'Send to 3 people').click();

  const banner = member.getByRole('group', { name: 'Announcement' });
  await expect(banner).toContainText('Park behind the bakery');
  await button(member, 'Hide this message').click();
  expect(await mailOf(server, ann)).toHaveLength(1);
  await checkScreen(member, 'schedule-announcement');
  await checkScreen(admin, 'messages');
  await swipe(member, banner, -180);
  await expect(banner).toBeHidden();
  await member.reload();
  await expect(text(member, 'No classes scheduled')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a coach writes to their class and hands it to a colleague', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const colleague = await server.addMember(gym.box, { name: LONG_NAME, role: 'coach' });
  const session = await createClass(gym);
  await bookAll([ann], session);
  await tellClass(colleague, session, 'We start outside today.');
  const page = await openApp(gym.coach, { mode: 'coach' });
  await row(page, 'Open roster').click();
  await button(page, 'Class options').click();

  await row(page, 'Message the class').click();
  await field(page, 'Message').fill('Bring a jump rope');
  await checkScreen(page, 'class-message');
  await button(page, 'Send to 1 person').click();
  await row(page, 'Hand over').click();
  await expect(row(page, LONG_NAME)).toBeVisible();
  await checkScreen(page, 'hand-over');
  await row(page, LONG_NAME).click();
  await button(page, 'Hand it over').click();
  await expect(text(page, `${LONG_NAME} now coaches this class`)).toBeVisible();
  expect((await inboxOf(ann)).slice(0, 2)).toEqual([
    `New coach: ${LONG_NAME} now coaches WOD on Mon 1 Mar at 18:00.`,
    `${gym.coach.name} about WOD on Mon 1 Mar at 18:00: Bring a jump rope`,
  ]);
  expect(await inboxOf(colleague, 'coaching_assigned')).toHaveLength(1);
});
