import moment from 'moment-timezone';
import { hasEnded, hasStarted } from '../classTimes.js';
import { forbidden, notFound, ruleRefusal } from '../refusal.js';
import { epochMs } from '../time.js';
import { reassignHolds } from './coverage.js';
import { byId, liveBookingsIn, notify } from './draft.js';
import { clashFor, classDate } from './eligibility.js';
import { moveTo, promote, tellMember } from './moves.js';
import { claimsTime, seatsInUse, seatsTaken } from './seats.js';

const COACH_FIELDS = ['workoutId', 'capacity'];

/** The part of a requested change that belongs to the class itself, if someone of that role may ask for it. */
export const ownFieldsOf = ({ scope, only, weekdays, times, until, ...fields }, role) => {
  const isCoachChange = scope === 'this' && Object.keys(fields).every((field) => COACH_FIELDS.includes(field));
  if (role !== 'admin' && !isCoachChange) throw forbidden("Coaches can change only a class's workout and capacity");
  return fields;
};

// A preview takes no lock, so its class can be deleted under it.
const requireClass = (draft, id) => {
  const session = byId(draft.sessions, id);
  if (!session) throw notFound('class');
  return session;
};

const membersIn = (draft, session) => liveBookingsIn(draft, session).flatMap(({ userId }) => userId ?? []);

const isRetimed = ({ before, session }) => before.start !== session.start || before.durationMin !== session.durationMin;

const applyEdit = (draft, { id, ...fields }) => {
  const session = requireClass(draft, id);
  const before = { ...session };
  Object.assign(session, fields);

  const taken = seatsTaken(session);
  if (session.capacity < before.capacity && session.capacity < taken) {
    const when = moment.tz(before.start, draft.box.timeZone).format('D MMMM [at] HH:mm');
    const message = `${taken} spots are taken on ${when}, so the capacity cannot go below that`;
    throw ruleRefusal('capacity_below_seats', message, { capacity: message });
  }
  // One with no attendance may be in the past only by a slip, which must stay mendable.
  const wasHeld = session.tally.checked_in + session.tally.absent > 0;
  if (isRetimed({ before, session }) && hasEnded(before, draft.now) && wasHeld) {
    throw ruleRefusal('class_finished', 'This class has finished, so its time cannot change');
  }
  return { before, session };
};

/** Being here or away today says nothing about another day. */
const clearAttendance = (draft, booking, session) => {
  if (!booking.userId) moveTo(draft, booking, 'cancelled');
  if (booking.status === 'checked_in') moveTo(draft, booking, 'booked');
  if (booking.status === 'absent')
    moveTo(draft, booking, seatsInUse(session) < session.capacity ? 'booked' : 'waitlisted');
};

const carryBookings = (draft, { before, session }) => {
  const isOtherDay = classDate(draft, before) !== classDate(draft, session);
  const isPostponed = (isOtherDay || hasEnded(before, draft.now)) && !hasStarted(session, draft.now);
  const bookings = liveBookingsIn(draft, session);
  for (const booking of bookings) {
    Object.assign(booking, { start: session.start, durationMin: session.durationMin });
    if (isPostponed) clearAttendance(draft, booking, session);
  }
  return bookings.filter(({ userId }) => userId);
};

const cancelInvalid = (draft, carried) => {
  const cancelFor = (booking, reason) => {
    tellMember(draft, booking, 'booking_cancelled', { reason });
    moveTo(draft, booking, 'cancelled');
  };
  // Where two moved classes now collide, the member keeps the earlier one.
  for (const booking of carried.sort((a, b) => epochMs(b.start) - epochMs(a.start))) {
    const claim = { userId: booking.userId, session: booking, ignoring: booking };
    if (claimsTime(booking) && clashFor(draft, claim)) cancelFor(booking, 'overlap');
  }
  for (const userId of new Set(carried.map((booking) => booking.userId))) {
    for (const booking of reassignHolds(draft, userId)) cancelFor(booking, 'membership');
  }
};

const tellOfEdit = (draft, { before, session }) => {
  if (hasEnded(before, draft.now) && hasEnded(session, draft.now)) return;
  const userIds = membersIn(draft, session);
  if (isRetimed({ before, session })) {
    notify(draft, userIds, 'class_moved', session, { previousStart: before.start, durationMin: session.durationMin });
  }
  if (before.coachId !== session.coachId) {
    notify(draft, userIds, 'class_coach_changed', session, { coachId: session.coachId });
  }
};

const removeClass = (draft, id) => {
  const session = requireClass(draft, id);
  if (hasEnded(session, draft.now)) throw ruleRefusal('class_finished', 'This class has finished, so it is kept');
  notify(draft, membersIn(draft, session), 'class_cancelled', session);
  for (const booking of liveBookingsIn(draft, session)) moveTo(draft, booking, 'cancelled');
  draft.removedIds.push(id);
};

/** Deletes and edits classes as one change. An edit is a class's `id` with its new field values. */
export const changeClasses = (draft, { edits = [], removedIds = [] }) => {
  for (const id of removedIds) removeClass(draft, id);
  const applied = edits.map((edit) => applyEdit(draft, edit));
  cancelInvalid(
    draft,
    applied.filter(isRetimed).flatMap((edit) => carryBookings(draft, edit)),
  );
  for (const edit of applied) tellOfEdit(draft, edit);
  // Last, so that nobody is promoted into a seat that the same change takes away.
  for (const session of draft.sessions) promote(draft, session);
};

/** What an admin sees before confirming. */
export const impactOf = ({ editedIds, removedIds, notices, changes }) => ({
  classes: editedIds.length + removedIds.length,
  people: new Set(notices.flatMap(({ userIds }) => userIds)).size,
  cancellations: changes.filter(({ to }) => to === 'cancelled').length,
});
