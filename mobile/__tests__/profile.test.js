import { badInput } from '@kettlehour/rules/refusal';
import { screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { useAppearance } from '../src/stores/appearance';
import { createGym, openApp, tap, type } from './support';
import { createRecorders } from './support/recorders';

const CONTACT = {
  address: '14 Foundry Lane & Yard',
  phone: '+44 (0)20 7946-0142',
  email: 'hello@example.com',
  website: 'example.com',
};

const openBoxInfo = async (fields, services) => {
  const gym = await createGym(fields);
  const instructors = [{ ...gym.admin, specialty: 'Rowing', bio: 'Ten years on the water.' }];
  await openApp(gym, { open: ['BoxInfo'], answers: { 'GET /boxes/:id/info': { instructors } }, ...services });
};

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test('each contact row opens its system link in one tap, under the map', async () => {
  const BoxMap = (props) => <View testID="map" {...props} />;
  await openBoxInfo({ ...CONTACT, lat: 0, lng: -6.28 }, { views: { ...createRecorders().views, BoxMap } });
  for (const name of [/^Directions/, /^Call/, /^E-mail/, /^Website/]) await tap(name, { role: 'link' });

  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'https://maps.apple.com/?daddr=0,-6.28',
    'tel:+442079460142',
    'mailto:hello@example.com',
    'https://example.com',
  ]);
  expect(screen.getByTestId('map')).toHaveProp('lng', -6.28);
  expect(screen.getByText('Ten years on the water.')).toBeOnTheScreen();
});

test('with no location, directions go by the address, and a link that cannot open says so', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  await openBoxInfo({ address: CONTACT.address });
  await tap(/^Directions/, { role: 'link' });
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=14%20Foundry%20Lane%20%26%20Yard');
  expect(screen.getByText('No app on this phone can open that')).toBeOnTheScreen();
  expect(screen.queryByText('Call')).toBeNull();
});

test('denied photo access leads to the system settings, and a refused file says why', async () => {
  const refuse = () => Promise.reject(badInput({ photo: 'That file is not a photo' }));
  const { photos } = await openApp(await createGym(), { open: ['Profile'], answers: { 'PUT /me/photo': refuse } });
  photos.pick.mockResolvedValueOnce({ outcome: 'denied' }).mockResolvedValueOnce({ outcome: 'picked', upload: 'x' });
  await tap('Change photo');
  await tap('Take a photo');
  await tap('Allow');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Choose from gallery');
  expect(screen.getByText('That file is not a photo')).toBeOnTheScreen();
});

test('an opt-in that was not saved goes back, and the theme changes offline too', async () => {
  const app = await openApp(await createGym(), { open: ['Settings'] });
  await tap('Join the monthly ranking', { role: 'switch' });
  await app.cutNetwork();
  await tap('Show me on leaderboards', { role: 'switch' });
  expect(screen.getByRole('switch', { name: 'Join the monthly ranking' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Show me on leaderboards' })).not.toBeChecked();
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  await tap('Dark', { role: 'tab' });
  expect(useAppearance.getState().theme).toBe('dark');
});

test('someone with no box reaches Settings and signs out', async () => {
  const gym = await createGym();
  await openApp(gym, { person: await gym.signUp('Sam Okafor') });
  await tap('Profile and settings');
  expect(screen.queryByText('Memberships')).toBeNull();
  await tap(/^Settings/);
  expect(screen.getByText('Delete account')).toBeOnTheScreen();
  await tap('Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an admin who is alone leaves by typing the name of the box', async () => {
  const gym = await createGym();
  const close = jest.fn(() => void gym.world.members.splice(0));
  const answers = {
    'GET /me/hand-overs': { items: [{ ...gym.box, hasOthers: false }] },
    'POST /boxes/:id/close': close,
  };
  await openApp(gym, { person: gym.admin, open: ['LeaveBox'], answers });
  await type('Name of the box', 'Forge');
  await tap('Close this box for good');
  expect(screen.getByText('Type "Forge Fitness" to close it')).toBeOnTheScreen();
  expect(close).not.toHaveBeenCalled();

  await type('Name of the box', 'forge fitness');
  await tap('Close this box for good');
  expect(screen.getByText('Forge Fitness is closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
});
