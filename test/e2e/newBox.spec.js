import { randomUUID } from 'node:crypto';
import { button, checkScreen, classCard, expect, field, row, test as sharedTest, text } from './support/index.js';
import { choose, pick } from './support/pickers.js';

// A worker fixture of its own gives this file its own worker, and so a database that no other flow has used.
const test = sharedTest.extend({
  emptyDatabase: [
    async ({ preview }, use) => {
      expect(await preview.db.all`SELECT id FROM users UNION ALL SELECT id FROM boxes`).toEqual([]);
      await use();
    },
    { scope: 'worker', auto: true },
  ],
});

const signUp = async (page, name) => {
  await button(page, 'Create an account').click();
  await field(page, 'Name').fill(name);
  await field(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill('chalk and barbells');
  await button(page, 'Create account').click();
};

test('from nothing, an owner opens a box with a 35-class week and its first member books', async ({ openApp }) => {
  const owner = await openApp(null, {
    timezoneId: 'Europe/Lisbon',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await signUp(owner, 'Rita Sousa');
  await choose(owner, 'Create a box');
  await field(owner, 'Box name').fill('Tejo Strength');
  await button(owner, 'Create box').click();
  await button(owner, 'Add classes').click();
  await expect(text(owner, '0 of 3 done')).toBeVisible();
  await checkScreen(owner, 'admin-new-box');

  await row(owner, 'Add a plan').click();
  await choose(owner, 'Unlimited Monthly');
  await field(owner, 'Price').fill('139');
  await button(owner, 'Create plan').click();

  await row(owner, 'Schedule your week').click();
  await button(owner, 'Create classes').click();
  await expect(text(owner, 'Add at least one time')).toBeVisible();
  for (const name of ['06:00', '07:00', '09:00', '12:00', '17:00', '18:00']) {
    await owner.getByRole('checkbox', { name }).click();
  }
  await pick(owner, 'Other time', '19:15');
  await checkScreen(owner, 'admin-new-classes');
  await button(owner, 'Create 35 classes a week').click();
  await expect(text(owner, '2 of 3 done')).toBeVisible();
  await expect(row(owner, 'Classes')).toContainText('35 in the next 7 days');

  await row(owner, 'Invite your members').click();
  await expect(text(owner, 'Invitation shared')).toBeVisible();
  const [, code] = /code (.+)\.$/.exec(await owner.evaluate('navigator.clipboard.readText()'));

  const member = await openApp(null, { timezoneId: 'Europe/Lisbon' });
  await signUp(member, 'Tomé Dias');
  await field(member, 'Join code').fill(code);
  await button(member, 'Join box').click();
  await row(member, 'Choose a plan to start booking').click();
  await expect(row(member, 'Unlimited Monthly')).toContainText('€139');
  await row(member, 'Unlimited Monthly').click();
  await button(member, 'Request this plan').click();

  await expect(row(owner, '1 request to approve')).toBeVisible();
  await expect(text(owner, 'Open your box')).toBeHidden();
  await checkScreen(owner, 'admin-home');
  await row(owner, '1 request to approve').click();
  await button(owner, 'Activate').click();

  await expect(text(member, 'Active')).toBeVisible();
  await button(member, 'Back').click();
  await classCard(member, '19:15 WOD').getByRole('button', { name: /^Book/ }).click();
  await expect(classCard(member, '19:15 WOD')).toContainText('Booked');
  await button(owner, 'Back').click();
  await row(owner, 'Classes').click();
  await expect(classCard(owner, '19:15 WOD')).toContainText('15 spots left');
});
