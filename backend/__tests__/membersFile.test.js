import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addGuest, addPerson } from '../../test/support/addedPeople.js';
import { createClass, MONDAY } from '../../test/support/classes.js';
import { countsOf, importMembers } from '../../test/support/memberImports.js';
import { grantAgain, grantPlan, MONTHLY, PASS, pause, THREE_A_WEEK } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const NAMES = ['=HYPERLINK("x")', "'+1", '@Åsa; "Ace", Öst', '-', 'Total', '李娜'];
const PERSON = ['name', 'email', 'phone', 'guest', 'planName', 'classesLeft', 'end', 'pausedUntil'];
const SOLD = ['priceMinor', 'currency', 'durationDays', 'durationMonths', 'classCount', 'classesPerWeek', 'classTypes'];
const MEMBERSHIP = ['name', 'phase', 'start', 'end', 'classesLeft', 'oncePerPerson', 'pauses', 'from', 'to', ...SOLD];

const contentsOf = async ({ box, admin }) => {
  const read = async (path) => (await admin.get(`/boxes/${box.id}/members${path}`)).items;
  const describe = async (person) => [
    JSON.stringify(person, PERSON),
    ...(await read(`/${person.id}/memberships`)).map((membership) => JSON.stringify(membership, MEMBERSHIP)).sort(),
  ];
  return (await Promise.all((await read('')).map(describe))).sort();
};

const createFullGym = async () => {
  const gym = await server.createGym();
  for (const name of NAMES) await addPerson(gym, name, { phone: '+47 555 01 234', memberSince: '2020-01-06' });
  await addGuest(gym, await createClass(gym, { start: `${MONDAY}T05:10:00.000Z` }));

  const weekly = await grantPlan(gym, gym.member, { ...THREE_A_WEEK, classTypes: ['WOD', 'Lift, heavy'] });
  await grantAgain(gym, weekly);
  await pause(gym, weekly, MONDAY, '2027-03-10');
  const dropIn = { name: '+1 drop-in', priceMinor: 12_345, currency: 'KWD', classCount: 1 };
  await grantAgain(gym, await grantPlan(gym, gym.coach, dropIn));
  await grantPlan(gym, gym.coach, { ...MONTHLY, name: 'None', priceMinor: 1250, oncePerPerson: true });

  for (const classesLeft of [0, 3]) await grantPlan(gym, await addPerson(gym, 'Sam Lee'), PASS, { classesLeft });
  const double = await addPerson(gym, gym.member.name, { email: gym.member.email });
  await gym.admin.patch(`/memberships/${(await grantPlan(gym, double, PASS)).id}`, { end: null });
  return gym;
};

test('the members file gives an empty box the same people and balances, and adds nothing to its own', async () => {
  const gym = await createFullGym();
  const { admin } = gym;
  for (const separator of ['comma', 'semicolon']) {
    const file = await admin.get(`/boxes/${gym.box.id}/exports/members.csv?separator=${separator}`);
    assert.doesNotMatch(file, /(^|[,;])"?[=+\-@]/m);
    const empty = { admin, box: await server.createBox(admin) };
    const { warnings, missing, ...counts } = await importMembers(empty, file);
    assert.deepEqual([countsOf(counts), warnings, missing], [[12, 1, 8, 0], [], { classesLeft: [], end: [] }]);
    assert.deepEqual(await contentsOf(empty), await contentsOf(gym));
    assert.deepEqual((await admin.get(`/boxes/${empty.box.id}/plans`)).items, []);
    assert.deepEqual(countsOf(await importMembers(separator === 'comma' ? gym : empty, file)), [0, 13, 0, 0]);
  }
});
