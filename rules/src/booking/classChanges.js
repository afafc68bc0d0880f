import { hasEnded, hasStarted } from '../classTimes.js';
import { userIdsOf } from '../lists.js';
import { phrase } from '../phrases.js';
import { forbidden, notFound, ruleRefusal } from '../refusal.js';
import { epochMs, mondayOf, timeIn } from '../time.js';
import { isRetimed, isRetyped, tellOfAddition, tellOfEdit, tellOfRemoval } from './classNotices.js';
import { reassignReservations } from './coverage.js';
import { clashesOf, classDate, limitedPlanIdOf, overlapFor } from './eligibility.js';
import { liveBookingsIn, sessionById } from './lookups.js';
import { moveTo, promote, tellMember } from './moves.js';
import { reservesClass, seatsInUse, seatsTaken } from './seats.js';

const COACH_FIELDS = ['workoutId', 'workoutIds', 'capacity'];

/** `anchor` is the class that was opened. */
export const requireMayChange = (change, { role, userId, anchor, now }) => {
  if (role === 'admin') return;
  const { scope, only, weekdays, times, until, coachId = anchor.coachId, ...fields } = change;
  const isCoachChange = scope === 'this' && Object.keys(fields).every((field) => COACH_FIELDS.includes(field));
  if (!isCoachChange) throw forbidden("Coaches can change only a class's workout and capacity");
  if (coachId === anchor.coachId) return;
  if (anchor.coachId !== userId) throw forbidden('Coaches can hand over only their own classes');
  if (hasEnded(anchor, now)) throw forbidden('This class has finished, so only an admin can change its coach');
};

// A preview takes no lock, so its class can be deleted under it.
const requireClass = (state, id) => {
  const session = sessionById(state, id);
  if (!session) throw notFound('class');
  return session;
};

// One that nobody attended may be in the past only by a slip, which must stay mendable.
const tookPlace = (session, now) => hasEnded(session, now) && session.tally.checked_in > 0;

const applyEdit = (state, { id, ...fields }) => {
  const session = requireClass(state, id);
  const before = { ...session };
  Object.assign(session, fields);

  const taken = seatsTaken(session);
  if (session.capacity < before.capacity && session.capacity < taken) {
    const when = phrase`${{ dayMonth: classDate(state, before) }} at ${{ time: timeIn(before.start, state.box.timeZone) }}`;
    const message = phrase`${taken} spots are taken on ${when}, so the capacity cannot go below that`;
    throw ruleRefusal('capacity_below_seats', message, { capacity: message });
  }
  if (isRetimed({ before, session }) && tookPlace(before, state.now)) {
    throw ruleRefusal('class_finished', 'This class has finished, so its time cannot change');
  }
  return { before, session };
};

/** Being here or away today says nothing about another day. */
const clearAttendance = (state, booking, session) => {
  if (!booking.userId) moveTo(state, booking, 'cancelled');
  if (booking.status === 'checked_in') moveTo(state, booking, 'booked');
  if (booking.status === 'absent')
    moveTo(state, booking, seatsInUse(session) < session.capacity ? 'booked' : 'waitlisted');
};

const carryBookings = (state, { before, session }) => {
  const isOtherDay = classDate(state, before) !== classDate(state, session);
  const isOtherWeek = mondayOf(classDate(state, before)) !== mondayOf(classDate(state, session));
  const isPostponed = (isOtherDay || hasEnded(before, state.now)) && !hasStarted(session, state.now);
  const bookings = liveBookingsIn(state, session);
  for (const booking of bookings) {
    const hadClass = booking.status === 'checked_in' || reservesClass(booking, state.now);
    Object.assign(booking, { start: session.start, durationMin: session.durationMin });
    if (isPostponed) clearAttendance(state, booking, session);
    // A booking that reserved nothing, or enters another week of a limited plan, is paid for after the member's others.
    const needsNewPayer = !hadClass || (isOtherWeek && limitedPlanIdOf(state, booking));
    if (needsNewPayer && reservesClass(booking, state.now)) booking.membershipId = null;
  }
  return bookings.filter(({ userId }) => userId);
};

const cancelInvalid = (state, carried) => {
  const cancelFor = (booking, reason) => {
    tellMember(state, booking, 'booking_cancelled', { reason });
    moveTo(state, booking, 'cancelled');
  };
  const userIds = userIdsOf(carried);
  const clashes = new Set(userIds.flatMap((userId) => clashesOf(state, userId)));
  const clashing = carried.filter((booking) => clashes.has(booking));
  // Where two moved classes now collide, the member keeps the earlier one.
  for (const booking of clashing.sort((a, b) => epochMs(b.start) - epochMs(a.start))) {
    const claim = { userId: booking.userId, session: booking, ignoring: booking };
    if (overlapFor(state, claim)) cancelFor(booking, 'overlap');
  }
  for (const userId of userIds) {
    for (const { booking, reason } of reassignReservations(state, userId)) cancelFor(booking, reason);
  }
};

const removeClass = (state, id) => {
  const session = requireClass(state, id);
  if (tookPlace(session, state.now)) throw ruleRefusal('class_finished', 'This class has finished, so it is kept');
  tellOfRemoval(state, session);
  for (const booking of liveBookingsIn(state, session)) moveTo(state, booking, 'cancelled');
  state.removedIds.push(id);
  return session;
};

/**
 * Deletes and edits classes as one change, of which the classes that a series has `added` are part. An edit is a class's
 * `id` with its new field values. Answers with the classes `removed`, and those `edited` as { before, session }.
 */
export const changeClasses = (state, { edits = [], removedIds = [], added = [] }) => {
  const removed = removedIds.map((id) => removeClass(state, id));
  const edited = edits.map((edit) => applyEdit(state, edit));
  cancelInvalid(
    state,
    edited.filter((edit) => isRetimed(edit) || isRetyped(edit)).flatMap((edit) => carryBookings(state, edit)),
  );
  for (const edit of edited) tellOfEdit(state, edit);
  for (const session of added) tellOfAddition(state, session);
  // Last, so that nobody is promoted into a seat that the same change takes away.
  for (const session of state.sessions) promote(state, session);
  return { edited, removed };
};

/** Cancels every booking and promotes nobody. The closure tells each person once, so there are no notices here. */
export const closeClasses = (state, { sessionIds }) => {
  for (const id of sessionIds) {
    for (const booking of liveBookingsIn(state, { id })) {
      booking.isCancelledByClosure = true;
      moveTo(state, booking, 'cancelled');
    }
  }
};
