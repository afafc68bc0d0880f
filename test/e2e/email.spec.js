import { codeIn, unprove, unsubscribeToken } from '../support/accounts.js';
import { button, checkScreen, expect, field, row, test, text } from './support/index.js';

const enterCode = async (page, server, email, sentCount = 1) => {
  const newestFirst = () => server.mail.filter(({ to }) => to === email);
  await expect.poll(newestFirst).toHaveLength(sentCount);
  await field(page, 'Six-digit code').fill(codeIn(newestFirst()[0]));
};

test('a member confirms their address, then moves to another', async ({ server, openApp }) => {
  const [old, next] = ['maximiliana.featherstonehaugh@example.com', 'max@example.com'];
  const member = await server.signUp('Max Featherstonehaugh', old);
  await Promise.all([server.join((await server.createGym()).box, member), unprove(server, member)]);
  const page = await openApp(member);
  await button(page, 'Profile and settings').click();
  await expect(row(page, 'E-mail')).toContainText('Not confirmed');
  await checkScreen(page, 'email-row');
  await row(page, 'E-mail').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await checkScreen(page, 'email-confirm');
  await button(page, 'Send code').click();
  await enterCode(page, server, old);
  await expect(text(page, 'E-mail confirmed')).toBeVisible();
  await expect(row(page, 'E-mail')).not.toContainText('Not confirmed');

  await row(page, 'E-mail').click();
  await field(page, 'New e-mail').fill(next);
  await field(page, 'Your password').fill('a guess');
  await button(page, 'Send code').click();
  await expect(text(page, 'That password is not right')).toBeVisible();
  await checkScreen(page, 'email-change');
  await field(page, 'Your password').fill(member.password);
  await button(page, 'Send code').click();
  await expect(field(page, 'Six-digit code')).toBeFocused();
  await checkScreen(page, 'email-code');
  await page.clock.fastForward(61_000);
  await button(page, 'Send a new code').click();
  await expect(text(page, 'A new code is on its way')).toBeVisible();
  await enterCode(page, server, next, 2);
  await expect(text(page, 'E-mail changed. Sign in with it from now on')).toBeVisible();
  await expect(row(page, 'E-mail')).toContainText(next);
});

test("a mail's link turns its kind off after one press, and the open app follows", async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const app = await openApp(member);
  await button(app, 'Profile and settings').click();
  await row(app, 'Settings').click();
  const toggle = app.getByRole('switch', { name: /^Waitlist/ });

  const page = await app.context().newPage();
  await page.goto(`${server.url}/api/unsubscribe/${await unsubscribeToken(server, member)}/waitlist`);
  await checkScreen(page, 'unsubscribe');
  await expect(toggle).toBeChecked();
  await button(page, 'Turn off').click();
  await expect(page.getByRole('heading')).toHaveText('Waitlist notices are off');
  await checkScreen(page, 'unsubscribed');
  await expect(toggle).not.toBeChecked();
});
