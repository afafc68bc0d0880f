import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { addressCode } from '../../test/support/accounts.js';
import { tellClass } from '../../test/support/announcements.js';
import {
  addAthlete,
  at,
  book,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  lineUpOf,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { saveDraft, typedTime, writeNote } from '../../test/support/coaching.js';
import { runClass } from '../../test/support/community.js';
import { importLogbook } from '../../test/support/logbookImports.js';
import { grantPlan, requestPlan } from '../../test/support/memberships.js';
import { block, flag } from '../../test/support/moderation.js';
import { anyPhotoForm } from '../../test/support/photos.js';
import { addMovement, logEntry, logReading } from '../../test/support/progress.js';
import { saveTimer } from '../../test/support/savedTimers.js';
import { startTestServer } from '../../test/support/server.js';
import { saveSession, timerSession } from '../../test/support/timerSessions.js';
import { bookWeekly, classOn, day } from '../../test/support/weekly.js';
import { PERSONAL_TABLES } from '../database/queries/personalData.js';
import { identifier } from '../database/sql.js';

// Tables that refer to a user and are not a section of the export, each with its reason.
const LEFT_OUT = {
  photos: 'exported as `photo`',
  logins: 'secrets',
  sign_in_codes: 'secrets',
  calendar_links: 'secrets',
  idempotency_keys: 'short-lived copies of replies',
  invitation_counts: "one day's count for a limit",
  scoring_prs: 'derived from logbook_entries',
  logbook_removals: 'ids of what is no longer there',
  class_series: "the box's timetable",
  draft_entries: "a coach's unposted typing",
  coach_notes: "for the box's staff only",
  flags: "for the box's admins only",
};

// Secrets, and what only serves to sync or to link rows.
const UNEXPORTED = {
  timer_sessions: ['lastSessionId'],
  logbook_entries: ['originId', 'sessionId', 'workoutId', 'outdone', 'version', 'importKey'],
  email_codes: ['userId', 'codeHash', 'tries'],
};

const server = await startTestServer();
after(server.stop);

let gym, box, admin, coach;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  ({ box, admin, coach } = gym);
});

const boxesOf = async (person) => (await person.get('/me')).boxes.map(({ name, role }) => `${name} ${role}`);
const kindsToldTo = async (person) => (await person.get('/notifications')).items.map(({ kind }) => kind);

/** Someone who has used every part of the app, and holds the only seat of `next` ahead of Bo. */
const addRegular = async (name) => {
  const person = await addAthlete(server, gym, { name });
  await server.setRole(box, person, 'coach');
  const former = await server.createGym();
  await server.join(former.box, person);
  await former.admin.delete(`/boxes/${former.box.id}/members/${person.id}`);
  await person.patch(`/boxes/${box.id}/me`, { leaderboardOptIn: true, monthlyOptIn: true });
  await person.put(`/boxes/${box.id}/coach-profile`, { bio: `${name} coaches on Fridays.` });
  await person.put('/me/photo', await anyPhotoForm());
  await person.patch('/me/notification-prefs', { renewal: false });
  await saveSession(person, timerSession());
  await saveTimer(person);
  await importLogbook(person);
  await Promise.all([addMovement(person), logEntry(person), logReading(person), requestPlan(gym, person)]);
  await createSeries(gym, { coachId: person.id, weekdays: [5] });
  await bookWeekly(person, await classOn(gym, day(4)));
  await person.post('/me/away', { from: day(50), to: day(60) });

  const bo = await addAthlete(server, gym, { name: 'Bo' });
  const past = await createClass(gym, { start: at('06:00'), workoutId: (await createWorkout(gym)).id });
  const next = await createClass(gym, { start: at('18:00', '2027-04-06'), capacity: 1 });
  await bookAll([person, bo], past);
  await bookAll([person, bo], next);
  server.clock.set(at('07:30'));
  await person.post('/results', { sessionId: past.id, scoreSec: 300, rx: true });
  await person.post('/results', { sessionId: past.id, userId: bo.id, scoreSec: 400, rx: true });
  await person.put(`/classes/${past.id}/review`, { stars: 5, text: `Thanks from ${name}` });
  await writeNote(gym, coach, person, `${name} has a sore wrist`);
  await tellClass(person, next, `${name} brings the chalk`, { email: true });
  await writeNote(gym, person, bo, 'Ready for Rx');
  await saveDraft(coach, past, typedTime(person, '5:00'));
  await saveDraft(person, past, typedTime(bo, '6:40'));
  const { items: cards } = await person.get(`/boxes/${box.id}/feed`);
  await person.put(`/feed-items/${cards.find(({ kind }) => kind === 'checkin').id}/cheer`);
  await flag(gym, person, gym.member, { kind: 'name', note: `${name} finds it rude` });
  await flag(gym, gym.member, person, { kind: 'photo', note: `That is not ${name}` });
  await Promise.all([block(person, gym.member), block(gym.member, person)]);
  server.clock.set(at('09:00', '2027-04-01'));
  await server.runJob('closeMonths');
  return { person, bo, past, next };
};

