import { codeIn, signIn } from '../support/accounts.js';
import { button, checkScreen, expect, field, row, test, text } from './support/index.js';

const heading = (page) => page.getByRole('heading', { level: 1 });

const follow = async (app, name) => {
  const opened = app.context().waitForEvent('page');
  await app.getByRole('link', { name }).click();
  return opened;
};

const checkPage = async (page, name) => {
  await checkScreen(page, name);
  await page.setViewportSize({ width: 320, height: 844 });
  expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(320);
};

const askForCode = async (page, email) => {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
};

const enterCode = async (page, server, email, sentCount = 1) => {
  const newestFirst = () => server.mail.filter(({ to }) => to === email);
  await expect.poll(newestFirst).toHaveLength(sentCount);
  await field(page, 'Six-digit code').fill(codeIn(newestFirst()[0]));
  await button(page, 'Delete my account').click();
};

test('sign-up opens the terms and the privacy policy, and keeps what was typed', async ({ openApp }) => {
  const app = await openApp();
  await button(app, 'Create an account').click();
  await field(app, 'Name').fill('Ida Berg');
  await expect(text(app, 'By creating an account, you accept the terms of use.')).toBeVisible();
  await checkScreen(app, 'sign-up-terms');

  for (const [name, title] of Object.entries({ terms: 'Terms of use', privacy: 'Privacy policy' })) {
    const page = await follow(app, title);
    await expect(heading(page)).toHaveText(title);
    await expect(page.getByRole('link', { name: 'hello@' }).first()).toHaveAttribute(
      'href',
      'mailto:hello@example.com',
    );
    await checkPage(page, name);
    await page.close();
  }
  await expect(field(app, 'Name')).toHaveValue('Ida Berg');
});

test('the last admin deletes their account on the web, which clears their phone', async ({ server, openApp }) => {
  const { box, admin, coach } = await server.createGym();
  await server.createBox(admin, { name: 'The Garage' });
  const app = await openApp({ ...admin, ...(await signIn(server, admin)) }, { boxId: box.id });
  await button(app, 'Profile and settings').click();
  await row(app, 'Settings').click();
  await row(app, 'Delete account').scrollIntoViewIfNeeded();
  await checkScreen(app, 'settings-legal');

  const keptKeys = () => app.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), admin.id);
  expect((await keptKeys()).join()).toContain(`store/${admin.id}/`);

  const page = await follow(app, 'How deletion works');
  await askForCode(page, 'ada.example.com');
  await expect(page.getByRole('alert')).toHaveText('Enter an e-mail address like name@example.com');
  await checkPage(page, 'delete-address');
  await askForCode(page, admin.email.toUpperCase());
  await expect(heading(page)).toHaveText('Enter your code');
  await checkPage(page, 'delete-code');
  await enterCode(page, server, admin.email);

  await page.getByLabel('Who takes over').selectOption(coach.id);
  await field(page, 'Name of the box').fill('Garage');
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Type "The Garage" to close it');
  await checkPage(page, 'delete-boxes');
  await field(page, 'Name of the box').fill('the garage');
  await button(page, 'Delete my account').click();
  await expect(heading(page)).toHaveText('Your account is deleted');
  await checkPage(page, 'deleted');

  await expect(text(app, 'This account has been deleted')).toBeVisible();
  await expect.poll(keptKeys).toEqual([]);
  expect((await coach.get('/me')).boxes[0].role).toBe('admin');
});

test.describe('with no script', () => {
  test.use({ javaScriptEnabled: false });

  test('a member deletes their account, through reloads and a new code', async ({ server, page }) => {
    const { member } = await server.createGym();
    await page.goto(`${server.url}/delete-account`);
    await askForCode(page, member.email);
    await expect.poll(() => server.mail[0]?.to).toBe(member.email);
    await page.reload();
    await button(page, 'Send a new code').click();
    await expect(page.getByRole('status')).toContainText('Only the newest one works');
    await page.reload();
    await enterCode(page, server, member.email, 2);
    await expect(heading(page)).toHaveText('Your account is deleted');
    await page.reload();
    await expect(heading(page)).toHaveText('Your account is deleted');
    await expect(member.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});
