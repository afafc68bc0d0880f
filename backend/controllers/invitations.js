import { randomUUID } from 'node:crypto';
import { invitationsLeft, isSameName, wasJustInvited } from '@kettlehour/rules/addedPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { findDetails } from '../database/queries/addedPeople.js';
import { lockUsers } from '../database/queries/bookingState.js';
import { findMyBox } from '../database/queries/boxes.js';
import {
  countRecentInvitations,
  deleteInvitation,
  findMyInvitation,
  insertInvitationCount,
  listInvitable,
  markDeclined,
  saveInvitations,
} from '../database/queries/invitations.js';
import { findUser } from '../database/queries/users.js';
import { requireAddedPerson } from '../services/addedPeople.js';
import { admitToBox } from '../services/boxMembers.js';
import { announceToStaff } from '../services/events.js';
import { mergePeople, previewMerge } from '../services/merges.js';

/** Sends as many as the day's limit allows, and says how many are left `waiting`. */
const invite = async ({ tx, box, user, now }, whom) => {
  const sender = { boxId: box.id, senderId: user.id };
  // The lock makes an admin of several boxes count in turn.
  const [, { emailProved }, recent, invitable] = await Promise.all([
    lockUsers(tx, [user.id]),
    findUser(tx, user.id),
    countRecentInvitations(tx, sender, now),
    listInvitable(tx, box, whom),
  ]);
  if (!emailProved) throw ruleRefusal('email_unproved', 'Confirm your own e-mail address under Profile first');
  const dueIds = invitable.filter((person) => !wasJustInvited(person, now)).map(({ id }) => id);
  if (dueIds.length === 0) return { sent: 0, waiting: 0 };

  const sent = await saveInvitations(tx, box.id, dueIds.slice(0, invitationsLeft(recent, now)), now);
  await insertInvitationCount(tx, { ...sender, count: sent.length, sentAt: now });
  await tx.enqueueEach(
    'mailInvitation',
    sent.map(({ id }) => ({ id, mailId: randomUUID() })),
  );
  await announceToStaff(tx, { boxId: box.id }, SUBJECTS.people);
  return { sent: sent.length, waiting: dueIds.length - sent.length };
};

export const inviteAll = (call) => invite(call, { today: dateIn(call.now, call.box.timeZone) });

export const invitePerson = async (call) => {
  const { id, name, contactEmail } = await requireAddedPerson(call.tx, call.box.id, call.params.userId);
  if (!contactEmail) throw ruleRefusal('no_address', `Add an e-mail address for ${name} first`);
  return invite(call, { userIds: [id] });
};

export const withdrawInvitation = async ({ tx, box, params: { userId } }) => {
  await requireAddedPerson(tx, box.id, userId);
  await deleteInvitation(tx, box.id, userId);
  await announceToStaff(tx, { boxId: box.id }, SUBJECTS.people);
};

const requireInvitation = async (db, user, id) => {
  const invitation = await findMyInvitation(db, user.id, id);
  if (!invitation) throw new Refusal(404, 'not_found', 'That invitation is no longer open');
  return invitation;
};

/** The name of someone else at the same address whom this account has taken over. A family is not one person. */
const findOtherSelf = async (db, user, { boxId, name, email }) => {
  const own = await findDetails(db, boxId, user.id);
  return own?.contactEmail === email && !isSameName(own.contactName, name) ? own.contactName : null;
};

export const showInvitation = async ({ db, user, params, now }) => {
  const { personId, email, ...invitation } = await requireInvitation(db, user, params.id);
  const box = { id: invitation.boxId, timeZone: invitation.timeZone };
  const [impact, joinedAs] = await Promise.all([
    previewMerge({ db, now }, box, { fromId: personId, intoId: user.id }),
    findOtherSelf(db, user, { ...invitation, email }),
  ]);
  return { ...invitation, ...impact, joinedAs };
};

export const findInvitingBox = async ({ db, user, params }) => ({
  boxIds: [(await requireInvitation(db, user, params.id)).boxId],
});

export const acceptInvitation = async ({ tx, user, params, body }) => {
  // It may have been withdrawn while this waited for the lock.
  const invitation = await requireInvitation(tx, user, params.id);
  const { boxId, timeZone, personId, name } = invitation;
  const joinedAs = await findOtherSelf(tx, user, invitation);
  if (joinedAs) {
    throw ruleRefusal('other_person', `You have joined as ${joinedAs}. ${name} needs an e-mail address of their own`);
  }
  await admitToBox(tx, boxId, user.id);
  await mergePeople(tx, { id: boxId, timeZone }, { ...body, fromId: personId, intoId: user.id, actorId: user.id });
  return findMyBox(tx, user.id, boxId);
};

export const declineInvitation = async ({ tx, user, params, now }) => {
  if (await findMyInvitation(tx, user.id, params.id)) await markDeclined(tx, params.id, now);
  tx.changed({ user: user.id }, SUBJECTS.me);
};
