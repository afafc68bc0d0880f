import { liveBookingsIn, personById, sessionById } from '@kettlehour/rules/booking/lookups';
import { isCheckInOpen } from '@kettlehour/rules/classTimes';
import { saveOutcome } from '../../backend/database/queries/bookingState.js';
import { planChange } from '../../backend/services/bookingChanges.js';
import { BOXES } from './gym/boxes.js';
import { demandFor, fillClass, settleEnded } from './gym/crowd.js';
import { MAYA } from './gym/people.js';

/** By start, except that of the classes now open the latest fills first, so that no earlier one takes its people. */
const inFillingOrder = (classes, now) => {
  const open = classes.filter((session) => isCheckInOpen(session, now));
  return classes.map((session) => (open.includes(session) ? open.at(-1 - open.indexOf(session)) : session));
};

/** Maya's weekly classes are booked a week before the crowd comes. */
const awaitsCrowd = (state, session) => {
  const booked = liveBookingsIn(state, session);
  return session.version === booked.length && booked.every(({ userId }) => userId === MAYA.id);
};

const fillBox = async (tx, box, since) => {
  const rows = await tx.all`
    SELECT id, series_id, starts_at AS start, duration_min FROM classes
    WHERE box_id = ${box.id} AND ends_at > ${since ?? '-infinity'} AND starts_at < ${tx.now}::timestamptz + interval '8 days'
      AND NOT closed
    ORDER BY starts_at`;
  const classes = rows.filter((row) => demandFor(box, row));
  const scope = { boxId: box.id, userIds: box.people.map(({ id }) => id), sessionIds: classes.map(({ id }) => id) };

  const outcome = await planChange(tx, scope, (state) => {
    settleEnded(state);
    const people = box.people.filter(({ id }) => personById(state, id)?.role);
    const visits = new Map();
    for (const row of inFillingOrder(classes, tx.now)) {
      const session = sessionById(state, row.id);
      if (awaitsCrowd(state, session)) fillClass(state, { session, demand: demandFor(box, row), people, visits });
    }
  });

  // Stored without cards or notices: later seeds make the history that follows from it.
  await saveOutcome(tx, outcome);
  await tx.run`
    UPDATE membership_ledger line SET at = least(c.starts_at, line.at), by_user_id = c.coach_id
    FROM classes c WHERE c.id = line.session_id AND line.at = ${tx.now} AND line.by_user_id IS NULL`;
};

export const topUp = async ({ tx, since }) => {
  for (const box of BOXES) await fillBox(tx, box, since);
};
