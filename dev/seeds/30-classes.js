import { checkInOpensAt, isCheckInOpen } from '@kettlehour/rules/classTimes';
import { usualMain } from '@kettlehour/rules/parts';
import { startSeries } from '@kettlehour/rules/series/fill';
import { slotDate } from '@kettlehour/rules/series/slots';
import { addDays, dateIn, epochMs, MINUTE_MS, timeIn } from '@kettlehour/rules/time';
import { listMovements } from '../../backend/database/queries/movements.js';
import { insertWorkout } from '../../backend/database/queries/workouts.js';
import { extendSeriesOf, saveSeries } from '../../backend/services/series.js';
import { BOXES, HISTORY_DAYS, NORTHSIDE } from './gym/boxes.js';
import { extraClassId } from './gym/crowd.js';
import { partsOfDay, programmedTypes } from './gym/days.js';
import { DANA } from './gym/people.js';
import { workoutIdOf, WORKOUTS } from './gym/workouts.js';

const PROGRAMMED_DAYS = 14;
const QUARTER_MS = 15 * MINUTE_MS;
const HOUR_MS = 60 * MINUTE_MS;
const [FIRST_START, LAST_START] = ['06:00', '21:00'];

export const seed = async ({ tx, now }) => {
  for (const box of BOXES) {
    const { id: boxId, timeZone } = box;
    const from = addDays(dateIn(now, timeZone), -HISTORY_DAYS);
    for (const { demand, ...series } of box.timetable) {
      await saveSeries(tx, startSeries({ ...series, boxId, from }, { now, timeZone }));
    }
  }
};

const stockLibrary = async (tx, box) => {
  const missing = await tx.all`
    SELECT wanted.id FROM boxes, unnest(${WORKOUTS.map((workout) => workoutIdOf(box, workout))}::uuid[]) wanted (id)
    WHERE boxes.id = ${box.id} AND NOT closed AND NOT EXISTS (SELECT FROM workouts WHERE id = wanted.id)`;
  const movementIds = new Map((await listMovements(tx, null)).map(({ name, id }) => [name, id]));
  for (const { movement, ...workout } of WORKOUTS) {
    const id = workoutIdOf(box, workout);
    if (!missing.some((row) => row.id === id)) continue;
    await insertWorkout(tx, { ...workout, id, boxId: box.id, movementId: movementIds.get(movement) });
  }
};

const idsOf = (parts) => [usualMain(parts).id, parts.map(({ id }) => id)];

const programme = async (tx, box, now) => {
  const blank = await tx.all`
    SELECT id, type, slot FROM classes
    WHERE series_id = ANY(${box.timetable.map(({ id }) => id)}) AND type = ANY(${programmedTypes(box)})
      AND workout_id IS NULL AND version = 0 AND slot < ${addDays(dateIn(now, box.timeZone), PROGRAMMED_DAYS)}`;
  await Promise.all(
    blank.map(({ id, type, slot }) => {
      const [workoutId, workoutIds] = idsOf(partsOfDay(box, type, slotDate(slot)));
      return tx.run`UPDATE classes SET workout_id = ${workoutId}, workout_ids = ${workoutIds} WHERE id = ${id}`;
    }),
  );
};

/** While the gym is open, some class is open for check-in until the next top-up. */
const ensureClassNow = async (tx, box, now) => {
  const nextTopUp = epochMs(now) + HOUR_MS;
  const nearby = await tx.all`
    SELECT starts_at AS start, duration_min FROM classes
    WHERE box_id = ${box.id} AND workout_id IS NOT NULL AND ends_at > ${now} ORDER BY starts_at LIMIT 10`;
  if (nearby.some((session) => checkInOpensAt(session) <= epochMs(now) && isCheckInOpen(session, nextTopUp))) return;

  // Up to half an hour from now, but still today.
  const lastQuarter = epochMs(now) - (epochMs(now) % QUARTER_MS);
  const today = dateIn(now, box.timeZone);
  const startMs = [2, 1, 0]
    .map((quarters) => lastQuarter + quarters * QUARTER_MS)
    .find((ms) => dateIn(ms, box.timeZone) === today);
  const time = timeIn(startMs, box.timeZone);
  if (time < FIRST_START || time > LAST_START) return;

  const [start, end] = [startMs, lastQuarter + 2 * QUARTER_MS + HOUR_MS].map((ms) => new Date(ms).toISOString());
  const [workoutId, workoutIds] = idsOf(partsOfDay(box, 'WOD', today));
  await tx.run`
    INSERT INTO classes (id, box_id, type, coach_id, starts_at, ends_at, capacity, workout_id, workout_ids)
    SELECT ${extraClassId(start)}, box_id, 'WOD', user_id, ${start}, ${end}, 16, ${workoutId}, ${workoutIds}
    FROM box_members WHERE box_id = ${box.id} AND user_id = ${DANA.id} AND role <> 'member'
      AND NOT EXISTS (SELECT FROM closures WHERE box_id = ${box.id} AND ${today} BETWEEN from_date AND to_date)
    ON CONFLICT (id) DO NOTHING`;
};

export const topUp = async ({ tx, now }) => {
  for (const box of BOXES) {
    await extendSeriesOf(tx, box.id);
    await stockLibrary(tx, box);
    await programme(tx, box, now);
  }
  await ensureClassNow(tx, NORTHSIDE, now);
};
