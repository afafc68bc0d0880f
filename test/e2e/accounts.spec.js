import { randomUUID } from 'node:crypto';
import { button, checkScreen, expect, field, test, text } from './support/index.js';

const codeMailedTo = async (server, email) => {
  const find = () => server.mail.find(({ to }) => to.includes(email));
  await expect.poll(find).toBeTruthy();
  return /\b\d{3} ?\d{3}\b/.exec(find().text)[0];
};

const signIn = async (page, email, password) => {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

test('a newcomer signs up, joins by code, creates a second box and reopens signed in', async ({ server, openApp }) => {
  const { box } = await server.createGym();
  const page = await openApp();
  await expect(button(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');

  await button(page, 'Create an account').click();
  await field(page, 'Name').fill('  Zoë   Åberg ');
  await field(page, 'E-mail').fill(` ${randomUUID()}@Example.COM `);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(text(page, 'Use at least 8 characters')).toBeVisible();
  await checkScreen(page, 'sign-up');
  await field(page, 'Password').fill('long enough now');
  await button(page, 'Create account').click();

  await expect(text(page, 'Welcome, Zoë')).toBeVisible();
  await checkScreen(page, 'first-box');
  await field(page, 'Join code').fill(`${box.joinCode.slice(0, 4)} - ${box.joinCode.slice(4)}`.toLowerCase());
  await button(page, 'Join box').click();
  await expect(text(page, 'No classes scheduled')).toBeVisible();

  await button(page, 'Forge Fitness, change box').click();
  await checkScreen(page, 'box-switcher');
  await button(page, 'Join or create a box').click();
  await page.getByRole('radio', { name: 'Create a box' }).click();
  await field(page, 'Box name').fill('Harbour Strength');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search for a city').fill('são paulo');
  await checkScreen(page, 'time-zone');
  await page.getByRole('button', { name: 'Sao Paulo' }).click();
  await button(page, 'Create box').click();
  await expect(text(page, 'Times are in Sao Paulo time')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Harbour Strength, change box')).toBeVisible();
});

test('a pasted code signs in', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const page = await openApp();
  await signIn(page, member.email, 'not my password');
  await expect(page.getByRole('alert')).toBeVisible();

  await button(page, 'E-mail me a code').click();
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill('123');
  await checkScreen(page, 'code');
  await field(page, 'Six-digit code').fill(` ${await codeMailedTo(server, member.email)} `);
  await expect(button(page, 'Forge Fitness, change box')).toBeVisible();
});

test('a password reset signs the other phone out', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const [oldPhone, page] = await Promise.all([openApp(member), openApp()]);
  await expect(text(oldPhone, 'No classes scheduled')).toBeVisible();

  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(await codeMailedTo(server, member.email));
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Set password').click();
  await expect(button(page, 'Forge Fitness, change box')).toBeVisible();

  await signIn(oldPhone, member.email.toUpperCase(), 'a brand new password');
  await expect(button(oldPhone, 'Forge Fitness, change box')).toBeVisible();
});

test('two tabs are two phones', async ({ server, openApp }) => {
  const { member } = await server.createGym();
  const first = await openApp(member);
  await expect(text(first, 'No classes scheduled')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(server.url);
  await expect(button(second, 'Sign in')).toBeVisible();
});
