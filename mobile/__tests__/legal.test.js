import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createGym, openApp, tap, type } from './support';

const serverUrl = 'https://gym.example.com';
const opened = () => Linking.openURL.mock.calls.flat();

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test('sign-up says that it accepts the terms, links to the pages, and takes no extra tap', async () => {
  await openApp(await createGym(), { person: null, serverUrl });
  await tap('Create an account');
  await type('Name', 'Ida Berg');
  await type('E-mail', 'ida@example.com');
  await type('Password', 'a long password');
  expect(screen.getByText('By creating an account, you accept the terms of use.')).toBeOnTheScreen();

  for (const name of ['Terms of use', 'Privacy policy']) await tap(name, { role: 'link' });
  expect(opened()).toEqual([`${serverUrl}/terms`, `${serverUrl}/privacy`]);

  await tap('Create account');
  expect(await screen.findByText('Welcome, Ida')).toBeOnTheScreen();
});

test("Settings opens each of the server's pages", async () => {
  await openApp(await createGym(), { open: ['Settings'], serverUrl });
  for (const name of [/Privacy policy/, /Terms of use/, /How deletion works/]) await tap(name, { role: 'link' });
  expect(opened()).toEqual(['privacy', 'terms', 'delete-account'].map((page) => `${serverUrl}/${page}`));
});
