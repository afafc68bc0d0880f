import { dateIn } from '../../time.js';
import { classCountText } from '../../words.js';
import { dayOf, describeClass, timeOf, when } from './phrases.js';

const newStart = ({ start, previousStart }, notice) =>
  dateIn(start, notice.timeZone) === dateIn(previousStart, notice.timeZone)
    ? timeOf(start, notice)
    : when(start, notice);

const describeChange = ({ type, start, previousType, previousStart, durationMin }, notice) => {
  const news = [
    previousStart && `has moved to ${newStart({ start, previousStart }, notice)}`,
    previousType && `is now ${type}`,
    durationMin && `now lasts ${durationMin} min`,
  ];
  const was = describeClass({ type: previousType ?? type, start: previousStart ?? start }, notice);
  return `${was} ${news.filter(Boolean).join(' and ')}.`;
};

const describeMove = ({ type, start, previousStart, durationMin }, notice) =>
  describeChange({ type, start, ...(start === previousStart ? { durationMin } : { previousStart }) }, notice);

const SEE_YOUR_CLASSES = 'Your classes are in the app, under Classes in coach mode.';

const CANCEL_REASONS = {
  overlap: 'it has moved onto another of your classes',
  membership: 'no membership of yours covers it',
  weekly_limit: 'your membership allows no more classes that week',
  class_type: 'your membership does not cover that type of class',
  paused: 'your membership is paused then',
  late_check_in: 'a late check-in for an earlier class took its class of your pass',
  staff: 'a coach took you off the list',
};

export const CLASS_WORDS = {
  waitlist_promoted: {
    title: () => "You're off the waitlist",
    many: (count) => `You're off ${count} waitlists`,
    body: (data, notice) => `You have a spot in ${describeClass(data, notice)}.`,
    next: 'If you cannot make it, cancel in the app so that the next person gets the spot.',
  },
  class_reminder: {
    title: ({ type, start }, notice) => `${type} starts at ${timeOf(start, notice)}`,
    body: ({ start }, notice) => `You're booked for ${dayOf(start, notice)}. See you on the floor.`,
    next: 'Check in from the app when you arrive. If you cannot make it, cancel so that someone else gets the spot.',
  },
  class_cancelled: {
    title: () => 'Class cancelled',
    many: (count) => `${count} classes cancelled`,
    body: (data, notice) => `${describeClass(data, notice)} will not take place.`,
    next: 'Nothing is taken from your membership. Open the schedule in the app to book another class.',
  },
  class_moved: {
    title: () => 'Class time changed',
    many: (count) => `${count} class times changed`,
    body: (data, notice) => describeMove(data, notice),
    next: 'You keep your place. If the new time does not suit you, switch or cancel in the app.',
  },
  class_type_changed: {
    title: () => 'Class type changed',
    many: (count) => `New type for ${count} classes`,
    body: (data, notice) => describeChange(data, notice),
    next: 'You keep your place. If it does not suit you, switch or cancel in the app.',
  },
  class_coach_changed: {
    title: () => 'New coach',
    many: (count) => `New coach for ${count} classes`,
    body: (data, notice) => `${notice.personName} now coaches ${describeClass(data, notice)}.`,
  },
  booking_cancelled: {
    title: () => 'Booking cancelled',
    many: (count) => `${count} bookings cancelled`,
    body: (data, notice) => `You are no longer in ${describeClass(data, notice)}: ${CANCEL_REASONS[data.reason]}.`,
    next: 'Open the app to book another class, or ask at the front desk.',
  },
  coaching_assigned: {
    title: () => 'A class for you to coach',
    many: (count) => `${count} classes for you to coach`,
    body: (data, notice) => `You now coach ${describeClass(data, notice)}.`,
    next: SEE_YOUR_CLASSES,
  },
  coaching_unassigned: {
    title: () => 'Your class has a new coach',
    many: (count) => `${count} of your classes have a new coach`,
    body: (data, notice) => `You no longer coach ${describeClass(data, notice)}.`,
    next: SEE_YOUR_CLASSES,
  },
  coaching_changed: {
    title: () => 'Your class has changed',
    many: (count) => `${count} of your classes have changed`,
    body: (data, notice) => describeChange(data, notice),
    next: SEE_YOUR_CLASSES,
  },
  coaching_cancelled: {
    title: () => 'Your class is cancelled',
    many: (count) => `${count} of your classes are cancelled`,
    body: (data, notice) => `${describeClass(data, notice)} will not take place.`,
    next: SEE_YOUR_CLASSES,
  },
  classes_reassigned: {
    title: ({ count }) => `${classCountText(count)} passed to you`,
    body: ({ start }, notice) => `A coach has stepped down. You first stand in on ${when(start, notice)}.`,
  },
};