/** `person` times a class in a box of their own, logs 5:00 there, and closes it. */
const trainInClosedBox = async (person) => {
  const garage = { admin: person, box: await server.createBox(person, { name: 'Garage' }) };
  await grantPlan(garage, person);
  const start = new Date(Date.parse(server.clock.now()) + 60_000);
  const { id: sessionId } = await runClass(garage, [person], [300], { start });
  await saveSession(person, timerSession({ sessionId }));
  await person.post(`/boxes/${garage.box.id}/close`, garage.box);
};

// Events that are on their way between processes stay for seconds, which sockets.test.js checks.
const tablesHolding = async (...needles) => {
  const tables = await server.db.all`
    SELECT schemaname, tablename FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'socket_io_attachments'`;
  const patterns = needles.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const holds = ({ schemaname, tablename }) => server.db.run`
    SELECT FROM ${identifier(schemaname)}.${identifier(tablename)} whole WHERE CAST(whole AS text) ILIKE ANY(${patterns})`;
  const counts = await Promise.all(tables.map(holds));
  return tables.filter((_, index) => counts[index] > 0).map(({ tablename }) => tablename);
};

test('every table that refers to a user is exported, or left out for a reason', async () => {
  const tables = await server.db.all`
    SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid IN ('users'::regclass, 'box_members'::regclass)
    UNION SELECT table_name::text FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'`;
  const covered = [...new Set(Object.values(PERSONAL_TABLES).map(({ table }) => table)), ...Object.keys(LEFT_OUT)];
  assert.deepEqual(tables.map(({ name }) => name).sort(), covered.sort());
});

test("an export has something in every section, and nobody else's details and no secret", async () => {
  const { person, bo } = await addRegular('Ingrid Quist');
  await trainInClosedBox(person);
  const [email, next] = ['ingrid@example.com', 'quist@example.com'];
  await person.post('/me/email/confirm', { email, code: await addressCode(server, person, email) });
  await person.post('/me/email/request-change', { email: next, password: person.password });
  const data = await person.get('/me/export');
  assert.deepEqual(
    Object.keys(PERSONAL_TABLES).filter((section) => data[section].length === 0),
    [],
  );
  assert.deepEqual(
    data.results.map(({ workout, scoreSec }) => [workout, scoreSec]),
    [['Fran', 300]],
  );
  assert.deepEqual(
    [data.formerEmails[0].email, data.user.email, data.pendingEmails[0].email],
    [person.email, email, next],
  );
  for (const [section, { table }] of Object.entries(PERSONAL_TABLES)) {
    const sameTable = Object.keys(PERSONAL_TABLES).filter((other) => PERSONAL_TABLES[other].table === table);
    const exported = Object.assign({}, ...sameTable.map((other) => data[other][0]));
    const stored = await server.db.one`SELECT * FROM ${identifier(table)} LIMIT 1`;
    assert.deepEqual(
      Object.keys(stored).filter((column) => !(column in exported)),
      UNEXPORTED[table] ?? [],
      section,
    );
  }
  assert.match(data.photo, /^data:image\/jpeg;base64,/);
  assert.doesNotMatch(JSON.stringify(data), new RegExp(`argon2|Hash"|${bo.email}`));
});

test('a deleted account leaves no trace, its tokens and sockets are dead, and its seat is passed on', async () => {
  const { person, bo, past, next } = await addRegular('Xanthippe Zwolle');
  const reply = { type: 'Yoga', coachId: person.id, start: at('12:00', '2027-04-07'), durationMin: 60, capacity: 9 };
  await admin.post(`/boxes/${box.id}/classes`, reply, { 'Idempotency-Key': randomUUID() });
  await coach.put(`/boxes/${box.id}/notes/${randomUUID()}`, {
    athleteId: person.id,
    text: 'Xanthippe has a sore wrist',
  });
  const nextDoor = await createClass(gym, { start: next.start });
  await assert.rejects(
    coach.post(`/classes/${nextDoor.id}/walk-ins`, { userId: person.id }, { 'Idempotency-Key': randomUUID() }),
    { message: /Xanthippe/ },
  );
  await server.stranger.post('/auth/request-code', { email: person.email });
  const { refreshToken } = await server.stranger.post('/auth/sign-in', person);
  const socket = await server.connect(person);
  assert.ok((await tablesHolding('Xanthippe')).includes('reviews'));

  await assert.rejects(person.delete('/me', { password: 'a wrong guess' }), { code: 'wrong_password' });
  await person.delete('/me', { password: person.password });

  assert.deepEqual(await tablesHolding('Xanthippe', 'Zwolle', person.email), []);
  await socket.closed;
  await assert.rejects(person.get('/me'), { status: 401 });
  await assert.rejects(server.stranger.post('/auth/refresh', { refreshToken }), { status: 401 });
  assert.deepEqual(await lineUpOf(gym, next), ['Bo booked']);

  const { items: roster } = await admin.get(`/classes/${past.id}/roster`);
  assert.deepEqual(roster.map(({ athlete }) => athlete?.name).sort(), ['Bo', undefined]);
  assert.deepEqual(
    (await bo.get('/me/export')).results.map(({ scoreSec }) => scoreSec),
    [400],
  );
  await server.runDueJobs();
  assert.deepEqual(await tablesHolding(person.id), []);
});

