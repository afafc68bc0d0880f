import { PREVIEW_DIST } from '../support/browser.js';
import { createClient } from '../support/client.js';
import { startPreview } from '../support/preview.js';
import { RELEASED_PHONE, releasedClock, restoreReleased } from '../support/released.js';
import { button, expect, field, row, tab, test as base, text } from './support/index.js';

const { userId, token } = RELEASED_PHONE['store/device/account'].state;
const unsent = RELEASED_PHONE[`store/${userId}/outbox`].state.entries.filter(({ state }) => state === 'waiting');

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startPreview({ dist: PREVIEW_DIST, clock: releasedClock(), restore: restoreReleased });
    await use(server);
    await server.stop();
  },
});

const group = (page, name) => page.getByRole('group', { name }).first();

const openOffline = (openApp, { url }, stored = RELEASED_PHONE) => {
  const items = Object.entries(stored).map(([key, value]) => ({
    name: `phone-1/${key}`,
    value: JSON.stringify(value),
  }));
  return openApp(null, { isCut: true, storageState: { cookies: [], origins: [{ origin: url, localStorage: items }] } });
};

const scoreText = (score) => score && (score.scoreSec ?? `${score.rounds} + ${score.reps}`);

/** What the server holds of all that the outbox changes. */
const readBack = async (cole) => {
  const list = async (path) => (await cole.get(path)).items;
  const box = `/boxes/${(await cole.get('/me')).boxes[0].id}`;
  const [morning, noon, evening] = await list(`${box}/schedule?from=2027-03-01&to=2027-03-01`);
  const myResult = async ({ id }) => scoreText((await cole.get(`/classes/${id}/leaderboard`)).mine);
  const { entries } = (await cole.get(`/classes/${evening.id}/draft`)).data;
  const roster = await list(`/classes/${evening.id}/roster`);
  return {
    reminderDismissed: (await list(`${box}/memberships`))[0].reminderDismissed,
    results: [await myResult(morning), await myResult(noon)],
    movements: (await list('/movements')).filter(({ own }) => own).map(({ name }) => name),
    entries: (await list('/pr-entries')).map(({ value }) => value),
    readings: (await list('/body-metrics')).map(({ value }) => value),
    sessions: (await list('/timer-sessions')).map(({ mode, result }) => [mode, scoreText(result)]),
    roster: roster.map(({ athlete, status, result }) => [athlete.name, status, scoreText(result)]),
    draft: entries.flatMap(({ values }) => values?.scoreSec ?? []),
    notes: (await list(`${box}/athletes/${roster[1].userId}/notes`)).map((note) => note.text),
  };
};

const DELIVERED = {
  reminderDismissed: true,
  results: [null, '18 + 12'],
  movements: ['Yoke Carry'],
  entries: [145, 150, 122.5],
  readings: [82.4, 81.9],
  sessions: [
    ['rft', 185],
    ['for_time', 212],
  ],
  roster: [
    ['Ana María Ruiz', 'checked_in', 245],
    ['Ben Ito', 'checked_in', null],
    ['Eva Sol', 'checked_in', null],
    ['Jon Park', 'absent', null],
    ['Li Wen', 'checked_in', 307],
  ],
  draft: ['6:21'],
  notes: ['Wrist is fine again'],
};

test('a phone that updates offline keeps its timer, draft, schedule and logs', async ({ server, openApp }) => {
  const page = await openOffline(openApp, server);
  const { startedAt } = RELEASED_PHONE[`store/${userId}/timerRun`].state.run;
  await expect(text(page, '2 rounds')).toBeVisible();
  await page.clock.setFixedTime(startedAt + (10 + 9 * 60) * 1000);
  await expect(page.getByRole('timer')).toHaveText('3:00');
  await button(page, 'Leave the timer running').click();

  await button(page, 'Resume logging').click();
  await expect(field(page, 'Time for Eva Sol')).toHaveValue('6:21');
  await expect(field(page, 'Time for Li Wen')).toHaveValue('5:07');
  await expect(row(page, 'Jon Park')).toContainText('Absent');
  await expect(button(page, 'Let in as owing')).toBeVisible();
  await tab(page, 'Athletes').click();
  await expect(text(page, '1 change was not saved')).toBeVisible();
  await row(page, 'Ben Ito').click();
  await expect(text(page, 'Wrist is fine again')).toBeVisible();
  await tab(page, 'Analytics').click();
  await expect(page.getByRole('radio', { name: '12 wk' })).toBeChecked();
  await expect(text(page, 'Clear briefing.')).toBeVisible();

  await button(page, 'Switch to member mode').click();
  await page.getByRole('radio', { name: /^Tuesday 2 March/ }).click();
  await expect(group(page, /Open Gym/)).toContainText('Booked');
  await tab(page, 'Calendar').click();
  await expect(page.getByText(/Cindy/).filter({ visible: true }).first()).toBeVisible();
  await tab(page, 'Progress').click();
  await expect(row(page, 'Yoke Carry')).toContainText('122.5');
  await expect(row(page, 'Back Squat')).toContainText('150');
  await tab(page, 'Body').click();
  await expect(text(page, 'Down 0.5 kg')).toBeVisible();
  await tab(page, 'Community').click();
  await expect(
    page
      .getByText(/Ana María/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await tab(page, 'Boards').click();
  await expect(text(page, '06:00 WOD · 2 results')).toBeVisible();
  await row(page, 'Result for WOD · Cindy').click();
  await expect(text(page, '18 + 12').first()).toBeVisible();
  await tab(page, 'Timer').click();
  await button(page, 'History').click();
  await expect(group(page, 'RFT × 2')).toContainText('Waiting to sync');
  await expect(group(page, 'Grace')).toContainText('3:32');
  await button(page, 'Back').click();
  await button(page, 'Profile and settings').click();
  await row(page, 'Memberships').click();
  await expect(group(page, 'Unlimited Monthly')).toContainText(/days left/);
});

test('its outbox reaches the upgraded server, and late copies of it change nothing', async ({ server, openApp }) => {
  const cole = createClient(server.url, token);
  const page = await openOffline(openApp, server);
  await button(page, 'Leave the timer running').click();
  await page.restoreNetwork();
  await expect.poll(() => readBack(cole), { timeout: 60_000 }).toEqual(DELIVERED);
  await expect(text(page, '1 change was not saved')).toBeVisible();

  for (const { id, request } of unsent.toReversed()) {
    const { headers } = await cole.send(request.method, request.path, request.body, { 'Idempotency-Key': id });
    // Drafts merge by the time of each edit, so they need no stored reply.
    expect(headers.has('Idempotent-Replayed'), request.path).toBe(!request.path.endsWith('/draft'));
  }
  expect(await readBack(cole)).toEqual(DELIVERED);
});

test('a draft that was typed as a count of seconds posts those seconds', async ({ server, openApp }) => {
  const stored = JSON.parse(JSON.stringify(RELEASED_PHONE).replace('"6:21"', '"507"'));
  const page = await openOffline(openApp, server, stored);
  await button(page, 'Leave the timer running').click();
  await button(page, 'Resume logging').click();
  await expect(field(page, 'Time for Eva Sol')).toHaveValue('8:27');
  await page.getByRole('button', { name: /^Post \d/ }).click();
  await page.restoreNetwork();
  const roster = async () => (await readBack(createClient(server.url, token))).roster;
  await expect.poll(roster).toContainEqual(['Eva Sol', 'checked_in', 507]);
});
