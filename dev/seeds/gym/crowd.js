import { overlapFor, classDate, payerFor } from '@kettlehour/rules/booking/eligibility';
import { sessionOf } from '@kettlehour/rules/booking/lookups';
import { addBooking, moveTo } from '@kettlehour/rules/booking/moves';
import { spotsLeft } from '@kettlehour/rules/booking/seats';
import { hasEnded, isCheckInOpen } from '@kettlehour/rules/classTimes';
import { freeClasses } from '@kettlehour/rules/memberships';
import { dateIn, DAY_MS, daysBetween, epochMs, timeIn, weekdayOf } from '@kettlehour/rules/time';
import { NORTHSIDE } from './boxes.js';
import { chance, demoId } from './chance.js';
import { JON, MAYA } from './people.js';

// Steps of the booking rules, so that seats, balances and the ledger come out as in real use.

const ABSENT_SHARE = 0.07;
const EXTRA_CLASS_DEMAND = 0.75;
const MAYA_STREAK_DAYS = 9;
const JON_KEEPS_CLASSES = 3;

/** The id of a class that the seed adds outside the timetable. */
export const extraClassId = (start) => demoId('class', start);

export const demandFor = (box, { id, seriesId, start }) =>
  id === extraClassId(start) ? EXTRA_CLASS_DEMAND : box.timetable.find((series) => series.id === seriesId)?.demand;

const bookingIdOf = ({ sessionId, userId }) => demoId('booking', sessionId, userId);

const daysAhead = (state, session) => daysBetween(dateIn(state.now, state.box.timeZone), classDate(state, session));

const turnout = ({ userId, start }) =>
  userId !== MAYA.id && chance('absent', userId, start) < ABSENT_SHARE ? 'absent' : 'checked_in';

/** Maya has a streak behind her, a class to check into now, a seat to switch and a waitlist place. */
const mayaWants = (state, session, demand) => {
  const days = daysAhead(state, session);
  const date = classDate(state, session);
  const time = timeIn(session.start, state.box.timeZone);
  if (state.box.id !== NORTHSIDE.id) return days === 5 && time === '06:30';
  if (isCheckInOpen(session, state.now)) return session.workoutId != null;
  if (demand > 1) return days === 1;
  if (time !== '07:00' && time !== '09:00') return false;
  if (days > 0) return [1, 3, 7].includes(days);
  if (weekdayOf(date) === 7 || days === -MAYA_STREAK_DAYS - 1) return false;
  return days >= -MAYA_STREAK_DAYS || chance('maya', date) < 0.7;
};

const enrol = (state, session, person) => {
  const claim = { session, userId: person.id };
  const payer = payerFor(state, claim);
  if (!payer || (person === JON && freeClasses(payer) <= JON_KEEPS_CLASSES) || overlapFor(state, claim)) return false;

  const booking = addBooking(state, claim);
  booking.id = bookingIdOf(booking);
  booking.createdAt = new Date(Math.min(epochMs(state.now), epochMs(session.start) - DAY_MS)).toISOString();
  const isEarlyBird = person !== MAYA && isCheckInOpen(session, state.now) && chance('early', booking.id) < 0.4;
  if (spotsLeft(session) === 0) moveTo(state, booking, 'waitlisted', payer);
  else if (hasEnded(session, state.now)) moveTo(state, booking, turnout(booking), payer);
  else moveTo(state, booking, isEarlyBird ? 'checked_in' : 'booked', payer);
  return true;
};

/** Fills an empty class. `visits` counts each person's classes per day, which keeps doubles rare. */
export const fillClass = (state, { session, demand, people, visits }) => {
  const days = daysAhead(state, session);
  const isOver = hasEnded(session, state.now);
  const visitKey = (person) => `${person.id} ${days}`;
  const isAround = (person) => (isOver ? -days >= (person.awayDays ?? 0) : person !== JON && !(person.awayDays > 1));
  const eagerness = (person) =>
    Math.log(chance('wants', person.id, session.start)) /
    (person.keenness * 0.1 ** (visits.get(visitKey(person)) ?? 0));

  const queue = people
    .filter((person) => person !== MAYA && person.id !== session.coachId && isAround(person))
    .map((person) => ({ person, eagerness: eagerness(person) }))
    .sort((a, b) => b.eagerness - a.eagerness)
    .map(({ person }) => person);

  const wanted = Math.round(session.capacity * demand * (0.85 + 0.3 * chance('demand', session.start)));
  const size = isOver ? Math.min(wanted, session.capacity) : wanted;
  const mayaPlace = mayaWants(state, session, demand) ? Math.min(size - 1, demand > 1 ? session.capacity + 1 : 3) : -1;
  for (let place = 0; place < size; place += 1) {
    if (place === mayaPlace) queue.unshift(MAYA);
    while (queue.length > 0 && !enrol(state, session, queue[0])) queue.shift();
    const person = queue.shift();
    if (person) visits.set(visitKey(person), (visits.get(visitKey(person)) ?? 0) + 1);
  }
};

/** The seed's own bookings in classes that have ended since become attendance. */
export const settleEnded = (state) => {
  for (const booking of state.bookings) {
    const session = sessionOf(state, booking);
    const isDue = session && booking.status === 'booked' && hasEnded(session, state.now);
    if (!isDue || booking.id !== bookingIdOf(booking)) continue;
    const payer = payerFor(state, { session, userId: booking.userId, ignoring: booking });
    moveTo(state, booking, payer ? turnout(booking) : 'absent', payer);
  }
};
