import { randomUUID } from 'node:crypto';
import { addDays, dateIn } from '@kettlehour/rules/time';
import { addPerson } from '../../backend/controllers/addedPeople.js';
import { addWalkIn } from '../../backend/controllers/bookings.js';
import { invitePerson } from '../../backend/controllers/invitations.js';
import { grantMembership } from '../../backend/controllers/membershipChanges.js';
import { insertUser } from '../../backend/database/queries/users.js';
import { PASSWORD } from './10-people.js';
import { NORTHSIDE } from './gym/boxes.js';
import { ALEX } from './gym/people.js';

const box = NORTHSIDE;
const GRETA = { name: 'Greta Halvorsen', email: 'greta.halvorsen@example.com' };

export const logins = [{ ...GRETA, password: PASSWORD, role: 'member', note: 'Invited, and has not joined yet' }];

export const seed = async ({ tx, now, passwordHashOf }) => {
  await insertUser(tx, { ...GRETA, passwordHash: await passwordHashOf(PASSWORD), emailProved: true, createdAt: now });
};

const inviteGreta = async (asAdmin) => {
  const memberSince = addDays(dateIn(asAdmin.now, box.timeZone), -900);
  const { id: userId } = await addPerson({ ...asAdmin, body: { ...GRETA, phone: '+1 555 010 0142', memberSince } });
  await grantMembership({ ...asAdmin, params: { userId }, body: { planId: box.plans.pass.id, classesLeft: 6 } });
  await invitePerson({ ...asAdmin, params: { userId } });
};

/** A guest trained in the last class that had room. */
const letGuestIn = async (asAdmin) => {
  const params = await asAdmin.tx.one`
    SELECT id FROM classes c WHERE box_id = ${box.id} AND ends_at < ${asAdmin.now} AND NOT closed
      AND capacity > (SELECT count(*) FROM bookings WHERE session_id = c.id AND status <> 'cancelled')
    ORDER BY starts_at DESC LIMIT 1`;
  const body = { userId: randomUUID(), guestName: 'Rafa Quintero', status: 'checked_in', owing: true };
  await addWalkIn({ ...asAdmin, params, body });
};

export const topUp = async ({ tx, now, since }) => {
  if (since !== null) return;
  const asAdmin = { tx, now, box, user: ALEX };
  await inviteGreta(asAdmin);
  await letGuestIn(asAdmin);
};
