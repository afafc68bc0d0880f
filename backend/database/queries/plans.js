import { byName } from '@kettlehour/rules/lists';
import { assigned, inserted, sql } from '../sql.js';
import { isLiveSql } from './memberships.js';

const planFields = sql`p.id, p.box_id, p.name, p.price_minor, p.currency, p.duration_days, p.duration_months,
  p.class_count, p.classes_per_week, p.class_types, p.once_per_person, p.listed, p.terms, p.archived`;

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

const roughDays = ({ durationDays, durationMonths }) =>
  durationDays ?? (durationMonths ? durationMonths * 30.5 : NO_LIMIT);

// Unlimited plans from the shortest, then passes from the largest.
const byShelfOrder = (one, other) =>
  one.archived - other.archived ||
  (other.classCount ?? NO_LIMIT) - (one.classCount ?? NO_LIMIT) ||
  roughDays(one) - roughDays(other) ||
  byName(one, other);

/** Those that one person may see: the rules' `isShownTo`. */
export const listPlansOnSale = async (db, boxId, userId) => {
  const plans = await db.all`
    SELECT ${planFields} FROM plans p
    WHERE p.box_id = ${boxId} AND NOT p.archived AND (p.listed OR p.id = ANY(ARRAY(
      SELECT plan_id FROM memberships WHERE user_id = ${userId} AND status = 'active')))`;
  return plans.sort(byShelfOrder);
};

export const listPlansWithSales = async (db, boxId, today) => {
  const plans = await db.all`
    SELECT ${planFields}, coalesce(live.holders, 0) AS holders,
      EXISTS (SELECT FROM memberships WHERE plan_id = p.id) AS sold
    FROM plans p LEFT JOIN (
      SELECT plan_id, count(DISTINCT user_id) AS holders FROM memberships
      WHERE box_id = ${boxId} AND ${isLiveSql(today)}
      GROUP BY plan_id
    ) live ON live.plan_id = p.id
    WHERE p.box_id = ${boxId}`;
  return plans.sort(byShelfOrder);
};

export const findPlan = (db, boxId, id) => db.one`
  SELECT ${planFields} FROM plans p WHERE p.id = ${id} AND p.box_id = ${boxId}`;

export const insertPlan = (db, plan) => db.one`INSERT INTO plans AS p ${inserted(plan)} RETURNING ${planFields}`;

export const updatePlan = (db, id, changes) => db.one`
  UPDATE plans p SET ${assigned(changes)} WHERE p.id = ${id} RETURNING ${planFields}`;

export const deleteUnsoldPlan = async (db, id) =>
  (await db.run`DELETE FROM plans p WHERE id = ${id} AND NOT EXISTS (SELECT FROM memberships WHERE plan_id = p.id)`) >
  0;
