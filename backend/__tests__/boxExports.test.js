import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import Papa from 'papaparse';
import { addAthlete, at, bookAll, createClass, createWorkout } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { logResult, setAttendance } from '../../test/support/community.js';
import { importMembers } from '../../test/support/memberImports.js';
import { PASS, requestPlan } from '../../test/support/memberships.js';
import { BACK_SQUAT } from '../../test/support/parts.js';
import { letInOwing } from '../../test/support/renewals.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const pathOf = ({ box }, name) => `/boxes/${box.id}/exports/${name}.csv`;

const readRows = async (gym, name, query = '') =>
  Papa.parse(await gym.admin.get(pathOf(gym, name) + query), { header: true, skipEmptyLines: true }).data;

const readLines = async (gym, name, headings, query) =>
  (await readRows(gym, name, query)).map((row) => headings.map((heading) => row[heading]).join('|'));

test("a file is UTF-8 with its mark, and users' text is no formula, with either separator", async () => {
  const gym = await server.createGym();
  const plan = { ...PASS, name: '+1; "Zoë"', priceMinor: 14950 };
  const { id, email } = await addAthlete(server, gym, { name: '=SUM(A1)', plan });
  const download = (query) =>
    fetch(`${server.url}/api${pathOf(gym, 'memberships')}${query}`, {
      headers: { Authorization: `Bearer ${gym.admin.token}` },
    });
  const cells = (price) => [
    `"'=SUM(A1)"`,
    email,
    `"'+1; ""Zoë"""`,
    ...'Active,2027-03-01,2027-05-29,,0,10,10,2027-03-01'.split(','),
    price,
    'EUR',
    id,
  ];

  for (const [query, line] of [
    ['', cells('149.5').join(',')],
    ['?separator=semicolon', cells('"149,5"').join(';')],
  ]) {
    const response = await download(query);
    const [headings, ...lines] = Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n');
    assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.match(headings, /^\ufeffName/);
    assert.deepEqual(lines, [line, '']);
  }
});

test("attendance is in the box's time, and knows less of those who left or deleted their account", async () => {
  const gym = await server.createGym({ timeZone: 'America/Los_Angeles' });
  const people = await Promise.all(['Ann', 'Bo', 'Cy', 'Di'].map((name) => addAthlete(server, gym, { name })));
  const [ann, bo, cy, di] = people;
  const session = await createClass(gym, { start: at('05:15') });
  const seats = await bookAll(people, session);
  for (const [index, status] of ['checked_in', 'checked_in', 'absent'].entries())
    await setAttendance(gym, seats[index], status);
  await letInOwing(gym, gym.member, session);
  await bookAll([cy], await createClass(gym));
  await requestPlan(gym, gym.member);
  server.clock.set(at('07:00'));
  await ann.post(`/boxes/${gym.box.id}/leave`, {});
  await bo.delete('/me', { password: bo.password, boxes: [] });

  assert.deepEqual(
    new Set(await readLines(gym, 'attendance', ['Date', 'Time', 'Coach'])),
    new Set(['2027-02-28|21:15|Cole Rivera']),
  );
  assert.deepEqual(await readLines(gym, 'attendance', ['Name', 'E-mail', 'Status', 'Visits', 'Plan', 'Unpaid']), [
    'Ann||Attended|1|10-Class Pass|',
    'Former member||Attended|1||',
    `Cy|${cy.email}|Absent|0||`,
    `Di|${di.email}|Not checked in|0||`,
    `Mia Tanaka|${gym.member.email}|Attended|1||Owing`,
  ]);
  assert.deepEqual((await readLines(gym, 'memberships', ['Name', 'Status', 'Sold on', 'Price'])).sort(), [
    'Ann|Ended|2027-02-28|150',
    'Cy|Active|2027-02-28|150',
    'Di|Active|2027-02-28|150',
    'Former member|Ended|2027-02-28|150',
  ]);
});