test('leaving a box ends its memberships and frees its seats, and joining again brings none back', async () => {
  const { person, next } = await addRegular('Lena Vogt');
  await person.post(`/boxes/${box.id}/leave`, { successorId: coach.id });
  assert.deepEqual([await boxesOf(person), await boxesOf(coach)], [[], ['Forge Fitness coach']]);
  assert.deepEqual(await lineUpOf(gym, next), ['Bo booked']);
  assert.deepEqual((await admin.get(`/boxes/${box.id}/membership-requests`)).items, []);

  await person.post('/boxes/join', { code: box.joinCode });
  await assert.rejects(book(person, next), { code: 'membership_none' });
});

test('the last admin leaves only by handing the box to another of its members', async () => {
  const leave = (successorId) => admin.post(`/boxes/${box.id}/leave`, { successorId });
  await assert.rejects(leave(), { status: 409, code: 'last_admin' });
  await assert.rejects(leave(admin.id), { status: 400 });
  await assert.rejects(leave((await server.signUp()).id), { status: 400 });

  assert.deepEqual((await admin.get('/me/hand-overs')).items, [{ id: box.id, name: box.name, hasOthers: true }]);
  await leave(coach.id);
  assert.deepEqual(await boxesOf(coach), ['Forge Fitness admin']);
  assert.deepEqual(await kindsToldTo(coach), ['box_handed_over']);
});

test('two admins who go at the same moment leave one behind', async () => {
  await server.setRole(box, coach, 'admin');
  const outcomes = await Promise.allSettled([admin, coach].map((each) => each.delete('/me', each)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['last_admin', undefined]);
});

test("closing takes the box's name, tells its members, deletes its data and keeps their own logs", async () => {
  const { person } = await addRegular('Noor Haddad');
  await assert.rejects(admin.post(`/boxes/${box.id}/close`, { name: 'Forge' }), { status: 400 });
  await admin.post(`/boxes/${box.id}/close`, { name: ' forge fitness ' });

  assert.deepEqual(await kindsToldTo(person), ['box_closed', 'removed_from_box']);
  const { boxes, timerSessions, prEntries, bodyMetrics } = await person.get('/me/export');
  assert.deepEqual(
    [boxes, timerSessions, prEntries, bodyMetrics].map(({ length }) => length),
    [0, 1, 1, 1],
  );
  await server.runDueJobs();
  assert.deepEqual(await tablesHolding(box.id), []);
});

test("a closed box leaves its members their streak and their timer history's scores", async () => {
  server.clock.set(at('09:00', '2027-03-02'));
  await trainInClosedBox(gym.member);
  assert.deepEqual((await gym.member.get('/streak?timeZone=UTC')).days, ['2027-03-01', '2027-03-02']);
  const [kept] = (await gym.member.get('/timer-sessions')).items;
  assert.deepEqual([kept.sessionId, kept.result?.scoreSec], [null, 300]);
  const lateRetry = { ...kept, sessionId: randomUUID(), result: null };
  assert.deepEqual((await gym.member.put(`/timer-sessions/${kept.id}`, lateRetry)).result, kept.result);
});

test("deleting the last admin's account hands over and closes their boxes, all or nothing", async () => {
  const annex = await server.createBox(admin, { name: 'The Annex' });
  const remove = (...boxes) => admin.delete('/me', { password: admin.password, boxes });
  const handOver = { boxId: box.id, successorId: coach.id };

  await assert.rejects(remove(handOver), { code: 'last_admin', message: /The Annex/ });
  assert.deepEqual(await boxesOf(coach), ['Forge Fitness coach']);
  await remove(handOver, { boxId: annex.id, name: 'The Annex' });
  assert.deepEqual(await boxesOf(coach), ['Forge Fitness admin']);
  assert.deepEqual(await tablesHolding(annex.id), []);
});
