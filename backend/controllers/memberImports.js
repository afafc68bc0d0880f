import { randomUUID as newId } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { membershipsByPerson } from '@kettlehour/rules/boxPeople';
import { SHOWING_BALANCES, SUBJECTS } from '@kettlehour/rules/events';
import { chunksOf } from '@kettlehour/rules/lists';
import { importDecider, membershipsToAdd, newPlansOf, personToStore } from '@kettlehour/rules/memberImport/decide';
import { matchPeople } from '@kettlehour/rules/memberImport/matching';
import { importReport, isChanged } from '@kettlehour/rules/memberImport/report';
import { requireAgreed } from '@kettlehour/rules/previews';
import { checkQuota } from '@kettlehour/rules/quotas';
import { dateIn } from '@kettlehour/rules/time';
import {
  insertImportedMemberships,
  listHeldMemberships,
  listIdsWithOpenBookings,
  listKnownPeople,
  listRemovedAccounts,
  markImported,
} from '../database/queries/memberImports.js';
import { insertPlan, listPlansWithSales } from '../database/queries/plans.js';
import { readApart } from '../files/readApart.js';
import { withToken } from '../secrets.js';
import { addPeople } from '../services/addedPeople.js';
import { recheckBookings } from '../services/bookings.js';
import { announceToStaff } from '../services/events.js';

const READER = new URL('../files/membersReader.js', import.meta.url);
// Between statements, the process answers everyone else.
const PEOPLE_PER_STATEMENT = 100;

export const readMembersFile = async ({ file, body: { columns, dateOrder } }) => ({
  members: await readApart(READER, file, { columns, dateOrder }),
});

const knownIdsOf = (people) => [...new Set(people.flatMap(({ match }) => match?.id ?? []))];

const decideAll = async ({ tx, box }, people, decide) => {
  const decided = [];
  for (const some of chunksOf(people, PEOPLE_PER_STATEMENT)) {
    const held = membershipsByPerson(await listHeldMemberships(tx, box.id, knownIdsOf(some)));
    decided.push(...some.map((person) => decide(person, held.get(person.match?.id))));
  }
  return decided;
};

const storePeople = async ({ tx, box, user }, people, today) => {
  const toStore = (person) => personToStore(person, today);
  const [added, known] = [people.filter(({ isNew }) => isNew), people.filter(({ isNew }) => !isNew)];
  await addPeople(tx, box.id, added.map(toStore));
  const memberships = people.flatMap((person) => membershipsToAdd(person, newId));
  const [bookedIds] = await Promise.all([
    listIdsWithOpenBookings(tx, knownIdsOf(known), tx.now),
    markImported(tx, box.id, known.map(toStore)),
    insertImportedMemberships(tx, box.id, memberships, user.id),
  ]);
  for (const userId of bookedIds) await recheckBookings(tx, { boxId: box.id, userId });
};

const storeImport = async (call, { people, plans, today }) => {
  const { tx, box } = call;
  for (const plan of plans) await insertPlan(tx, { ...plan, boxId: box.id });
  for (const some of chunksOf(people, PEOPLE_PER_STATEMENT)) await storePeople(call, some, today);
  if (plans.length > 0) tx.changed({ box: box.id }, SUBJECTS.plans);
  if (people.length > 0) await announceToStaff(tx, { boxId: box.id }, ...SHOWING_BALANCES);
};

export const importMembers = async (call) => {
  const { tx, box, body, members, now } = call;
  const today = dateIn(now, box.timeZone);
  const [known, removed, plans] = await Promise.all([
    listKnownPeople(tx, box.id),
    listRemovedAccounts(tx, box.id),
    listPlansWithSales(tx, box.id, today),
  ]);
  const people = matchPeople(members.rows, known, removed);
  await nextTurn();
  const decided = await decideAll(call, people, importDecider(people, { plans, today, newId }, body));
  const newPlans = newPlansOf(decided);
  await nextTurn();
  const report = withToken(importReport(members, decided));
  checkQuota('members', known.length + report.added);
  checkQuota('plans', plans.length + newPlans.length);
  if (body.preview) return report;

  requireAgreed(report, body.impactToken);
  await storeImport(call, { people: decided.filter(isChanged), plans: newPlans, today });
  return report;
};
