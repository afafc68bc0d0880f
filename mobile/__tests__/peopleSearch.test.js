import { screen } from '@testing-library/react-native';
import { createGym, openApp, type } from './support';

test('people are found by the words of their name, or by one piece of their address', async () => {
  const gym = await createGym();
  const items = [
    { name: 'Ben Ruiz', email: 'ben@bonito.example' },
    { name: 'Benjamin Ito', email: 'b.i@example.com' },
  ].map((person) => ({ ...person, id: gym.world.newId(), role: 'member', joinedAt: '2027-01-04T09:00:00.000Z' }));
  await openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    open: ['AdminPeople'],
    answers: {
      'GET /boxes/:id/overview': () => new Promise(() => {}),
      'GET /boxes/:id/members': { items },
      'GET /boxes/:id/lapsed-members': { items: [], nextCursor: null },
    },
  });
  for (const [search, name] of [
    ['Ben Ito', 'Benjamin Ito'],
    ['Ito, Ben', 'Benjamin Ito'],
    ['ben@bonito.ex', 'Ben Ruiz'],
  ]) {
    await type('Search people', search);
    expect(screen.getByText(/^Ben/)).toHaveTextContent(name);
  }
});
