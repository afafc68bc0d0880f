import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';
import { addPeople } from '../services/addedPeople.js';

const server = await startTestServer();
after(server.stop);

test('thousands are added at once, and a family shares its address', async () => {
  const { box, admin } = await server.createGym();
  const family = { email: 'home@example.com', phone: '555 0100', memberSince: '2019-05-01', veteran: true };
  const people = Array.from({ length: 5000 }, (_, index) => ({ name: `Person ${index}`, ...family }));
  const ids = await server.write((tx) => addPeople(tx, box.id, people), [box.id]);
  const added = (await admin.get(`/boxes/${box.id}/members`)).items.filter(({ hasAccount }) => !hasAccount);
  assert.equal(added.length, 5000);
  const { name, email, phone, memberSince, veteran } = added.find(({ id }) => id === ids[7]);
  assert.deepEqual({ name, email, phone, memberSince, veteran }, people[7]);
});
