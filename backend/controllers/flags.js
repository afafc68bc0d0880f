import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '@kettlehour/rules/events';
import { badInput, notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { lockUsers } from '../database/queries/bookingState.js';
import { listAdminIds } from '../database/queries/boxMembers.js';
import { findCard } from '../database/queries/feed.js';
import { markCardRemoved } from '../database/queries/feedCards.js';
import {
  deleteFlag,
  findAppearance,
  findFlag,
  findSameFlag,
  insertFlag,
  listFlags,
  upsertSender,
} from '../database/queries/flags.js';
import { deletePhoto } from '../database/queries/profiles.js';
import { pageOf } from '../paging.js';
import { announceWithdrawal } from '../services/events.js';
import { sendNotice } from '../services/notices.js';
import { publishProfile } from '../services/profiles.js';
import { requireRoom } from '../services/quotas.js';

const PAGE_SIZE = 20;

const changedSince = (kind) => ruleRefusal('changed_since', `That ${kind} has been changed or removed since`);

// By kind, the copy that a flag keeps.
const COPIES = {
  name: ({ body: { seen } }, { name }) => {
    if (seen && seen !== name) throw changedSince('name');
    return { target: name };
  },
  photo: ({ body: { seen } }, { photoUrl, jpeg, digest }) => {
    if (!jpeg || (seen && seen !== photoUrl)) throw changedSince('photo');
    return { target: digest, jpeg, photoId: randomUUID() };
  },
  card: async ({ tx, box, user, body: { cardId, userId }, now }) => {
    const card = await findCard(tx, cardId, { boxId: box.id, userId, viewerId: user.id, now });
    if (!card) throw notFound('card');
    return { target: cardId, card: JSON.stringify(card) };
  },
};

/** The admins who deal with flags about this person, as in `flagsFor`. */
const listHandlers = async (tx, boxId, personId) => {
  const adminIds = await listAdminIds(tx, boxId);
  return adminIds.length === 1 ? adminIds : adminIds.filter((id) => id !== personId);
};

export const raiseFlag = async (call) => {
  const { tx, box, user, body, now } = call;
  const { userId: personId, kind, note } = body;
  if (personId === user.id) throw badInput({ userId: 'You cannot report yourself' });
  const person = await findAppearance(tx, box.id, personId);
  if (!person) throw ruleRefusal('not_a_member', `That person is no longer in ${box.name}. You can still block them`);

  const flag = { boxId: box.id, personId, kind, name: person.name, ...(await COPIES[kind](call, person)) };
  const same = await findSameFlag(tx, flag, user.id);
  if (!same?.hasSent) await requireRoom(tx, 'flags', { boxId: box.id, userId: user.id });
  const { id: flagId } = same ?? (await insertFlag(tx, { ...flag, createdAt: now }));
  await upsertSender(tx, { flagId, userId: user.id, note, createdAt: now });

  const adminIds = await listHandlers(tx, box.id, personId);
  const userIds = same ? [] : adminIds.filter((id) => id !== user.id);
  await sendNotice(tx, { userIds, boxId: box.id, kind: 'flagged', data: { flagKind: kind } });
  tx.changed({ user: adminIds }, SUBJECTS.admin);
};

export const showFlags = async ({ db, box, user, query: { cursor } }) => {
  const rows = await listFlags(db, { boxId: box.id, adminId: user.id, cursor, size: PAGE_SIZE });
  return pageOf(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
};

const findAskedFlag = ({ tx, box, user, params }) => findFlag(tx, params.flagId, { boxId: box.id, adminId: user.id });

const close = async ({ tx, box }, flag) => {
  await deleteFlag(tx, flag.id);
  tx.changed({ user: await listHandlers(tx, box.id, flag.personId) }, SUBJECTS.admin);
};

export const closeFlag = async (call) => {
  const flag = await findAskedFlag(call);
  if (flag) await close(call, flag);
};

// By kind, takes the thing away and gives the notice for its owner.
const REMOVALS = {
  // A photo shows in all of its owner's boxes, so an admin can take only the one that was reported in theirs.
  photo: async (tx, boxId, { personId, target }) => {
    await lockUsers(tx, [personId]);
    if ((await findAppearance(tx, boxId, personId)).digest !== target) throw changedSince('photo');
    await deletePhoto(tx, personId);
    await publishProfile(tx, personId, { isPublic: true });
    return { kind: 'photo_removed', data: {} };
  },
  card: async (tx, boxId, { target }) => {
    const card = await markCardRemoved(tx, target);
    if (!card) throw changedSince('card');
    announceWithdrawal(tx, boxId);
    return { kind: 'card_removed', data: { itemKind: card.kind } };
  },
};

export const removeFlagged = async (call) => {
  const { tx, box } = call;
  const flag = await findAskedFlag(call);
  if (!flag) throw ruleRefusal('flag_closed', 'That has already been dealt with');
  if (!REMOVALS[flag.kind]) throw ruleRefusal('not_removable', 'A name cannot be removed. Ask them to change it');
  const notice = await REMOVALS[flag.kind](tx, box.id, flag);
  await sendNotice(tx, { userIds: [flag.personId], boxId: box.id, ...notice });
  await close(call, flag);
};
