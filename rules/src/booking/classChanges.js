import moment from 'moment-timezone';
import { hasEnded, hasStarted } from '../classTimes.js';
import { forbidden, notFound, ruleRefusal } from '../refusal.js';
import { epochMs } from '../time.js';
import { reassignReservations } from './coverage.js';
import { notify } from './decide.js';
import { clashesOf, classDate, overlapFor } from './eligibility.js';
import { liveBookingsIn, sessionById } from './lookups.js';
import { moveTo, promote, tellMember } from './moves.js';
import { seatsInUse, seatsTaken } from './seats.js';

const COACH_FIELDS = ['workoutId', 'capacity'];

/** The part of a requested change that belongs to the class itself, if someone of that role may ask for it. */
export const ownFieldsOf = ({ scope, only, weekdays, times, until, ...fields }, role) => {
  const isCoachChange = scope === 'this' && Object.keys(fields).every((field) => COACH_FIELDS.includes(field));
  if (role !== 'admin' && !isCoachChange) throw forbidden("Coaches can change only a class's workout and capacity");
  return fields;
};

// A preview takes no lock, so its class can be deleted under it.
const requireClass = (state, id) => {
  const session = sessionById(state, id);
  if (!session) throw notFound('class');
  return session;
};

const membersIn = (state, session) => liveBookingsIn(state, session).flatMap(({ userId }) => userId ?? []);

const isRetimed = ({ before, session }) => before.start !== session.start || before.durationMin !== session.durationMin;

const applyEdit = (state, { id, ...fields }) => {
  const session = requireClass(state, id);
  const before = { ...session };
  Object.assign(session, fields);

  const taken = seatsTaken(session);
  if (session.capacity < before.capacity && session.capacity < taken) {
    const when = moment.tz(before.start, state.box.timeZone).format('D MMMM [at] HH:mm');
    const message = `${taken} spots are taken on ${when}, so the capacity cannot go below that`;
    throw ruleRefusal('capacity_below_seats', message, { capacity: message });
  }
  // One with no attendance may be in the past only by a slip, which must stay mendable.
  const wasHeld = session.tally.checked_in + session.tally.absent > 0;
  if (isRetimed({ before, session }) && hasEnded(before, state.now) && wasHeld) {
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
  const isPostponed = (isOtherDay || hasEnded(before, state.now)) && !hasStarted(session, state.now);
  const bookings = liveBookingsIn(state, session);
  for (const booking of bookings) {
    Object.assign(booking, { start: session.start, durationMin: session.durationMin });
    if (isPostponed) clearAttendance(state, booking, session);
  }
  return bookings.filter(({ userId }) => userId);
};

const cancelInvalid = (state, carried) => {
  const cancelFor = (booking, reason) => {
    tellMember(state, booking, 'booking_cancelled', { reason });
    moveTo(state, booking, 'cancelled');
  };
  const userIds = [...new Set(carried.map(({ userId }) => userId))];
  const clashes = new Set(userIds.flatMap((userId) => clashesOf(state, userId)));
  const clashing = carried.filter((booking) => clashes.has(booking));
  // Where two moved classes now collide, the member keeps the earlier one.
  for (const booking of clashing.sort((a, b) => epochMs(b.start) - epochMs(a.start))) {
    const claim = { userId: booking.userId, session: booking, ignoring: booking };
    if (overlapFor(state, claim)) cancelFor(booking, 'overlap');
  }
  for (const userId of userIds) {
    for (const booking of reassignReservations(state, userId)) cancelFor(booking, 'membership');
  }
};

const tellOfEdit = (state, { before, session }) => {
  if (hasEnded(before, state.now) && hasEnded(session, state.now)) return;
  const userIds = membersIn(state, session);
  if (isRetimed({ before, session })) {
    notify(state, userIds, 'class_moved', session, { previousStart: before.start, durationMin: session.durationMin });
  }
  if (before.coachId !== session.coachId) {
    notify(state, userIds, 'class_coach_changed', session, { coachId: session.coachId });
  }
};

const removeClass = (state, id) => {
  const session = requireClass(state, id);
  if (hasEnded(session, state.now)) throw ruleRefusal('class_finished', 'This class has finished, so it is kept');
  notify(state, membersIn(state, session), 'class_cancelled', session);
  for (const booking of liveBookingsIn(state, session)) moveTo(state, booking, 'cancelled');
  state.removedIds.push(id);
};

/** Deletes and edits classes as one change. An edit is a class's `id` with its new field values. */
export const changeClasses = (state, { edits = [], removedIds = [] }) => {
  for (const id of removedIds) removeClass(state, id);
  const applied = edits.map((edit) => applyEdit(state, edit));
  cancelInvalid(
    state,
    applied.filter(isRetimed).flatMap((edit) => carryBookings(state, edit)),
  );
  for (const edit of applied) tellOfEdit(state, edit);
  // Last, so that nobody is promoted into a seat that the same change takes away.
  for (const session of state.sessions) promote(state, session);
};

/** What an admin sees before confirming. */
export const impactOf = ({ editedIds, removedIds, notices, changes }) => ({
  classes: editedIds.length + removedIds.length,
  people: new Set(notices.flatMap(({ userIds }) => userIds)).size,
  cancellations: changes.filter(({ to }) => to === 'cancelled').length,
});
