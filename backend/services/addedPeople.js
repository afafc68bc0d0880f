import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { findDetails, insertPeople } from '../database/queries/addedPeople.js';
import { requireRoom } from './quotas.js';

/** Adds people without an account, each with a `name` and any of what `insertPeople` stores. Gives their ids. */
export const addPeople = async (tx, boxId, people) => {
  await requireRoom(tx, 'members', { boxId }, people.length);
  const added = people.map((person) => ({ ...person, id: person.id ?? randomUUID() }));
  await insertPeople(tx, boxId, added, tx.now);
  tx.changed({ box: boxId }, SUBJECTS.people, SUBJECTS.admin);
  return added.map(({ id }) => id);
};

export const requireAddedPerson = async (db, boxId, userId) => {
  const person = await findDetails(db, boxId, userId);
  if (!person) throw notFound('member');
  if (person.hasAccount) throw ruleRefusal('has_account', `${person.name} has an account of their own`);
  return person;
};
