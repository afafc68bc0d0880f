import { dateIn, monthOf, startOfDay, timeZoneNames } from '@kettlehour/rules/time';
import { sql } from '../sql.js';

const KNOWN_ZONES = new Set(timeZoneNames());

/**
 * The open boxes, each with its `today` and the instant of its `month_start`, for SQL that picks those with work due.
 * Both are NULL in a zone that the rules lack.
 */
export const boxesWithDates = async (db, now) => {
  const inUse = await db.all`SELECT DISTINCT time_zone FROM boxes`;
  const zones = inUse.map(({ timeZone }) => timeZone).filter((zone) => KNOWN_ZONES.has(zone));
  const dates = zones.map((zone) => dateIn(now, zone));
  const monthStarts = zones.map((zone, index) => startOfDay(`${monthOf(dates[index])}-01`, zone));
  return sql`(
    SELECT * FROM boxes
    LEFT JOIN unnest(${zones}::text[], ${dates}::date[], ${monthStarts}::timestamptz[])
      AS dates (time_zone, today, month_start) USING (time_zone)
    WHERE NOT closed)`;
};
