import { screen, waitFor } from '@testing-library/react-native';
import { pickedFile } from '../../test/standins/files';
import { MONTHLY } from '../../test/support/memberships';
import { createGym, openApp, tap, type } from './support';

const FILE =
  'Name,Plan,End\nZoë Brandt,Gold,2027-03-20\nRavi Nair,Punch card,2027-05-01\nSam Lee,Punch card,2027-05-01';

const openWith = async (text) => {
  const gym = await createGym();
  const plan = await gym.admin.api.memberships.createPlan(gym.box.id, { ...MONTHLY, name: 'Unlimited' });
  const answers = { 'GET /boxes/:id/plans/all': { items: [plan] }, 'GET /boxes/:id/members': { items: [] } };
  const app = await openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['AdminImportMembers'] });
  app.files.pick.mockResolvedValue(pickedFile(text));
  await tap('Choose a file');
  const imported = () => gym.world.memberships.filter(({ importKey }) => importKey);
  return { ...gym, ...app, imported };
};

test('plan names are mapped or created, balances are filled in, and only then is anything stored', async () => {
  const { imported } = await openWith(FILE);
  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
  for (const name of [/^Gold/, /^Unlimited/, /^Punch card/, 'Create this plan']) await tap(name);
  await type('Price', '120');
  await type('Classes', '10');
  await tap('Use this plan');

  await tap(/2 passes have no balance/);
  await type('The same for everyone', '5');
  await type(/^Sam Lee/, '0');
  await tap('Done');
  expect(screen.getByText('2 balances filled in')).toBeVisible();
  expect(imported()).toEqual([]);

  await tap('Import 3 people');
  expect(await screen.findByText('3 people imported')).toBeVisible();
  expect(imported().map(({ name, classesLeft }) => [name, classesLeft])).toEqual([
    ['Unlimited', null],
    ['Punch card', 5],
    ['Punch card', 0],
  ]);
});

test('an import that another admin made first is checked again, and a cut network claims nothing', async () => {
  const text = 'Name,Plan,End\nZoë Brandt,unlimited,2027-03-20';
  const { admin, box, imported, cutNetwork, restoreNetwork } = await openWith(text);
  await cutNetwork();
  await tap('Import 1 person');
  expect(screen.getByText('The import is not confirmed')).toBeVisible();
  await restoreNetwork();

  await admin.api.memberships.importMembers(box.id, { file: pickedFile(text) });
  await tap('Import 1 person');
  await tap('Check again');
  expect(screen.getByLabelText('Already here: 1')).toBeVisible();
  expect(imported()).toHaveLength(1);
});

test('the preview counts former members', async () => {
  await openWith('Name,Status\nZoë Brandt,Active\nRavi Nair,Cancelled');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import 2 people' })).toBeEnabled());
  expect(screen.getByText('1 is a former member')).toBeVisible();
});
