import { screen } from '@testing-library/react-native';
import { MONTHLY } from '../../test/support/memberships';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, tap } from './support';

const WEEK = { ...MONTHLY, name: 'Week', durationDays: 7 };

const openRenewals = async (...names) => {
  const gym = await createGym();
  for (const name of names) await gym.addMember(name, WEEK);
  const app = await openApp(gym, { person: gym.admin, mode: 'coach', open: ['AdminRenewals'] });
  const renewed = async () => (await gym.admin.api.renewals.paid(gym.box.id)).map(({ member }) => member.name).sort();
  return { ...gym, ...app, renewed };
};

test('a paid row keeps its place, and Undo makes it due again', async () => {
  const { renewed } = await openRenewals('Ana', 'Ben');
  await tap('Paid: Ana, Week');
  expect(screen.getByText('Renewed to 14 Mar 2027')).toBeVisible();
  expect(await renewed()).toEqual(['Ana']);

  await tap('Undo: Ana, Week');
  expect(await screen.findByRole('button', { name: 'Paid: Ana, Week' })).toBeVisible();
  expect(await renewed()).toEqual([]);
});

test('a renewal that another admin made first is not sold twice', async () => {
  const { admin, world, renewed } = await openRenewals('Ana');
  await admin.api.renewals.renew(world.memberships.at(-1).id);
  await tap('Paid: Ana, Week');

  expect(screen.getByText('This Week has already been renewed')).toBeVisible();
  expect(await screen.findByText('No renewals are due')).toBeVisible();
  expect(await renewed()).toEqual(['Ana']);
});

test('several stop where the network does, say how far they came, and leave the rest ticked', async () => {
  const { world, renewed } = await openRenewals('Ana', 'Ben', 'Cy');
  const route = world.routes['POST /memberships/:id/renew'];
  const handle = jest.fn(route.handle).mockImplementationOnce(route.handle).mockRejectedValueOnce(noAnswer('offline'));
  world.routes['POST /memberships/:id/renew'] = { ...route, handle };
  for (const name of ['Select', 'Select all', 'Mark 3 as paid', 'Paid']) await tap(name);

  expect(await screen.findByText(/^1 of 3 renewed\. Ben: /)).toBeVisible();
  await tap('Mark 2 as paid');
  await tap('Paid');
  expect(await screen.findByText('2 memberships renewed')).toBeVisible();
  expect(await renewed()).toEqual(['Ana', 'Ben', 'Cy']);
});
