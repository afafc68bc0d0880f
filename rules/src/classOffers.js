import { bookingOpensOn, hasEnded, hasStarted, isCheckInOpen } from './classTimes.js';
import { dateIn } from './time.js';

// What the app offers on a class, read from schedule items. The server has the last word.

const canGiveUp = (session, now) => {
  const status = session.myBooking?.status;
  return status === 'waitlisted' ? !hasEnded(session, now) : status === 'booked' && !hasStarted(session, now);
};

export const offersFor = (session, { sameDay = [], box, now }) => {
  const opensOn = bookingOpensOn(session, box);
  const isAhead = !session.myBooking && !hasStarted(session, now);
  const isEarly = isAhead && opensOn !== null && opensOn > dateIn(now, box.timeZone);
  const book = isAhead && !isEarly;
  return {
    book,
    opensOn: isEarly ? opensOn : null,
    switchFrom: book && session.spotsLeft > 0 ? sameDay.filter((other) => canGiveUp(other, now)) : [],
    cancel: canGiveUp(session, now),
    checkIn: session.myBooking?.status === 'booked' && isCheckInOpen(session, now),
    isOver: hasEnded(session, now),
  };
};

/** Whether someone else would move into my seat or waitlist place, so that I could not have it back. */
export const isContested = ({ myBooking, waitlistCount }) => waitlistCount > (myBooking.waitPos ?? 0);

/** A switch needs no question when all it can give up is one seat, which could be had back. */
export const isPlainSwitch = (sources) =>
  sources.length === 1 && sources[0].myBooking.status === 'booked' && !isContested(sources[0]);
