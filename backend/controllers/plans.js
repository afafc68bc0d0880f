import { SHOWING_BALANCES, SUBJECTS } from '@kettlehour/rules/events';
import { withChanges } from '@kettlehour/rules/inputs/changes';
import { planInput, withOneLength } from '@kettlehour/rules/inputs/memberships';
import { addedTypes } from '@kettlehour/rules/planRules';
import { dateIn } from '@kettlehour/rules/time';
import { addClassTypes } from '../database/queries/memberships.js';
import {
  deleteUnsoldPlan,
  findPlan,
  insertPlan,
  listPlansOnSale,
  listPlansWithSales,
  updatePlan,
} from '../database/queries/plans.js';
import { announceToStaff } from '../services/events.js';
import { requireRoom } from '../services/quotas.js';
import { retryWeekly } from '../services/weeklyUpkeep.js';

const announcePlans = (tx, box) => tx.changed({ box: box.id }, SUBJECTS.plans, SUBJECTS.admin);

export const listPlans = async ({ db, box, user }) => {
  const plans = await listPlansOnSale(db, box.id, user.id);
  return { items: plans.filter(({ listed }) => listed), unlisted: plans.filter(({ listed }) => !listed) };
};

export const listAllPlans = async ({ db, box, now }) => ({
  items: await listPlansWithSales(db, box.id, dateIn(now, box.timeZone)),
});

export const createPlan = async ({ tx, box, body }) => {
  await requireRoom(tx, 'plans', { boxId: box.id });
  announcePlans(tx, box);
  return insertPlan(tx, { ...body, boxId: box.id });
};

const giveToHolders = async ({ tx, box }, plan, types) => {
  const userIds = await addClassTypes(tx, plan, types, dateIn(tx.now, box.timeZone));
  if (userIds.length === 0) return;
  retryWeekly(tx, { boxId: box.id, userIds });
  tx.changed({ user: userIds }, SUBJECTS.memberships);
  await announceToStaff(tx, { boxId: box.id, userIds }, ...SHOWING_BALANCES);
};

export const editPlan = async (call) => {
  const { tx, box, params, body } = call;
  const [before, plan] = await Promise.all([findPlan(tx, box.id, params.id), updatePlan(tx, params.id, body)]);
  const types = addedTypes(before, plan);
  if (types.length > 0) await giveToHolders(call, plan, types);
  announcePlans(tx, box);
  return plan;
};

export const changePlan = async (call) => {
  const current = await findPlan(call.tx, call.box.id, call.params.id);
  return editPlan({ ...call, body: withChanges(planInput, current, withOneLength(call.body), 'plan') });
};

export const restorePlan = (call) => editPlan({ ...call, body: { archived: false } });

export const removePlan = async ({ tx, box, params }) => {
  const archived = !(await deleteUnsoldPlan(tx, params.id));
  if (archived) await updatePlan(tx, params.id, { archived });
  announcePlans(tx, box);
  return { archived };
};
