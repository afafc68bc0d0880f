import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createWorkout } from '../../test/support/classes.js';
import { MONTHLY } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const namesOf = (list) => list.map(({ name, title }) => name ?? title);
const search = async (person, path, text) =>
  namesOf((await person.get(`${path}?${new URLSearchParams({ search: text })}`)).items);

test('lapsed members are found by the words of their name, in any order and script', async () => {
  const { box, admin } = await server.createGym();
  const cases = [
    ['Benjamin Ito', 'Ben Ito', 'Ito, Ben', 'Ben I'],
    ['Ana María Ruiz', 'Ana Ruiz', 'ruiz maria ana rui uiz'],
    ['Siobhán O’Brien', "o'brien", 'O`Brien', 'OʼBrien'],
    ['Οδυσσέας', 'ΟΔΥΣ', 'odys'],
    ['王伟', '王', 'wei wang'],
    ['Ben Ruhl'],
  ];
  for (const [name] of cases) await server.addMember(box, { name, joinedAt: '2025-01-06T09:00:00Z' });
  for (const [name, ...texts] of cases) {
    for (const text of texts)
      assert.deepEqual(await search(admin, `/boxes/${box.id}/lapsed-members`, text), [name], text);
  }
});

test('workouts are found by their movements, in any order and in the plural', async () => {
  const gym = await server.createGym();
  await createWorkout(gym, { title: 'Shoulders', description: '10 push press\n2,000 m row' });
  await createWorkout(gym, { title: 'Legs', description: '10 lunges\n500 m row' });
  for (const text of ['presses', 'row, push presses', '2000 m', 'rows shoulder']) {
    assert.deepEqual(await search(gym.coach, `/boxes/${gym.box.id}/workouts`, text), ['Shoulders'], text);
  }
});

test('people, instructors, plans and boxes are listed as in a dictionary', async () => {
  const names = ['Álvaro', 'Ann Young', 'Anna Berg', 'ben', 'Zoe'];
  const admin = await server.signUp('Zoe');
  const box = await server.createBox(admin, { name: 'Zoe' });
  await admin.post(`/boxes/${box.id}/plans`, { ...MONTHLY, name: 'Zoe' });
  for (const name of names.slice(0, -1).reverse()) {
    await server.addMember(box, { name, role: 'coach' });
    await server.createBox(admin, { name });
    await admin.post(`/boxes/${box.id}/plans`, { ...MONTHLY, name });
  }
  for (const path of [`/boxes/${box.id}/members`, `/boxes/${box.id}/plans`, '/me/hand-overs']) {
    assert.deepEqual(namesOf((await admin.get(path)).items), names, path);
  }
  assert.deepEqual(namesOf((await admin.get(`/boxes/${box.id}/info`)).instructors), names);
});

test('an address is one account, however it is spelt', async () => {
  const password = 'chalk and barbells';
  const signUp = (email) => server.stranger.post('/auth/sign-up', { name: 'Ana', email, password });
  const { user } = await signUp('ana@müller.example');
  for (const email of ['ana@xn--mller-kva.example', '\u202aAna@MU\u0308LLER.example\u202c']) {
    await assert.rejects(signUp(email), { code: 'email_taken' });
    assert.deepEqual((await server.stranger.post('/auth/sign-in', { email, password })).user, user);
  }
  assert.equal(user.email, 'ana@müller.example');
});
