import { SUBJECTS } from '@kettlehour/rules/events';
import { withChanges } from '@kettlehour/rules/inputs/changes';
import { planInput, withOneLength } from '@kettlehour/rules/inputs/memberships';
import { dateIn } from '@kettlehour/rules/time';
import {
  deleteUnsoldPlan,
  findPlan,
  insertPlan,
  listPlansOnSale,
  listPlansWithSales,
  updatePlan,
} from '../database/queries/plans.js';
import { requireRoom } from '../services/quotas.js';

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

export const editPlan = ({ tx, box, params, body }) => {
  announcePlans(tx, box);
  return updatePlan(tx, params.id, body);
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
