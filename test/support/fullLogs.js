import { QUOTAS } from '@kettlehour/rules/quotas';
import { timerSession } from './timerSessions.js';

/** Fills a person's empty logs to their quotas. */
export const fillLogs = (db, userId) => db.run`
  WITH entries AS (
    INSERT INTO logbook_entries (version, user_id, movement_id, kind, value, unit, date, note, logged_at)
    SELECT n, ${userId}, (SELECT id FROM movements WHERE name = 'Back Squat' AND user_id IS NULL),
      '1rm', 100, 'kg', date '2027-01-01' - n, 'Felt "heavy" today', '2027-01-01'
    FROM generate_series(1, ${QUOTAS.logbookEntries.most}) n
  ), readings AS (
    INSERT INTO body_metrics (id, user_id, kind, value, unit, date)
    SELECT gen_random_uuid(), ${userId}, 'weight', 80, 'kg', date '2027-01-01' - n
    FROM generate_series(1, ${QUOTAS.bodyMetrics.most}) n)
  INSERT INTO timer_sessions (user_id, id, mode, config, at, date, elapsed_sec, splits)
  SELECT ${userId}, gen_random_uuid(), 'amrap', ${JSON.stringify(timerSession().config)}, date '2027-01-01' - n / 2,
    date '2027-01-01' - n / 2, 720, '{200,230,250}'
  FROM generate_series(1, ${QUOTAS.timerSessions.most}) n`;
