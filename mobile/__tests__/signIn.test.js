import { ruleRefusal } from '@kettlehour/rules/refusal';
import { screen } from '@testing-library/react-native';
import { createGym, openApp, pass, PASSWORD, tap, type } from './support';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

test('sign-in marks a wrong field, and takes an address as people type it', async () => {
  await openApp(gym, { person: null });
  await type('E-mail', 'mia at example');
  await type('Password', PASSWORD);
  await tap('Sign in');
  expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
  await type('E-mail', ` ${gym.member.email.toUpperCase()} `);
  await tap('Sign in');
  expect(await screen.findByText('Forge Fitness')).toBeOnTheScreen();
});

test("the server's refusal sits at its field, and what was typed stays", async () => {
  await openApp(gym, { person: null });
  await tap('Create an account');
  await type('Name', 'Mia Again');
  await type('E-mail', gym.member.email);
  await type('Password', PASSWORD);
  await tap('Create account');
  expect(screen.getByRole('alert')).toHaveTextContent(/already/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Again');
});

test('a first code also asks for a new password, and can be sent again after a minute', async () => {
  const redeem = ({ body }) => {
    if (!body.password) throw ruleRefusal('password_required', 'Choose a new password');
    return { ...gym.member, user: gym.member };
  };
  await openApp(gym, { person: null, answers: { 'POST /auth/request-code': {}, 'POST /auth/redeem-code': redeem } });
  await type('E-mail', gym.member.email);
  await tap('E-mail me a code');
  await tap('Send code');
  expect(screen.getByText('New code in 60 s')).toBeOnTheScreen();
  await pass(60_000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();

  await type('Six-digit code', '123 456');
  await type('New password', 'a brand new password');
  await tap('Sign in');
  expect(await screen.findByText('Forge Fitness')).toBeOnTheScreen();
});

test('a crash is reported, and the app offers to reopen', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Gradient = jest.fn(() => {
    throw new Error('No gradient');
  });
  const { crashReports } = await openApp(gym, { person: null, views: { Gradient } });
  expect(crashReports.record).toHaveBeenCalledWith(new Error('No gradient'));
  Gradient.mockReturnValue(null);
  await tap('Reopen the app');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  logged.mockRestore();
});
