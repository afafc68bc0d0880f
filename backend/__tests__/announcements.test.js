import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { takeDown, tellBox, tellClass } from '../../test/support/announcements.js';
import { book, createClass, gymWith } from '../../test/support/classes.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const heardBy = (person) => inboxOf(person, 'announcement');

test("a class's message reaches only its people, and no mail goes unless asked for", async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  const session = await createClass(gym);
  await book(ann, session);
  await bo.post(`/bookings/${(await book(bo, session)).id}/cancel`);
  await tellClass(gym.coach, session, 'Bring a rope');
  assert.deepEqual(await heardBy(ann), [`${gym.coach.name} about WOD on Mon 1 Mar at 18:00: Bring a rope`]);
  assert.deepEqual([await heardBy(bo), await heardBy(gym.coach), await mailOf(server, ann)], [[], [], []]);
});

test('its mail keeps the text as text, and its unsubscribe link stops the next one', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await tellBox(gym, '<a href="x">Sale</a> & more\nSee you', { email: true });
  const [mail] = await mailOf(server, ann);
  assert.match(mail.html, /&lt;a href=&quot;x&quot;&gt;Sale&lt;\/a&gt; &amp; more<\/p>\n<p[^>]*>See you/);

  await server.stranger.post(mail.text.match(/\/unsubscribe\/\S+/)[0]);
  assert.deepEqual(await gym.admin.get(`/boxes/${gym.box.id}/announcement-reach`), { people: 2, muted: 1 });
  await tellBox(gym, 'Another', { email: true });
  assert.deepEqual([(await heardBy(ann)).length, (await mailOf(server, ann)).length], [1, 1]);
  assert.equal((await mailOf(server, gym.member)).length, 2);
});

test('taking one down empties the inboxes and stops the mail that has not left', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const socket = await server.connect(ann);
  await takeDown(gym.admin, await tellBox(gym, 'Oops', { email: true }));
  await socket.next('changed', ({ subject }) => subject === 'inbox');
  assert.deepEqual([await heardBy(ann), await mailOf(server, ann)], [[], []]);
});

test('someone who has lapsed is not written to', async () => {
  const gym = await server.createGym();
  await server.db.run`UPDATE box_members SET joined_at = '2026-01-01' WHERE box_id = ${gym.box.id}`;
  await tellBox(gym, 'New rowers');
  assert.deepEqual([(await heardBy(gym.member)).length, (await heardBy(gym.coach)).length], [0, 1]);
});

test('a large box is told in steps, which end when the message is taken down', async () => {
  const gym = await server.createGym();
  await server.db.run`
    WITH crowd AS (
      INSERT INTO users (name, email, name_key, email_key, password_hash, created_at)
      SELECT 'Athlete', 'crowd' || number || '@example.com', '', '', '', now()
      FROM generate_series(1, 598) number RETURNING id)
    INSERT INTO box_members (box_id, user_id, role, joined_at)
    SELECT ${gym.box.id}, id, 'member', ${server.clock.now()} FROM crowd`;
  await tellBox(gym, 'New rowers');
  await takeDown(gym.admin, await tellBox(gym, 'Oops'));
  await server.runDueJobs();
  assert.deepEqual(
    await server.db
      .all`SELECT data ->> 'text' AS text, count(*) FROM notifications WHERE box_id = ${gym.box.id} GROUP BY 1`,
    [{ text: 'New rowers', count: 600 }],
  );
});
