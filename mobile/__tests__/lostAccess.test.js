import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { eraseLostAccess } from '../src/services/lostAccess';
import { createQueryClient } from '../src/services/queryCache';
import { restoreAccount, setAccount } from '../src/stores/account';
import { keepDraftEdits, useDraftEdits } from '../src/stores/coaching';
import { useOutbox } from '../src/stores/outbox';
import { readKeys } from '../src/utils/storageKeys';
import { createGym, openApp, pass, tap, type } from './support';

test.each(['member', null])("a coach's phone keeps no note or roster once their role is %s", async (role) => {
  const gym = await createGym();
  const { world, admin, member } = gym;
  await member.api.bookings.book((await gym.addClass('05:15')).id);
  const earlier = { id: world.newId(), text: 'Old knee injury', at: '2027-02-01T09:00:00.000Z', coach: null };
  const answers = {
    'GET /boxes/:id/members': { items: [] },
    'GET /boxes/:id/athletes/:userId/notes': { items: [earlier] },
    'PUT /boxes/:id/notes/:noteId': {},
  };
  await openApp(gym, { person: admin, mode: 'coach', answers });
  await tap('Open roster');
  await tap('Add a note on Mia Tanaka');
  await type('New note', 'Sore wrist');
  await tap('Save note');
  const secretsKept = async () => {
    await pass(2000);
    const stored = Object.values(await readKeys(AsyncStorage, await AsyncStorage.getAllKeys())).join();
    return ['Old knee injury', 'Sore wrist', 'firstClass'].filter((words) => stored.includes(words));
  };
  expect(await secretsKept()).toHaveLength(3);

  world.members = world.members.flatMap((row) => (row.userId !== admin.id ? row : role ? { ...row, role } : []));
  await act(async () => world.changed({ user: admin.id }, SUBJECTS.me));
  expect(await screen.findByText(/^You .*no longer/)).toBeOnTheScreen();
  expect(await secretsKept()).toEqual([]);
});

describe('staff of two boxes', () => {
  const HARBOUR = { id: 'harbour', role: 'coach' };
  const readsOf = (boxId) => [
    queryKeys.feed(boxId),
    queryKeys.leaderboard(`${boxId} class`),
    queryKeys.roster(`${boxId} class`),
    queryKeys.people(boxId),
    queryKeys.memberships(boxId, 'mia'),
  ];
  let queryClient;
  const keptOf = (boxId) => readsOf(boxId).flatMap((key) => (queryClient.getQueryData(key) ? key[0] : []));

  beforeEach(async () => {
    await restoreAccount(AsyncStorage);
    setAccount({ user: { id: 'ada' } });
    queryClient = createQueryClient();
    queryClient.setQueryData(queryKeys.me(), { boxes: [{ id: 'forge', role: 'admin' }, HARBOUR] });
    const entries = ['forge', 'harbour'].flatMap((boxId) => {
      const sessionId = `${boxId} class`;
      for (const key of [queryKeys.class(sessionId), ...readsOf(boxId)]) queryClient.setQueryData(key, { boxId });
      keepDraftEdits({ id: sessionId, boxId }, []);
      return ['rosterStatus', 'result'].map((kind) => ({
        id: `${boxId} ${kind}`,
        kind,
        state: 'waiting',
        data: { sessionId },
      }));
    });
    useOutbox.setState({ entries });
  });

  test.each([
    ['coach', ['feed', 'leaderboard'], 0],
    ['member', ['feed', 'leaderboard'], 2],
    [null, [], 2],
  ])('whose role in one becomes %s keep all of the other', (role, kept, unsent) => {
    expect(eraseLostAccess(queryClient, role ? [{ id: 'forge', role }, HARBOUR] : [HARBOUR])).toMatchObject({ unsent });
    expect(keptOf('forge')).toEqual(kept);
    expect(keptOf('harbour')).toHaveLength(5);
    expect(useDraftEdits.getState().edits).toHaveProperty(['harbour class']);
    const waiting = useOutbox.getState().entries.map(({ id }) => id);
    expect(waiting).toEqual(expect.arrayContaining(['forge result', 'harbour rosterStatus']));
    expect(waiting.includes('forge rosterStatus')).toBe(role === 'coach');
  });
});
