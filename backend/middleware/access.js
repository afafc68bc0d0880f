import { forbidden, noLongerInBox, notFound } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { findBoxAccess, wasInBox } from '../database/queries/access.js';

export const anyone = { open: true };

export const signedIn = {};

// `:id` names a box, or a row of `table` that has a `box_id`. `subject` completes "That … was not found".
const boxGuard =
  (allows, refusal) =>
  (table = 'boxes', subject = 'box') => ({ table, subject, allows, refusal });

export const member = boxGuard(() => true);

export const staff = boxGuard(isStaff, 'Only coaches and admins can do this');

export const admin = boxGuard((role) => role === 'admin', 'Only admins can do this');

/** An outsider is not told whether the row exists. Someone who used to belong is not told that it is gone. */
export const checkAccess = async (db, userId, access, id, box) => {
  if (!box)
    throw (await wasInBox(db, userId, { table: access.table, id })) ? noLongerInBox() : notFound(access.subject);
  if (!access.allows(box.role)) throw forbidden(access.refusal);
  return box;
};

/** A guard for an id that is not in the path. Gives the same `box` as a route's guard. */
export const requireAccess = async (db, userId, access, id) =>
  checkAccess(db, userId, access, id, await findBoxAccess(db, userId, { table: access.table, id }));
