import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { isUninvited } from '@kettlehour/rules/addedPeople';
import { isNewcomer } from '@kettlehour/rules/boxPeople';
import { QUOTAS } from '@kettlehour/rules/quotas';
import { accept, addGuest, changeDetails, invitationsOf, invite, merge } from '../../test/support/addedPeople.js';
import { createClass, MONDAY } from '../../test/support/classes.js';
import { workbook } from '../../test/support/files.js';
import { countsOf, importMembers, MINDBODY, SPREADSHEET, TEAMUP, WODIFY } from '../../test/support/memberImports.js';
import { createPlan, grantPlan, MONTHLY, PASS } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym;
beforeEach(async () => {
  gym = await server.createGym();
  for (const plan of [MONTHLY, PASS]) await createPlan(gym, plan);
});

const readBox = async (path) => (await gym.admin.get(`/boxes/${gym.box.id}/${path}`)).items;
const listAdded = async () => (await readBox('members')).filter(({ noAccount }) => noAccount);
const summaries = async () =>
  (await listAdded()).map(({ name, email, planName, classesLeft, end }) => [name, email, planName, classesLeft, end]);

test('a row a membership gives each person once, and a cancelled one pays for nothing', async () => {
  const preview = await importMembers(gym, TEAMUP, { preview: true });
  assert.deepEqual(await listAdded(), []);
  assert.deepEqual(await importMembers(gym, TEAMUP), preview);
  assert.deepEqual(await summaries(), [
    ['Mira Nair', 'nair@example.com', null, null, null],
    ['Ravi Nair', 'nair@example.com', PASS.name, 10, '2027-05-01'],
    ['Zoë Brandt', 'zoe@example.com', MONTHLY.name, null, '2027-03-06'],
  ]);
  assert.deepEqual(preview.missing.classesLeft, [{ line: 4, name: 'Ravi Nair', plan: PASS.name, assumed: 10 }]);
  assert.deepEqual(preview.warnings, [
    { line: 3, reason: 'The box has no plan called "Foundations", so this past membership is left out' },
  ]);
});

test('a workbook of people, and then a file of their memberships, give each person once', async () => {
  assert.deepEqual(countsOf(await importMembers(gym, workbook(MINDBODY))), [3, 0, 0, 0]);
  assert.deepEqual(countsOf(await importMembers(gym, WODIFY)), [0, 1, 1, 0]);
  const { phone, end } = (await listAdded()).at(-1);
  assert.deepEqual([phone, end], ['(555) 010-0141', '2027-03-14']);
});

test('veterans are no newcomers, are told nothing, and pay for a class from the balance that they brought', async () => {
  const session = await createClass(gym, { start: `${MONDAY}T05:10:00.000Z` });
  await addGuest(gym, session, 'Gus Field');
  await server.runDueJobs();
  const mailed = server.mail.length;
  await importMembers(gym, `${SPREADSHEET}Gus Field,,,${PASS.name},,,1,`);
  await server.runJob('renewalReminders');
  await server.runDueJobs();
  const people = await listAdded();
  assert.equal(server.mail.length, mailed);
  assert.deepEqual(
    await server.db.all`SELECT kind FROM notifications WHERE user_id = ANY(${people.map(({ id }) => id)})`,
    [],
  );
  assert.ok(people.length === 4 && people.every((person) => !isNewcomer(person, MONDAY, 'UTC') && !person.guest));

  await gym.coach.post(`/classes/${session.id}/walk-ins`, { userId: people[1].id });
  assert.doesNotMatch(JSON.stringify(await gym.coach.get(`/classes/${session.id}/roster`)), /"firstClass":true/);
  const [pass] = await readBox(`members/${people[1].id}/memberships`);
  const { items } = await gym.admin.get(`/memberships/${pass.id}/ledger`);
  assert.deepEqual(
    items.map(({ reason, balance }) => `${reason} ${balance}`),
    ['check_in 6', 'imported 7'],
  );
});

test('the same file adds nothing: sent twice at once, or after a take-over, a merge and edits', async () => {
  const both = await Promise.all([importMembers(gym, SPREADSHEET), importMembers(gym, SPREADSHEET)]);
  assert.deepEqual(both.map(({ added }) => added).sort(), [0, 3]);

  const [ravi, sam, zoe] = await listAdded();
  const account = await server.signUp('Z');
  await changeDetails(gym, zoe, { name: 'Zoë Brandt-Ito', email: account.email });
  await invite(gym, zoe);
  await accept(account, (await invitationsOf(account))[0]);
  for (const person of [ravi, sam]) await merge(gym, person, gym.member);
  const [pass] = await readBox(`members/${gym.member.id}/memberships`);
  await gym.admin.patch(`/memberships/${pass.id}`, { start: '2027-06-01', end: '2027-07-01' });
  assert.deepEqual(countsOf(await importMembers(gym, SPREADSHEET)), [0, 3, 0, 0]);
});

