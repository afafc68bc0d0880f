import { addAthlete, at } from '../support/classes.js';
import { addRivals, createScoredClass, logResult, namesOnBoard, runClass } from '../support/community.js';
import { logEntry } from '../support/progress.js';
import { button, checkScreen, expect, field, tab, test, text } from './support/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

const row = (page, name) => page.getByRole('group', { name });
const rival = (page, name) => page.getByRole('button', { name });

const openClass = (page) =>
  page
    .getByRole('button', { name: /05:15|5:15 AM/ })
    .first()
    .click();

const openBoard = async (page) => {
  await openClass(page);
  await button(page, 'Leaderboard').click();
};

const enterTime = async (page, time) => {
  const [minutes, seconds] = time.split(':');
  await field(page, 'Time, minutes').fill(minutes);
  await field(page, 'Time, seconds').fill(seconds);
  await button(page, 'Save result').click();
};

test('Acceptance 6: Opt-out privacy', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [bo] = await addRivals(server, gym, 'Bo Lund');
  const ann = await addAthlete(server, gym, { name: 'Ann Cruz' });
  const session = await createScoredClass(gym, [ann, bo]);
  const [annsPhone, bosPhone] = await Promise.all([openApp(ann), openApp(bo)]);
  await Promise.all([annsPhone, bosPhone].map(openBoard));
  await expect(text(bosPhone, 'No results yet — be first')).toBeVisible();
  await checkScreen(bosPhone, 'leaderboard-empty');

  await button(annsPhone, 'Log your result').click();
  await enterTime(annsPhone, '2:41');
  await expect(text(annsPhone, 'Join the leaderboard?')).toBeVisible();
  await checkScreen(annsPhone, 'opt-in');
  await button(annsPhone, 'Keep them private').click();
  await expect.poll(() => namesOnBoard(ann, session)).toEqual(['Ann Cruz']);

  await button(bosPhone, 'Log your result').click();
  await enterTime(bosPhone, '5:07');
  await expect(rival(annsPhone, '2nd, Bo Lund, 5:07')).toBeVisible();
  await expect(text(annsPhone, 'Only you can see this')).toBeVisible();
  await checkScreen(annsPhone, 'leaderboard-private');
  await expect(text(bosPhone, 'You · 1st of 1')).toBeVisible();
  await expect(bosPhone.getByText(/Ann Cruz|2:41/)).toHaveCount(0);

  await button(annsPhone, 'Opt in').click();
  await expect(rival(bosPhone, '1st, Ann Cruz, 2:41, Rx, Elite')).toBeVisible();
});

test('Acceptance 7: Band and gap', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, LONG_NAME, 'Ola Kern', 'Li Wen', 'Ann Cruz');
  const scores = [161, { capped: true, reps: 81 }, { scoreSec: 284, rx: false }];
  await runClass(gym, athletes, scores, { workout: { bands: { elite: 300, advanced: 420 } } });
  const page = await openApp(athletes[3]);
  await openClass(page);
  await button(page, 'Log your result').click();
  await expect(text(page, 'Saving checks you in')).toBeVisible();
  await enterTime(page, '5.5:');
  await expect(text(page, 'Enter minutes and seconds, like 5:07')).toBeVisible();
  await checkScreen(page, 'result-entry');
  await enterTime(page, '5:50');

  await expect(row(page, '2nd, You, 5:50, Rx, Advanced')).toBeVisible();
  await expect(text(page, '50 s to Elite')).toBeVisible();
  await expect(rival(page, '3rd, Ola Kern, Capped + 81, Rx, In-Development')).toBeVisible();
  await checkScreen(page, 'leaderboard');
  await tab(page, 'Podium').click();
  await expect(row(page, `1st, ${LONG_NAME}, 2:41`)).toBeVisible();
  await checkScreen(page, 'podium');
  await button(page, 'Back').click();
  await expect(text(page, 'Your best 5:50 · Rx')).toBeVisible();
});

test('the feed takes a cheer, and holds still when a card arrives above the reader', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, LONG_NAME, 'Bo Lund');
  const logPr = async (person, { id: movementId }) => {
    server.clock.advance(1000);
    await logEntry(person, { movementId, date: '2027-02-01' });
    await logEntry(person, { movementId, value: 102.5 });
  };
  const lifts = (await ann.get('/movements')).items.filter(({ category }) => category === 'barbell').slice(0, 22);
  for (const lift of lifts) await logPr(ann, lift);
  await runClass(gym, [bo], [161]);
  server.clock.set(at('06:20'));
  const page = await openApp(gym.member);
  await tab(page, 'Community').click();
  await page.getByRole('checkbox', { name: 'Cheer Bo Lund, 0 cheers' }).click();
  await expect(page.getByRole('checkbox', { name: 'Cheer Bo Lund, 1 cheer' })).toBeChecked();
  await checkScreen(page, 'feed');

  const cardOf = ({ name }) => row(page, `${LONG_NAME}, ${name} 1RM`);
  const reading = cardOf(lifts.at(-3));
  await reading.evaluate((card) => card.scrollIntoView());
  await expect(cardOf(lifts.at(-6))).toBeInViewport();
  const { y } = await reading.boundingBox();
  await logPr(bo, lifts[0]);
  await expect(button(page, 'New posts')).toBeVisible();
  await expect.poll(async () => (await reading.boundingBox()).y).toBeCloseTo(y, -1);
  await button(page, 'New posts').click();
  await expect(row(page, `Bo Lund, ${lifts[0].name}`)).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(cardOf(lifts[0])).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("the month shows my points, the ranking and last month's champion", async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, LONG_NAME, 'Bo Lund');
  await runClass(gym, [ann], [200]);
  server.clock.set(at('05:00', '2027-04-01'));
  await server.runJob('closeMonths');
  const april = await createScoredClass(gym, [ann, bo], { start: at('05:15', '2027-04-01') });
  const page = await openApp(bo);
  await tab(page, 'Community').click();
  await expect(row(page, `${LONG_NAME}, March champion`)).toBeVisible();
  await tab(page, 'Month').click();
  await expect(text(page, 'No points yet this month')).toBeVisible();

  await logResult(ann, april, 190);
  await logResult(bo, april, { capped: true, reps: 70, rx: false });
  await expect(row(page, '2nd, You, 5 points')).toBeVisible();
  await expect(row(page, 'Podiums: 1')).toBeVisible();
  await checkScreen(page, 'month');
  await button(page, 'Hall of fame').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(button(page, 'Share champion card')).toBeVisible();
  await checkScreen(page, 'hall-of-fame');
  await button(page, 'Back').click();
  await tab(page, 'Boards').click();
  await expect(page.getByText(/· 2 results$/)).toBeVisible();
  await checkScreen(page, 'boards');
});

test('after a class, the prompt leads to a review that Class detail then shows', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann Cruz');
  await runClass(gym, [ann], [312]);
  server.clock.set(at('06:20'));
  const page = await openApp(ann);
  await expect(text(page, 'How was your class?')).toBeVisible();
  await checkScreen(page, 'review-prompt');
  await button(page, 'Rate').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Feedback (optional)').fill('Good cues on the thrusters.');
  await checkScreen(page, 'review');
  await button(page, 'Send review').click();
  await expect(text(page, 'How was your class?')).toBeHidden();
  await openClass(page);
  await expect(button(page, 'Edit your review')).toContainText('Good cues on the thrusters.');
  await checkScreen(page, 'class-reviewed');
});
