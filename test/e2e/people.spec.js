import { signIn } from '../support/accounts.js';
import { addAthlete, at, book, createClass, gymWith } from '../support/classes.js';
import { createScoredClass, setAttendance } from '../support/community.js';
import { button, checkScreen, classCard, expect, field, row, tab, test, text } from './support/index.js';

test('an admin sees who joined, removes them with a new code, and lets them back', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const name = 'Maximiliana Featherstonehaugh-Ødegård Jr';
  server.clock.advance(60_000);
  const newcomer = await addAthlete(server, gym, { name });
  await book(newcomer, await createClass(gym));
  const theirs = await openApp(newcomer);
  const page = await openApp(gym.admin, { mode: 'coach' });

  await tab(page, 'Admin').click();
  const news = page.getByRole('button', { name: /and 2 others joined/ });
  await expect(news).toBeVisible();
  await checkScreen(page, 'people-home');
  await news.click();
  await expect(row(page, name)).toContainText('Joined Mon 1 Mar');
  await checkScreen(page, 'people-new');
  await row(page, name).click();
  await button(page, 'Remove from the box').click();
  await page.getByRole('switch', { name: 'Replace the join code' }).click();
  await checkScreen(page, 'people-remove');
  await button(page, 'Remove').click();
  await expect(text(page, `${name} was removed, and the join code is new`)).toBeVisible();

  const [{ joinCode }] = (await gym.admin.get('/me')).boxes;
  expect(joinCode).not.toBe(gym.box.joinCode);
  await field(theirs, 'Join code').fill(joinCode);
  await button(theirs, 'Join box').click();
  await expect(text(theirs, 'You were removed from this box. Ask its admin to let you back')).toBeVisible();
  await checkScreen(theirs, 'people-barred');

  await button(page, 'Removed').click();
  await expect(button(page, `Let back ${name}`)).toBeVisible();
  await checkScreen(page, 'people-removed');
  await button(page, `Let back ${name}`).click();
  await expect(text(page, 'Nobody is shut out')).toBeVisible();
  await button(theirs, 'Join box').click();
  await expect(tab(theirs, 'Schedule')).toBeVisible();
});

test('a phone that a new password signs out says why, and keeps nothing that it had read', async ({
  server,
  openApp,
}) => {
  const { member } = await server.createGym();
  const page = await openApp({ ...member, ...(await signIn(server, member)) });
  const cached = () => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('cache/')).length);
  await expect.poll(cached).toBeGreaterThan(0);

  await member.post('/me/change-password', { currentPassword: member.password, password: 'a new password' });
  const reason = text(page, 'Your password was changed on another device. Sign in with the new one');
  await expect(reason).toBeVisible();
  await expect.poll(cached).toBe(0);
  await page.reload();
  await expect(reason).toBeVisible();
  await checkScreen(page, 'people-signed-out');
});

test('a member who is marked absent after reviewing can still delete the review', async ({ server, openApp }) => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createScoredClass(gym, [ann]);
  server.clock.set(at('07:00'));
  await ann.put(`/classes/${session.id}/review`, { stars: 2, text: 'Too crowded' });
  await setAttendance(gym, session.bookings[0], 'absent');

  const page = await openApp(ann);
  await classCard(page, /WOD/).click();
  await expect(text(page, 'It is hidden and does not count while you are marked absent.')).toBeVisible();
  await checkScreen(page, 'people-review');
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Your review')).toBeHidden();
  expect(await ann.get(`/classes/${session.id}/review`)).toEqual({ review: null });
});

test('joining the month asks about the leaderboard, and says what a no costs', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp(member);
  await tab(page, 'Community').click();
  await tab(page, 'Month').click();
  await button(page, 'Opt in').click();
  await expect(text(page, 'Join the leaderboard?')).toBeVisible();
  await checkScreen(page, 'people-month-question');
  await button(page, 'Keep them private').click();
  const optIns = async () => (await member.get('/me')).boxes[0];
  await expect.poll(optIns).toMatchObject({ monthlyOptIn: true, leaderboardOptIn: false, optInAsked: true });

  await expect(text(page, 'Podium points need the leaderboard')).toBeVisible();
  await checkScreen(page, 'people-month');
  await button(page, 'Opt in').click();
  await expect(text(page, 'Podium points need the leaderboard')).toBeHidden();
});
