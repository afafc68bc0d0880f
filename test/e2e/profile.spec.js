import { readFile } from 'node:fs/promises';
import { plainImage } from '../support/photos.js';
import { button, checkScreen, expect, field, row, tab, test, text } from './support/index.js';

test('a coach fills in their profile, finds it in Box info, and exports their settings', async ({
  server,
  openApp,
}) => {
  const { coach } = await server.createGym({ address: '14 Foundry Lane', phone: '+353 20 910 0142' });
  const page = await openApp(coach);
  await button(page, 'Profile and settings').click();

  await button(page, 'Change photo').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose from gallery').click()]);
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await plainImage().png().toBuffer() });
  await expect(button(page, 'Change photo').locator('img')).toHaveJSProperty('naturalWidth', 384);

  await row(page, 'Name').click();
  await field(page, 'Name').fill('Maximiliana Featherstonehaugh-Villalobos');
  await button(page, 'Save').click();
  await row(page, 'Change password').click();
  await field(page, 'Current password').fill(coach.password);
  await field(page, 'New password').fill('oars and ergs');
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await row(page, 'Coach card').click();
  await field(page, 'Specialty').fill('Rowing');
  await field(page, 'Bio').fill('Ten years on the water.');
  await checkScreen(page, 'coach-card');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'profile');

  await row(page, 'Box info').click();
  await expect(text(page, 'Ten years on the water.')).toBeVisible();
  await checkScreen(page, 'box-info');
  await button(page, 'Back').click();

  await row(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Show me on leaderboards' }).click();
  await tab(page, 'Pounds').click();
  const chosen = { user: { weightUnit: 'lb' }, boxes: [{ leaderboardOptIn: true, monthlyOptIn: false }] };
  await expect.poll(() => coach.get('/me')).toMatchObject(chosen);
  await checkScreen(page, 'settings');
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Export my data').click()]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject(chosen);

  await button(page, 'Leave Forge Fitness').click();
  await button(page, 'Leave this box').click();
  await expect(field(page, 'Join code')).toBeVisible();
});

test('the last admin hands one box over and closes another while deleting their account', async ({
  server,
  openApp,
}) => {
  const { admin, coach } = await server.createGym();
  const annex = await server.createBox(admin, { name: 'The Annex' });
  const annexMember = await openApp(await server.addMember(annex));
  const page = await openApp(admin);
  await button(page, 'Profile and settings').click();
  await row(page, 'Settings').click();
  await button(page, 'Delete account').click();

  await tab(page.getByRole('group', { name: 'The Annex' }), 'Close it').click();
  await field(page, 'Name of the box').fill('the annex');
  await field(page, 'Your password').fill('a wrong guess');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Choose who takes over')).toBeVisible();
  await checkScreen(page, 'delete-account');
  const chooseCole = async () => {
    await page.getByRole('button', { name: /^New admin/ }).click();
    await row(page, 'Cole Rivera').click();
  };
  await chooseCole();
  for (const way of ['Close it', 'Hand it over'])
    await tab(page.getByRole('group', { name: 'Forge Fitness' }), way).click();
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Choose who takes over')).toBeVisible();
  await chooseCole();
  await button(page, 'Delete my account').click();
  await expect(text(page, 'That password is not right')).toBeVisible();
  await field(page, 'Your password').fill(admin.password);
  await button(page, 'Delete my account').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.id);
  await expect(field(annexMember, 'Join code')).toBeVisible();
  expect((await coach.get('/me')).boxes).toMatchObject([{ role: 'admin' }]);
});
