import { changedEvents, EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { badInput, notFound } from '@kettlehour/rules/refusal';
import { deleteBlock, findMetPerson, insertBlock, listBlockedPeople } from '../database/queries/blockedPeople.js';
import { listMyBoxes } from '../database/queries/boxes.js';
import { announceAll } from '../services/events.js';
import { requireRoom } from '../services/quotas.js';

const ALSO_CHANGED = [SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.people, SUBJECTS.inbox];

// Each hears only events that a whole box hears when someone deletes their account, so none tells of a block.
const announceBlock = async (tx, userIds) => {
  for (const user of userIds) {
    for (const { id: boxId } of await listMyBoxes(tx, user)) {
      tx.announce({ user }, EVENTS.withdrawn, { boxId });
      announceAll(tx, changedEvents({ user }, ALSO_CHANGED, { boxId }));
    }
  }
};

export const showBlockedPeople = async ({ db, user }) => ({ items: await listBlockedPeople(db, user.id) });

export const blockPerson = async ({ tx, user, params: { userId: blockedId }, now }) => {
  if (blockedId === user.id) throw badInput({ userId: 'You cannot block yourself' });
  const person = await findMetPerson(tx, user.id, blockedId);
  if (!person) throw notFound('person');
  if (person.isBlocked) return;
  await requireRoom(tx, 'blockedPeople', { userId: user.id });
  await insertBlock(tx, { userId: user.id, blockedId, name: person.name, now });
  await announceBlock(tx, [user.id, blockedId]);
};

export const unblockPerson = async ({ tx, user, params: { userId: blockedId } }) => {
  if (await deleteBlock(tx, user.id, blockedId)) await announceBlock(tx, [user.id, blockedId]);
};
