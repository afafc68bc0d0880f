import { createClass } from '../support/classes.js';
import { button, expect, row, tab, test, text } from './support/index.js';

const SMALL = { viewport: { width: 320, height: 568 } };

const widthOf = async (control) => Math.round((await control.boundingBox()).width);

test('on a small phone, days stay wide enough and a mistake scrolls into view', async ({ server, openApp }) => {
  const { admin } = await server.createGym();
  const page = await openApp(admin, SMALL);
  const tuesday = page.getByRole('radio', { name: 'Tuesday 2 March' });
  expect(await widthOf(tuesday)).toBeGreaterThanOrEqual(44);
  await tab(page, 'Calendar').click();
  await expect(button(page, 'Next month')).toBeVisible();
  expect(await widthOf(tuesday)).toBeGreaterThanOrEqual(44);

  await button(page, 'Switch to coach mode').click();
  await expect(tab(page, 'Classes')).toBeVisible();
  await button(page, 'Add classes').click();
  expect(await widthOf(page.getByRole('checkbox', { name: 'Tuesday' }))).toBeGreaterThanOrEqual(44);
  await button(page, 'Create classes').click();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a long coach name leaves both filters whole', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const name = 'Maximiliane-Charlotte Featherstonehaugh';
  const coach = await server.addMember(gym.box, { name, role: 'coach' });
  await createClass(gym, { coachId: coach.id });
  const page = await openApp(gym.member, SMALL);
  await page.getByLabel('Filter by coach').selectOption(name);
  for (const words of ['Maximiliane-Charlotte', 'All classes']) {
    const isCut = await text(page, words).evaluate((chip) => chip.scrollWidth > chip.clientWidth);
    expect(isCut, words).toBe(false);
  }
});

test('a long list is where it was left after Back', async ({ server, openApp }) => {
  const { box, coach } = await server.createGym();
  for (let number = 10; number < 20; number += 1) await server.addMember(box, { name: `Zed ${number}` });
  const page = await openApp(coach, { ...SMALL, mode: 'coach' });
  await tab(page, 'Athletes').click();
  await row(page, 'Zed 12').click();
  await button(page, 'Back').click();
  await expect(row(page, 'Zed 12')).toBeInViewport();
});

test('a screen that is out of view takes no focus', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).member, SMALL);
  const nextWeek = await button(page, 'Next week').elementHandle();
  const takesFocus = () =>
    nextWeek.evaluate((control) => {
      control.focus();
      return control.matches(':focus');
    });
  await tab(page, 'Calendar').click();
  await expect.poll(takesFocus).toBe(false);
  await tab(page, 'Schedule').click();
  await expect.poll(takesFocus).toBe(true);
});
