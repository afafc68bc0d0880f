import { Refusal } from '@kettlehour/rules/refusal';
import { screen, waitFor } from '@testing-library/react-native';
import { createGym, openApp, tap, type } from './support';

const WRONG = 'That code is wrong';

const openEmail = async () => {
  const gym = await createGym();
  const requestChange = jest.fn(({ body }) => ({ email: body.email }));
  const confirm = ({ body: { email, code } }) => {
    if (code !== '123456') throw new Refusal(403, 'wrong_code', WRONG, { code: WRONG });
    Object.assign(gym.world.userWith(gym.member.token), { email, emailProved: true });
    return { id: gym.member.id, name: gym.member.name, email, emailProved: true };
  };
  const answers = {
    'POST /me/email/request-code': { email: gym.member.email },
    'POST /me/email/request-change': requestChange,
    'POST /me/email/confirm': confirm,
  };
  await openApp(gym, { open: ['Profile'], answers });
  await tap(/^E-mail/);
  return { ...gym, requestChange };
};

test('an address is confirmed by its code, after a wrong one', async () => {
  await openEmail();
  await tap('Send code');
  await type('Six-digit code', '654321');
  expect(await screen.findByText(WRONG)).toBeOnTheScreen();
  await type('Six-digit code', '123 456');
  expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Not confirmed')).toBeNull());
});

test('a change refuses the same address, and a second typo is mended without the password again', async () => {
  const { member, requestChange } = await openEmail();
  await tap('Change address');
  await type('New e-mail', ` ${member.email.toUpperCase()}`);
  await type('Your password', 'chalk and barbells');
  await tap('Send code');
  expect(screen.getByText('That is your address already')).toBeOnTheScreen();

  await type('New e-mail', 'mai@example.com');
  await tap('Send code');
  await tap('Change address');
  await type('New e-mail', 'mia@example.com');
  await tap('Send code');
  expect(requestChange.mock.calls.map(([{ body }]) => body.email)).toEqual(['mai@example.com', 'mia@example.com']);
  await type('Six-digit code', '123456');
  expect(await screen.findByText(/^E-mail changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'mia@example.com' })).toBeOnTheScreen();
});