test('results have every part and score type, with bare figures beside the words', async () => {
  const gym = await server.createGym();
  const [ann, absent] = [await addAthlete(server, gym), await addAthlete(server, gym)];
  const write = (fields) =>
    gym.admin.post(`/boxes/${gym.box.id}/workouts`, { title: 'Part', format: 'untimed', ...fields });
  const sets = [
    { reps: 5, load: 225, unit: 'lb' },
    { reps: 1, load: 120, unit: 'kg', failed: true },
  ];
  const days = [
    [
      [await write(BACK_SQUAT), { sets, note: '-2 reps\n@home' }],
      [await createWorkout(gym), { scoreSec: 307.4, rx: false }],
      [await createWorkout(gym), { capped: true, reps: 81 }],
      [await createWorkout(gym, { title: 'Cindy' }), { rounds: 18, reps: 12 }],
    ],
    [
      [await write({ scoreType: 'reps' }), { reps: 120 }],
      [await write({ scoreType: 'calories' }), { calories: 64 }],
      [await write({ scoreType: 'distance' }), { meters: 2500 }],
      [await write({ scoreType: 'hold' }), { scoreSec: 3661 }],
    ],
  ];
  for (const [index, parts] of days.entries()) {
    server.clock.set(at(`1${2 * index}:00`));
    const session = await createClass(gym, { start: at(`1${2 * index}:15`), workoutIds: parts.map(([{ id }]) => id) });
    const [, seat] = await bookAll([ann, absent], session);
    for (const [{ id: workoutId }, score] of parts) {
      for (const person of [ann, absent]) await logResult(person, session, { workoutId, ...score });
    }
    await setAttendance(gym, seat, 'absent');
  }

  const headings = [
    'Part',
    'Score',
    'Rx',
    'Seconds',
    'Rounds',
    'Reps',
    'Load (kg)',
    'Load (lb)',
    'Calories',
    'Distance (m)',
  ];
  assert.deepEqual(await readLines(gym, 'results', headings), [
    '1|225 lb|Rx|||5|102.1|225||',
    '2|0:05:07.4|Scaled|307.4||||||',
    '3|Capped + 81|Rx|||81||||',
    '4|18 + 12|Rx||18|12||||',
    '1|120 reps|Rx|||120||||',
    '2|64 cal|Rx||||||64|',
    '3|2,500 m|Rx|||||||2500',
    '4|1:01:01|Rx|3661||||||',
  ]);
  assert.equal(
    (await readLines(gym, 'results', ['Sets', 'Note']))[0],
    "5 at 225 lb, 1 at 120 kg missed|'-2 reps\n@home",
  );
});

test('pages lose and repeat nothing, though their rows share a date', async () => {
  const gym = await server.createGym();
  const { membership } = await addAthlete(server, gym);
  await server.db.run`
    INSERT INTO memberships (box_id, user_id, plan_id, name, price_minor, currency, status, start_date, created_at)
    SELECT box_id, user_id, plan_id, number, price_minor, currency, status, start_date, created_at
    FROM memberships, generate_series(1, 700) number WHERE id = ${membership.id}`;
  await server.db.run`
    WITH held AS (
      INSERT INTO classes (box_id, type, starts_at, ends_at, capacity)
      SELECT ${gym.box.id}, number, ${at('01:00')}::timestamptz + number % 4 * interval '1 minute', ${at('02:00')}, 1
      FROM generate_series(1, 60) number RETURNING *)
    INSERT INTO bookings (session_id, box_id, starts_at, ends_at, status, created_at)
    SELECT id, box_id, starts_at, ends_at, 'checked_in', starts_at FROM held`;

  const countsOf = (lines) => [lines.length, new Set(lines).size];
  assert.deepEqual(countsOf(await readLines(gym, 'memberships', ['Plan'])), [701, 701]);
  assert.deepEqual(countsOf(await readLines(gym, 'attendance', ['Class'])), [60, 60]);
  assert.deepEqual(await readRows(gym, 'results'), []);
});

test('members come once each and by name, over several pages', async () => {
  const gym = await server.createGym();
  const names = Array.from({ length: 250 }, (_, index) => `${index % 2 ? 'Zoë' : 'zoe'} ${100 + index}`);
  await importMembers(gym, ['Name', ...names.toReversed()].join('\n'));
  assert.deepEqual((await readLines(gym, 'members', ['Name'])).slice(3), names);
});

test("one year of classes runs from the box's midnight", async () => {
  const gym = await server.createGym({ timeZone: 'America/New_York' });
  for (const time of ['03:00', '05:00']) {
    server.clock.set(at('02:00', '2028-01-01'));
    const session = await createClass(gym, {
      start: at(time, '2028-01-01'),
      workoutIds: [(await createWorkout(gym)).id],
    });
    server.clock.set(session.start);
    await letInOwing(gym, gym.member, session);
    await logResult(gym.member, session, { scoreSec: 300 });
  }
  for (const name of ['attendance', 'results']) {
    const dates = await Promise.all(
      ['?year=2027', '?year=2028', ''].map((query) => readLines(gym, name, ['Date'], query)),
    );
    assert.deepEqual(dates, [['2027-12-31'], ['2028-01-01'], ['2027-12-31', '2028-01-01']]);
  }
  await assert.rejects(readRows(gym, 'results', '?year=27'), { status: 400 });
});
