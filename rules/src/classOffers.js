import { bookingOpensOn, hasEnded, hasStarted, isCheckInOpen } from './classTimes.js';
import { dateIn } from './time.js';

// What the app offers on a class, read from schedule items. The server has the last word.

const canGiveUp = (session, now) =>
  ['booked', 'waitlisted'].includes(session.myBooking?.status) && !hasStarted(session, now);

/** That day's seats; with none, that day's waitlist places. */
const switchSources = (sameDay, now) => {
  const open = sameDay.filter((session) => canGiveUp(session, now));
  const seats = open.filter(({ myBooking }) => myBooking.status === 'booked');
  return seats.length > 0 ? seats : open;
};

export const offersFor = (session, { sameDay = [], box, now }) => {
  const opensOn = bookingOpensOn(session, box);
  const isAhead = !session.myBooking && !hasStarted(session, now);
  const isEarly = isAhead && opensOn !== null && opensOn > dateIn(now, box.timeZone);
  const book = isAhead && !isEarly;
  return {
    book,
    opensOn: isEarly ? opensOn : null,
    switchFrom: book && session.spotsLeft > 0 ? switchSources(sameDay, now) : [],
    cancel: canGiveUp(session, now),
    checkIn: session.myBooking?.status === 'booked' && isCheckInOpen(session, now),
    isOver: hasEnded(session, now),
  };
};

/** Whether someone else would move into my seat or waitlist place, so that I could not have it back. */
export const isContested = ({ myBooking, waitlistCount }) => waitlistCount > (myBooking.waitPos ?? 0);
