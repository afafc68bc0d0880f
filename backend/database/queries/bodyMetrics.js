import { inserted, sql } from '../sql.js';

const FIELDS = sql`id, user_id, kind, label, value, unit, date`;

export const listBodyMetrics = (db, userId) => db.all`
  SELECT ${FIELDS} FROM body_metrics WHERE user_id = ${userId} ORDER BY arrival`;

/** Undefined when the id is someone else's. */
export const upsertBodyMetric = (db, metric) => db.one`
  INSERT INTO body_metrics ${inserted(metric)}
  ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, label = excluded.label, value = excluded.value,
    unit = excluded.unit, date = excluded.date
  WHERE body_metrics.user_id = excluded.user_id RETURNING ${FIELDS}`;

export const relabelBodyMetrics = (db, ids, label) => db.run`
  UPDATE body_metrics SET label = ${label} WHERE id = ANY(${ids}) AND kind = 'other'`;

export const deleteBodyMetric = (db, userId, id) => db.run`
  DELETE FROM body_metrics WHERE id = ${id} AND user_id = ${userId}`;
