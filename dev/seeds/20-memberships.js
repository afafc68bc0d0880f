import { randomUUID } from 'node:crypto';
import { activation } from '@kettlehour/rules/memberships';
import { asSold } from '@kettlehour/rules/planRules';
import { addDays, dateIn, instantAt } from '@kettlehour/rules/time';
import { inserted } from '../../backend/database/sql.js';
import { BOXES, HISTORY_DAYS, NORTHSIDE } from './gym/boxes.js';
import { JON, MAYA } from './gym/people.js';

const insertMembership = (tx, box, userId, plan, fields) =>
  tx.run`INSERT INTO memberships ${inserted({ boxId: box.id, userId, ...asSold(plan), ...fields })}`;

/** Gives its last day. */
const sell = async (tx, box, userId, plan, start, classesLeft = plan.classCount) => {
  const id = randomUUID();
  const { end, anchorDay, anchorEnd } = activation(plan, [], start);
  const at = instantAt(start, '00:00', box.timeZone);
  await insertMembership(tx, box, userId, plan, {
    id,
    status: 'active',
    startDate: start,
    endDate: end,
    anchorDay,
    anchorEnd,
    classesLeft,
    createdAt: at,
    soldAt: at,
  });
  if (classesLeft) {
    const reason = classesLeft === plan.classCount ? 'activated' : 'granted';
    const line = { membershipId: id, at, reason, change: classesLeft, balance: classesLeft };
    await tx.run`INSERT INTO membership_ledger ${inserted(line)}`;
  }
  return end;
};

export const seed = async ({ tx, now }) => {
  for (const box of BOXES) {
    for (const plan of Object.values(box.plans))
      await tx.run`INSERT INTO plans ${inserted({ ...plan, boxId: box.id })}`;

    for (const person of box.people.filter(({ plan }) => plan)) {
      const plan = box.plans[person.plan];
      const days = plan.durationDays ?? plan.durationMonths * 30;
      const periodsBeforeHistory = Math.max(0, Math.floor((person.joinedDaysAgo - HISTORY_DAYS) / days));
      const daysAgo = person.joinedDaysAgo - periodsBeforeHistory * days;
      await sell(tx, box, person.id, plan, addDays(dateIn(now, box.timeZone), -daysAgo));
    }
  }

  // A pass that is about to end, for the renewal banner, and requests for the admin to answer.
  const { pass, monthly } = NORTHSIDE.plans;
  await sell(tx, NORTHSIDE, MAYA.id, pass, addDays(dateIn(now, NORTHSIDE.timeZone), 4 - pass.durationDays), 2);
  for (const { id } of NORTHSIDE.people.filter((person) => person.plan === 'pass' && person !== JON).slice(0, 3)) {
    await insertMembership(tx, NORTHSIDE, id, monthly, { status: 'pending', createdAt: now });
  }
};

/** Whoever's usual plan ran out buys it again. One that an admin ended stays ended. */
export const topUp = async ({ tx, now }) => {
  for (const box of BOXES) {
    const latest = await tx.all`
      SELECT DISTINCT ON (user_id, plan_id) user_id, plan_id, status, end_date
      FROM memberships JOIN box_members USING (box_id, user_id)
      WHERE box_id = ${box.id} AND status <> 'pending' ORDER BY user_id, plan_id, start_date DESC`;

    for (const { userId, planId, status, endDate } of latest) {
      const plan = box.plans[box.people.find(({ id }) => id === userId)?.plan];
      if (plan?.id !== planId || status !== 'active') continue;
      let end = endDate;
      while (end < dateIn(now, box.timeZone)) end = await sell(tx, box, userId, plan, addDays(end, 1));
    }
  }
};
