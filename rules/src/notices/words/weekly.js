import { groupBy } from '../../lists.js';
import { wordPhrase } from '../../phrases.js';
import { weekdayText } from '../../words.js';
import { describeClass } from './phrases.js';

const listOf = (words) => [words.slice(0, -1).join(', '), words[words.length - 1]].filter(Boolean).join(' and ');

/** "WOD on Mondays and Fridays at 06:00". With no weekdays, it is about them all. */
const describeWeekly = ({ weeklyClasses }, formats) =>
  listOf(
    [...groupBy(weeklyClasses, ({ type, time }) => `${time} ${type}`).values()].map((alike) => {
      const weekdays = alike.flatMap(({ weekday }) => weekday ?? []).sort();
      const days = listOf(weekdays.map(weekdayText));
      return `${alike[0].type}${days && ` on ${days}`} at ${formats.time(alike[0].time)}`;
    }),
  );

const describeReason = ({ reason, phrase }, formats) => (phrase ? wordPhrase(phrase, formats) : reason);

const SEE_YOUR_WEEKLY = 'Your weekly classes are in the app, under Calendar.';

export const WEEKLY_WORDS = {
  weekly_refused: {
    title: () => 'Weekly class not booked',
    many: (count) => `${count} weekly classes not booked`,
    body: (data, notice) => `${describeReason(data, notice.formats)}. ${describeClass(data, notice)} is not booked.`,
    next: `It is booked by itself once that changes, and so are later weeks. ${SEE_YOUR_WEEKLY}`,
  },
  weekly_waitlisted: {
    title: () => 'Weekly class is full',
    many: (count) => `${count} weekly classes are full`,
    body: (data, notice) => `You are on the waitlist for ${describeClass(data, notice)}.`,
    next: `You move up by yourself when a spot opens. ${SEE_YOUR_WEEKLY}`,
  },
  weekly_booked: {
    title: () => 'Weekly class booked after all',
    many: (count) => `${count} weekly classes booked after all`,
    body: (data, notice) => `You have a spot in ${describeClass(data, notice)}.`,
    next: 'If you cannot make it, cancel in the app so that someone else gets the spot.',
  },
  weekly_ending: {
    title: () => 'Weekly booking ends',
    body: (data, { formats }) => `The box is taking ${describeWeekly(data, formats)} off the schedule.`,
    next: 'To train at another time, open that class in the app and turn on Book every week.',
  },
  weekly_stopped: {
    title: () => 'Weekly booking stopped',
    body: (data, { formats }) =>
      `You were marked absent three times in a row, so we no longer book ${describeWeekly(data, formats)}. Classes already booked stay.`,
    next: 'To go on, open the class in the app and turn on Book every week. If a mark is wrong, ask your coach.',
  },
  weekly_lapsed: {
    title: () => 'Weekly booking stopped',
    body: (data, { formats }) =>
      `We no longer book ${describeWeekly(data, formats)}, since you have had no membership for it for a month.`,
    next: 'When you are back, open the class in the app and turn on Book every week.',
  },
  weekly_resumed: {
    title: () => 'Weekly booking is back on',
    body: (data, { formats }) => `An absence was corrected, so we book ${describeWeekly(data, formats)} again.`,
    next: SEE_YOUR_WEEKLY,
  },
};
