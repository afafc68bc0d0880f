import { zoneOffsets } from '@kettlehour/rules/time';
import { sql } from './sql.js';

const ALWAYS = { from: '1970-01-01', before: '2200-01-01' };

/**
 * The wall-clock time of an `instant` in `period`, for SQL that sums by local day or hour. The offsets come from the
 * rules, because PostgreSQL's own zone data may be older or lack the zone's name.
 */
export const localTime = (instant, timeZone, period = ALWAYS) => {
  const { changes, offsets } = zoneOffsets(timeZone, period);
  const span = sql`width_bucket(${instant}, ${changes.map((ms) => new Date(ms))}::timestamptz[]) + 1`;
  return sql`(${instant} + (${offsets}::float8[])[${span}] * interval '1 minute')::timestamp`;
};
