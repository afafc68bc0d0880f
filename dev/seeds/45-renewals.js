import { addDays, dateIn, DAY_MS, epochMs } from '@kettlehour/rules/time';
import { addWalkIn } from '../../backend/controllers/bookings.js';
import { adjustMembership, grantMembership, requestMembership } from '../../backend/controllers/membershipChanges.js';
import { createPlan, removePlan } from '../../backend/controllers/plans.js';
import { listMemberships, updateMembership } from '../../backend/database/queries/memberships.js';
import { NORTHSIDE } from './gym/boxes.js';
import { ALEX, JON, MAYA } from './gym/people.js';

const box = NORTHSIDE;
const { pass, yearly } = box.plans;

const dayFrom = (now, days) => addDays(dateIn(now, box.timeZone), days);

const passesOf = async ({ tx, now }, person) =>
  (await listMemberships(tx, box, person.id, now)).filter(({ planId }) => planId === pass.id);

/** A request of Maya's, and a course that she took and that is no longer sold. */
export const seed = async ({ tx, now }) => {
  const asAdmin = { tx, now, box, user: ALEX };
  await requestMembership({ ...asAdmin, user: MAYA, body: { planId: yearly.id } });

  const terms = 'Four weeks of coached basics.';
  const course = await createPlan({
    ...asAdmin,
    body: { name: 'Foundations Course', priceMinor: 9900, currency: pass.currency, durationDays: 28, terms },
  });
  const taken = await grantMembership({
    ...asAdmin,
    user: MAYA,
    params: { userId: MAYA.id },
    body: { planId: course.id, start: dayFrom(now, -MAYA.joinedDaysAgo) },
  });
  await updateMembership(tx, taken, { createdAt: new Date(epochMs(now) - MAYA.joinedDaysAgo * DAY_MS) });
  await removePlan({ ...asAdmin, params: course });
};

const giveJonAClass = async ({ tx, now }) => {
  const [current] = await passesOf({ tx, now }, JON);
  const body = { classesLeft: current.classesLeft + 1, note: 'Brought a friend' };
  await adjustMembership({ tx, now, box, user: ALEX, params: current, body });
};

/** Maya always has a pass that is about to end, unless someone has renewed or ended it. */
const keepMayaExpiring = async ({ tx, now }) => {
  const passes = await passesOf({ tx, now }, MAYA);
  const isOnSale = await tx.one`
    SELECT FROM plans JOIN box_members USING (box_id) WHERE id = ${pass.id} AND user_id = ${MAYA.id} AND NOT archived`;
  if (!isOnSale || passes.some(({ status, end }) => status !== 'active' || !(end < dayFrom(now, 0)))) return;
  const body = { planId: pass.id, end: dayFrom(now, 3), classesLeft: 2 };
  await grantMembership({ tx, now, box, user: MAYA, params: { userId: MAYA.id }, body });
};

/** Someone with no plan trained in the last class that had room. */
const letOneInOwing = async ({ tx, now }) => {
  const visit = await tx.one`
    SELECT c.id, m.user_id FROM classes c JOIN box_members m USING (box_id)
    WHERE box_id = ${box.id} AND c.ends_at < ${now} AND NOT c.closed AND m.role = 'member'
      AND c.capacity > (SELECT count(*) FROM bookings WHERE session_id = c.id AND status <> 'cancelled')
      AND NOT EXISTS (
        SELECT FROM memberships WHERE user_id = m.user_id AND status = 'active'
          AND coalesce(end_date, 'infinity') >= ${dayFrom(now, -3)})
    ORDER BY c.starts_at DESC, m.user_id LIMIT 1`;
  if (!visit) return;
  const body = { userId: visit.userId, status: 'checked_in', owing: true };
  await addWalkIn({ tx, box, user: ALEX, params: { id: visit.id }, body });
};

export const topUp = async (run) => {
  if (run.since === null) {
    await giveJonAClass(run);
    await letOneInOwing(run);
  }
  await keepMayaExpiring(run);
};