test('a row gives nothing to an account, and says nothing of one outside the box', async () => {
  const outsider = await server.signUp('Otto Berg');
  const people = [gym.member, outsider, { name: 'Nils Berg', email: 'nobody@example.com' }];
  const file = ['Name,Email,Plan', ...people.map(({ name, email }) => `${name},${email},${MONTHLY.name}`)].join('\n');
  const { skipped, warnings, people: shown } = await importMembers(gym, file);
  assert.deepEqual(skipped, [{ line: 2, reason: `${gym.member.name} has an account here. Grant this on their page` }]);
  assert.deepEqual([warnings, { ...shown[0], ...people[2] }], [[], shown[1]]);
  assert.deepEqual(await readBox(`members/${gym.member.id}/memberships`), []);
  assert.deepEqual((await outsider.get('/me')).boxes, []);
});

test('former members have lapsed unless they left lately, and are not invited until they hold a plan', async () => {
  const rows = [
    `Al,al@example.com,${MONTHLY.name},expired,2025-01-01,2025-06-30,`,
    'Bo,bo@example.com,,Inactive,,,',
    'Cy,cy@example.com,Gold,cancelled,,,',
  ];
  const namesOf = (people) => people.map(({ name }) => name).sort();
  assert.equal((await importMembers(gym, TEAMUP + rows.join('\n'))).former, 4);
  const lapsed = await readBox('lapsed-members');
  assert.deepEqual(namesOf(lapsed), ['Al', 'Bo', 'Cy']);
  assert.deepEqual(namesOf(await listAdded()), ['Mira Nair', 'Ravi Nair', 'Zoë Brandt']);

  const empty = { admin: gym.admin, box: await server.createBox(gym.admin) };
  assert.equal((await importMembers(empty, await gym.admin.get(`/boxes/${gym.box.id}/exports/members.csv`))).former, 3);

  await grantPlan(gym, lapsed[0]);
  assert.deepEqual(namesOf((await listAdded()).filter(isUninvited)), [lapsed[0].name, 'Ravi Nair', 'Zoë Brandt']);
  assert.deepEqual(await gym.admin.post(`/boxes/${gym.box.id}/invitations`), { sent: 3, waiting: 0 });
});

test('a later file does not change a balance, and says so', async () => {
  await importMembers(gym, SPREADSHEET);
  assert.deepEqual((await importMembers(gym, SPREADSHEET)).warnings, []);
  assert.deepEqual((await importMembers(gym, SPREADSHEET.replace(',7,', ',0,'))).warnings, [
    { line: 3, reason: `Their ${PASS.name} keeps its balance of 7, not the file's 0` },
  ]);
});

test('a removed account stays out, under its own name or the one in the file, until it is let back', async () => {
  const file = `${SPREADSHEET}${gym.coach.name},${gym.coach.email}`;
  await importMembers(gym, file);
  await merge(gym, (await listAdded())[0], gym.member);
  for (const { id } of [gym.member, gym.coach]) await gym.admin.delete(`/boxes/${gym.box.id}/members/${id}`);
  const again = await importMembers(gym, file);
  assert.deepEqual(countsOf(again), [0, 2, 0, 2]);
  assert.deepEqual(again.skipped[0], { line: 3, reason: 'Ravi Nair was removed from the box. Let them back first' });

  await gym.admin.delete(`/boxes/${gym.box.id}/removed-members/${gym.member.id}`);
  assert.deepEqual(countsOf(await importMembers(gym, file)), [1, 2, 1, 1]);
});

test('a file that cannot be taken whole stores nothing', async (t) => {
  const names = (count) => ['Name', ...Array.from({ length: count }, (_, index) => `Person ${index}`)].join('\n');
  const refusal = (file, fields) => importMembers(gym, file, fields).then(assert.fail, (error) => error);
  const unclear = `Name,Plan,End\nAl,${MONTHLY.name},03/04/2027`;
  const otherPlan = await createPlan(await server.createGym());
  assert.match((await refusal(names(5001))).message, /more than 5,000 members/);
  assert.ok((await refusal(unclear)).fields.dateOrder);
  assert.ok((await refusal('Who,What\nAl,Gold')).fields.file);
  assert.ok((await refusal(SPREADSHEET, { plans: '[{' })).fields.plans);
  assert.equal((await refusal(SPREADSHEET, { plans: [{ name: PASS.name, planId: otherPlan.id }] })).status, 404);

  const { most } = QUOTAS.members;
  t.after(() => Object.assign(QUOTAS.members, { most }));
  QUOTAS.members.most = 150;
  assert.equal((await refusal(names(149), { preview: true })).code, 'quota_reached');
  assert.equal((await refusal(names(149))).code, 'quota_reached');

  await importMembers(gym, unclear, { dateOrder: 'dmy' });
  assert.deepEqual(await summaries(), [['Al', null, MONTHLY.name, null, '2027-04-03']]);
});
