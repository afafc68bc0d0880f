import { sessionOf } from '@kettlehour/rules/booking/draft';
import { clashFor, classDate, payerFor } from '@kettlehour/rules/booking/eligibility';
import { addBooking, moveTo } from '@kettlehour/rules/booking/moves';
import { spotsLeft } from '@kettlehour/rules/booking/seats';
import { hasEnded, isCheckInOpen } from '@kettlehour/rules/classTimes';
import { freeClasses } from '@kettlehour/rules/memberships';
import { dateIn, DAY_MS, daysBetween, epochMs, timeIn, weekdayOf } from '@kettlehour/rules/time';
import { NORTHSIDE } from './boxes.js';
import { chance, demoId } from './chance.js';
import { JON, MAYA } from './people.js';

// Steps on a draft of the booking rules, so that seats, balances and the ledger come out as in real use.

const ABSENT_SHARE = 0.07;
const EXTRA_CLASS_DEMAND = 0.75;
const MAYA_STREAK_DAYS = 9;
const JON_KEEPS_CLASSES = 3;

/** The id of a class that the seed adds outside the timetable. */
export const extraClassId = (start) => demoId('class', start);

export const demandFor = (box, { id, seriesId, start }) =>
  id === extraClassId(start) ? EXTRA_CLASS_DEMAND : box.timetable.find((series) => series.id === seriesId)?.demand;

const bookingIdOf = ({ sessionId, userId }) => demoId('booking', sessionId, userId);

const daysAhead = (draft, session) => daysBetween(dateIn(draft.now, draft.box.timeZone), classDate(draft, session));

const turnout = ({ userId, start }) =>
  userId !== MAYA.id && chance('absent', userId, start) < ABSENT_SHARE ? 'absent' : 'checked_in';

/** Maya has a streak behind her, a class to check into now, a seat to switch and a waitlist place. */
const mayaWants = (draft, session, demand) => {
  const days = daysAhead(draft, session);
  const date = classDate(draft, session);
  const time = timeIn(session.start, draft.box.timeZone);
  if (draft.box.id !== NORTHSIDE.id) return days === 5 && time === '06:30';
  if (isCheckInOpen(session, draft.now)) return session.workoutId != null;
  if (demand > 1) return days === 1;
  if (time !== '07:00' && time !== '09:00') return false;
  if (days > 0) return [1, 3, 7].includes(days);
  if (weekdayOf(date) === 7 || days === -MAYA_STREAK_DAYS - 1) return false;
  return days >= -MAYA_STREAK_DAYS || chance('maya', date) < 0.7;
};

const enrol = (draft, session, person) => {
  const claim = { session, userId: person.id };
  const payer = payerFor(draft, claim);
  if (!payer || (person === JON && freeClasses(payer) <= JON_KEEPS_CLASSES) || clashFor(draft, claim)) return false;

  const booking = addBooking(draft, claim);
  booking.id = bookingIdOf(booking);
  booking.createdAt = new Date(Math.min(epochMs(draft.now), epochMs(session.start) - DAY_MS)).toISOString();
  const isEarlyBird = person !== MAYA && isCheckInOpen(session, draft.now) && chance('early', booking.id) < 0.4;
  if (spotsLeft(session) === 0) moveTo(draft, booking, 'waitlisted', payer);
  else if (hasEnded(session, draft.now)) moveTo(draft, booking, turnout(booking), payer);
  else moveTo(draft, booking, isEarlyBird ? 'checked_in' : 'booked', payer);
  return true;
};

/** Fills an empty class. `visits` counts each person's classes per day, which keeps doubles rare. */
export const fillClass = (draft, { session, demand, people, visits }) => {
  const days = daysAhead(draft, session);
  const isOver = hasEnded(session, draft.now);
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
  const mayaPlace = mayaWants(draft, session, demand) ? Math.min(size - 1, demand > 1 ? session.capacity + 1 : 3) : -1;
  for (let place = 0; place < size; place += 1) {
    if (place === mayaPlace) queue.unshift(MAYA);
    while (queue.length > 0 && !enrol(draft, session, queue[0])) queue.shift();
    const person = queue.shift();
    if (person) visits.set(visitKey(person), (visits.get(visitKey(person)) ?? 0) + 1);
  }
};

/** The seed's own bookings in classes that have ended since become attendance. */
export const settleEnded = (draft) => {
  for (const booking of draft.bookings) {
    const session = sessionOf(draft, booking);
    const isDue = session && booking.status === 'booked' && hasEnded(session, draft.now);
    if (!isDue || booking.id !== bookingIdOf(booking)) continue;
    const payer = payerFor(draft, { session, userId: booking.userId, ignoring: booking });
    moveTo(draft, booking, payer ? turnout(booking) : 'absent', payer);
  }
};
