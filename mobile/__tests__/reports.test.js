import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MONDAY } from '../../test/support/classes';
import { readSlipping, trainTwelveWeeks, YEARLY } from '../../test/support/reports';
import { createGym, openApp, tap } from './support';

const openReports = async (answers) => {
  const gym = await createGym();
  const ana = await gym.addMember('Ana', YEARLY);
  const desk = { box: gym.box, admin: { ...gym.admin, ...gym.world.clientFor(gym.admin.token) } };
  const clock = { set: (instant) => jest.setSystemTime(new Date(instant)) };
  await trainTwelveWeeks(desk, clock, MONDAY, (week) => (week < 9 ? [ana] : []));
  const app = await openApp(gym, { person: gym.admin, mode: 'coach', open: ['AdminReports'], answers });
  return { ...app, ana, desk };
};

test('this month stands beside the same days of the last, and an earlier one beside a whole one', async () => {
  await openReports();
  expect(await screen.findByLabelText('Visits: 0 in 1–24 May, 7 in 1–24 Apr')).toBeVisible();
  expect(screen.getByText('Usually 2 a week, now none')).toBeVisible();

  await tap('Previous month');
  expect(await screen.findByLabelText('Sales in EUR: 0 in Apr, 1,540 in Mar')).toBeVisible();
  expect(screen.getByLabelText('Ada Lindqvist: 9 in Apr, 9 in Mar')).toBeVisible();
  expect(screen.queryByText('Slipping')).toBeNull();
});

test('a slipping member can be mailed, and shows as contacted only once the server knows', async () => {
  const { ana, desk, cutNetwork, restoreNetwork } = await openReports();
  Linking.openURL.mockResolvedValue();
  await tap('E-mail: Ana');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`mailto:${ana.email}`);

  await cutNetwork();
  await tap('Contacted: Ana');
  expect(screen.queryByText('Contacted today by Ada')).toBeNull();
  await restoreNetwork();
  await tap('Contacted: Ana');
  expect(await screen.findByText('Contacted today by Ada')).toBeVisible();

  await tap('Undo: Ana');
  expect(await readSlipping(desk)).toMatchObject([{ contacted: null }]);
});

test('an export reaches the share sheet with its byte-order mark, in the chosen style', async () => {
  const { share } = await openReports({ 'GET /boxes/:id/exports/results.csv': ({ query }) => query.separator });
  await tap('Export');
  await tap('82,5', { role: 'tab' });
  await tap(/Results/);
  expect(share).toHaveBeenLastCalledWith({ csv: '\ufeffsemicolon', fileName: 'forgefitness-results-2027-05-24.csv' });
});
