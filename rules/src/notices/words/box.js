import { formatMonth } from '../../formats.js';
import { classCountText } from '../../words.js';
import { describeClass, sentences } from './phrases.js';

const CHEERED = { pr: 'PR', podium: 'podium', checkin: 'check-in', champion: 'month' };

const describeRemoval = ({ bookings }) => {
  const cancelled = bookings === 1 ? 'Your booking is cancelled. ' : `Your ${bookings} bookings are cancelled. `;
  return `An admin removed you. ${bookings > 0 ? cancelled : ''}Any membership you had there has ended.`;
};

const onDays = ({ from, to }, formats) => {
  const [first, last] = [from, to].map(formats.shortDay);
  return from === to ? `on ${first}` : `from ${first} to ${last}`;
};

const describeClosure = ({ reason, bookings, coached }) =>
  sentences(
    /[.!?…]$/.test(reason) ? reason : `${reason}.`,
    bookings > 0 && `${bookings === 1 ? 'Your booking is' : `Your ${bookings} bookings are`} cancelled, at no cost.`,
    coached > 0 && `${coached === 1 ? 'The class you coach is' : `The ${coached} classes you coach are`} off.`,
  );

const describeReopening = ({ bookings, coached }) =>
  sentences(
    'The box is open after all.',
    bookings > 0 && `To get your ${bookings === 1 ? 'place' : `${bookings} places`} back, book again.`,
    coached > 0 && `You coach ${classCountText(coached)} again.`,
  );

export const BOX_WORDS = {
  announcement: {
    title: (data, notice) =>
      data.sessionId
        ? `${notice.personName} about ${describeClass(data, notice)}`
        : `Message from ${notice.personName}`,
    body: ({ text }) => text,
    next: 'A reply to this e-mail does not reach the sender.',
  },
  closure: {
    title: (data, { formats }) => `Closed ${onDays(data, formats)}`,
    body: describeClosure,
    next: 'The schedule in the app shows when the box is open again.',
  },
  reopened: {
    title: (data, { formats }) => `Classes are back ${onDays(data, formats)}`,
    body: describeReopening,
    next: 'The classes are on the schedule in the app.',
  },
  records_merged: {
    title: () => 'Your earlier records are here',
    body: () => 'The memberships, visits and results that your box kept for you are now part of your account.',
  },
  box_handed_over: {
    title: () => "You're now an admin",
    body: ({ boxName }) => `${boxName} has been handed over to you.`,
  },
  removed_from_box: {
    title: ({ boxName }) => `You're no longer in ${boxName}`,
    body: describeRemoval,
    next: 'Your account, timer history, PRs and body measures stay with you. To join again, ask the box to let you back.',
  },
  box_closed: {
    title: ({ boxName }) => `${boxName} has closed`,
    body: () => 'Your bookings and memberships there have ended.',
    next: 'Your account, timer history, PRs and body measures stay with you.',
  },
  cheer: {
    title: () => 'You got a cheer',
    body: ({ itemKind }, { personName }) => `${personName} cheered your ${CHEERED[itemKind]}.`,
  },
  podium: {
    title: () => 'You made the podium',
    body: (data, notice) => `${['First', 'Second', 'Third'][data.rank - 1]} in ${describeClass(data, notice)}.`,
  },
  champion: {
    title: ({ won }) => (won ? "You're Athlete of the Month" : 'New Athlete of the Month'),
    body: ({ month, won }) =>
      won
        ? `You won ${formatMonth(month)}. Your champion card is ready to share.`
        : `${formatMonth(month)} has its champion. See who joins the hall of fame.`,
  },
};
