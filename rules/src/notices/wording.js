import moment from 'moment-timezone';
import { groupBy } from '../lists.js';
import { REMIND_AT_DAYS } from '../renewals.js';
import { dateIn, timeIn } from '../time.js';
import { spanText } from '../words.js';

// A notice here is { kind, data, boxName, timeZone, personName }. It may be read days later, so none says "today".

const MOST_LISTED = 12;

const formatDate = (date, pattern) => moment.utc(Date.parse(date)).format(pattern);
const dayOf = (instant, timeZone) => formatDate(dateIn(instant, timeZone), 'ddd D MMM');
const when = (instant, timeZone) => `${dayOf(instant, timeZone)} at ${timeIn(instant, timeZone)}`;
const classAt = ({ type, start }, timeZone) => `${type} on ${when(start, timeZone)}`;
const classes = (count) => (count === 1 ? '1 class' : `${count} classes`);

const newStart = ({ start, previousStart }, timeZone) =>
  dateIn(start, timeZone) === dateIn(previousStart, timeZone) ? timeIn(start, timeZone) : when(start, timeZone);

const describeChange = ({ type, start, previousType, previousStart, durationMin }, timeZone) => {
  const news = [
    previousStart && `has moved to ${newStart({ start, previousStart }, timeZone)}`,
    previousType && `is now ${type}`,
    durationMin && `now lasts ${durationMin} min`,
  ];
  const was = classAt({ type: previousType ?? type, start: previousStart ?? start }, timeZone);
  return `${was} ${news.filter(Boolean).join(' and ')}.`;
};

const describeMove = ({ type, start, previousStart, durationMin }, timeZone) =>
  describeChange({ type, start, ...(start === previousStart ? { durationMin } : { previousStart }) }, timeZone);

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

const CHEERED = { pr: 'PR', podium: 'podium', checkin: 'check-in', champion: 'month' };

const describeBalance = (classesLeft) => `${classesLeft === 0 ? 'no classes' : classes(classesLeft)} left`;

const describeRenewal = ({ planName, end, daysLeft, classesLeft }) => {
  if (daysLeft != null && daysLeft <= REMIND_AT_DAYS) return `${planName} ends on ${formatDate(end, 'dddd D MMMM')}.`;
  return `${planName} has ${describeBalance(classesLeft)}.`;
};

const describeActivation = ({ planName, start, end }) =>
  `${planName} is valid from ${formatDate(start, 'D MMM')}${end ? ` to ${formatDate(end, 'D MMM YYYY')}` : ''}.`;

const describeAdjustment = ({ classesLeft, renewalStart, note, ...period }) =>
  sentences(
    describeActivation(period),
    classesLeft != null && `It has ${describeBalance(classesLeft)}.`,
    renewalStart && `Your renewal now starts on ${formatDate(renewalStart, 'D MMM')}.`,
    note && `Reason: ${note}`,
  );

const describePause =
  (state) =>
  ({ planName, pause, end, renewalStart, note }) =>
    [
      `${planName} is ${state} ${spanText(pause)}.`,
      end && `It now ends on ${formatDate(end, 'D MMMM YYYY')}.`,
      renewalStart && `Your renewal now starts on ${formatDate(renewalStart, 'D MMMM')}.`,
      note && `Reason: ${note}`,
    ]
      .filter(Boolean)
      .join(' ');

const describeRemoval = ({ bookings }) => {
  const cancelled = bookings === 1 ? 'Your booking is cancelled. ' : `Your ${bookings} bookings are cancelled. `;
  return `An admin removed you. ${bookings > 0 ? cancelled : ''}Any membership you had there has ended.`;
};

const onDays = ({ from, to }) => {
  const [first, last] = [from, to].map((date) => formatDate(date, 'ddd D MMM'));
  return from === to ? `on ${first}` : `from ${first} to ${last}`;
};

const sentences = (...parts) => parts.filter(Boolean).join(' ');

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
    coached > 0 && `You coach ${classes(coached)} again.`,
  );

const listOf = (words) => [words.slice(0, -1).join(', '), words[words.length - 1]].filter(Boolean).join(' and ');

/** "WOD on Mondays and Fridays at 06:00". With no weekdays, it is about them all. */
const describeWeekly = ({ weeklyClasses }) =>
  listOf(
    [...groupBy(weeklyClasses, ({ type, time }) => `${time} ${type}`).values()].map((alike) => {
      const weekdays = alike.flatMap(({ weekday }) => weekday ?? []).sort();
      const days = listOf(weekdays.map((weekday) => `${moment.weekdays(weekday % 7)}s`));
      return `${alike[0].type}${days && ` on ${days}`} at ${alike[0].time}`;
    }),
  );

const SEE_YOUR_WEEKLY = 'Your weekly classes are in the app, under Calendar.';

// `many` is the title of a bundle, and `next` is the e-mail's last paragraph.
const WORDS = {
  waitlist_promoted: {
    title: () => "You're off the waitlist",
    many: (count) => `You're off ${count} waitlists`,
    body: (data, { timeZone }) => `You have a spot in ${classAt(data, timeZone)}.`,
    next: 'If you cannot make it, cancel in the app so that the next person gets the spot.',
  },
  class_reminder: {
    title: ({ type, start }, { timeZone }) => `${type} starts at ${timeIn(start, timeZone)}`,
    body: ({ start }, { timeZone }) => `You're booked for ${dayOf(start, timeZone)}. See you on the floor.`,
    next: 'Check in from the app when you arrive. If you cannot make it, cancel so that someone else gets the spot.',
  },
  class_cancelled: {
    title: () => 'Class cancelled',
    many: (count) => `${count} classes cancelled`,
    body: (data, { timeZone }) => `${classAt(data, timeZone)} will not take place.`,
    next: 'Nothing is taken from your membership. Open the schedule in the app to book another class.',
  },
  class_moved: {
    title: () => 'Class time changed',
    many: (count) => `${count} class times changed`,
    body: (data, { timeZone }) => describeMove(data, timeZone),
    next: 'You keep your place. If the new time does not suit you, switch or cancel in the app.',
  },
  class_type_changed: {
    title: () => 'Class type changed',
    many: (count) => `New type for ${count} classes`,
    body: (data, { timeZone }) => describeChange(data, timeZone),
    next: 'You keep your place. If it does not suit you, switch or cancel in the app.',
  },
  class_coach_changed: {
    title: () => 'New coach',
    many: (count) => `New coach for ${count} classes`,
    body: (data, { timeZone, personName }) => `${personName} now coaches ${classAt(data, timeZone)}.`,
  },
  booking_cancelled: {
    title: () => 'Booking cancelled',
    many: (count) => `${count} bookings cancelled`,
    body: (data, { timeZone }) => `You are no longer in ${classAt(data, timeZone)}: ${CANCEL_REASONS[data.reason]}.`,
    next: 'Open the app to book another class, or ask at the front desk.',
  },
  weekly_refused: {
    title: () => 'Weekly class not booked',
    many: (count) => `${count} weekly classes not booked`,
    body: (data, { timeZone }) => `${data.reason}. ${classAt(data, timeZone)} is not booked.`,
    next: `It is booked by itself once that changes, and so are later weeks. ${SEE_YOUR_WEEKLY}`,
  },
  weekly_waitlisted: {
    title: () => 'Weekly class is full',
    many: (count) => `${count} weekly classes are full`,
    body: (data, { timeZone }) => `You are on the waitlist for ${classAt(data, timeZone)}.`,
    next: `You move up by yourself when a spot opens. ${SEE_YOUR_WEEKLY}`,
  },
  weekly_booked: {
    title: () => 'Weekly class booked after all',
    many: (count) => `${count} weekly classes booked after all`,
    body: (data, { timeZone }) => `You have a spot in ${classAt(data, timeZone)}.`,
    next: 'If you cannot make it, cancel in the app so that someone else gets the spot.',
  },
  weekly_ending: {
    title: () => 'Weekly booking ends',
    body: (data) => `The box is taking ${describeWeekly(data)} off the schedule.`,
    next: 'To train at another time, open that class in the app and turn on Book every week.',
  },
  weekly_stopped: {
    title: () => 'Weekly booking stopped',
    body: (data) =>
      `You were marked absent three times in a row, so we no longer book ${describeWeekly(data)}. Classes already booked stay.`,
    next: 'To go on, open the class in the app and turn on Book every week. If a mark is wrong, ask your coach.',
  },
  weekly_lapsed: {
    title: () => 'Weekly booking stopped',
    body: (data) => `We no longer book ${describeWeekly(data)}, since you have had no membership for it for a month.`,
    next: 'When you are back, open the class in the app and turn on Book every week.',
  },
  weekly_resumed: {
    title: () => 'Weekly booking is back on',
    body: (data) => `An absence was corrected, so we book ${describeWeekly(data)} again.`,
    next: SEE_YOUR_WEEKLY,
  },
  coaching_assigned: {
    title: () => 'A class for you to coach',
    many: (count) => `${count} classes for you to coach`,
    body: (data, { timeZone }) => `You now coach ${classAt(data, timeZone)}.`,
    next: SEE_YOUR_CLASSES,
  },
  coaching_unassigned: {
    title: () => 'Your class has a new coach',
    many: (count) => `${count} of your classes have a new coach`,
    body: (data, { timeZone }) => `You no longer coach ${classAt(data, timeZone)}.`,
    next: SEE_YOUR_CLASSES,
  },
  coaching_changed: {
    title: () => 'Your class has changed',
    many: (count) => `${count} of your classes have changed`,
    body: (data, { timeZone }) => describeChange(data, timeZone),
    next: SEE_YOUR_CLASSES,
  },
  coaching_cancelled: {
    title: () => 'Your class is cancelled',
    many: (count) => `${count} of your classes are cancelled`,
    body: (data, { timeZone }) => `${classAt(data, timeZone)} will not take place.`,
    next: SEE_YOUR_CLASSES,
  },
  classes_reassigned: {
    title: ({ count }) => `${classes(count)} passed to you`,
    body: ({ start }, { timeZone }) => `A coach has stepped down. You first stand in on ${when(start, timeZone)}.`,
  },
  announcement: {
    title: (data, { personName, timeZone }) =>
      data.sessionId ? `${personName} about ${classAt(data, timeZone)}` : `Message from ${personName}`,
    body: ({ text }) => text,
    next: 'A reply to this e-mail does not reach the sender.',
  },
  closure: {
    title: (data) => `Closed ${onDays(data)}`,
    body: describeClosure,
    next: 'The schedule in the app shows when the box is open again.',
  },
  reopened: {
    title: (data) => `Classes are back ${onDays(data)}`,
    body: describeReopening,
    next: 'The classes are on the schedule in the app.',
  },
  membership_requested: {
    title: () => 'Membership request',
    body: ({ planName }, { personName }) => `${personName} asked for ${planName}.`,
  },
  membership_activated: { title: () => 'Membership activated', body: describeActivation },
  membership_declined: {
    title: () => 'Request declined',
    body: ({ planName }) => `Your request for ${planName} was declined. The front desk can tell you more.`,
  },
  membership_adjusted: { title: () => 'Membership changed', body: describeAdjustment },
  membership_cut: {
    title: () => 'Membership reduced',
    body: describeAdjustment,
    next: 'The front desk can tell you more.',
  },
  membership_ended: {
    title: () => 'Membership ended',
    body: ({ planName }) => `The box has ended your ${planName}.`,
    next: 'The front desk can tell you more.',
  },
  renewal_undone: {
    title: () => 'Renewal undone',
    body: ({ planName }) => `The renewal of your ${planName} was taken back. The front desk can tell you more.`,
  },
  membership_paused: {
    title: () => 'Membership paused',
    body: describePause('paused'),
    next: 'If you are back sooner, the front desk can end the pause.',
  },
  membership_resumed: {
    title: () => 'Pause ended',
    body: describePause('no longer paused'),
    next: 'Open the schedule in the app to book your classes.',
  },
  unused_drop_in: { title: ({ planName }) => planName, body: ({ classesLeft }) => `${describeBalance(classesLeft)}.` },
  renewal: {
    title: () => 'Time to renew',
    body: describeRenewal,
    next: 'Re-enroll under Memberships in the app, then pay at the front desk.',
  },
  trial_ending: {
    title: () => 'Time to choose a plan',
    body: describeRenewal,
    next: 'Request a plan under Memberships in the app, then pay at the front desk.',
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
    body: (data, { timeZone }) => `${['First', 'Second', 'Third'][data.rank - 1]} in ${classAt(data, timeZone)}.`,
  },
  champion: {
    title: ({ won }) => (won ? "You're Athlete of the Month" : 'New Athlete of the Month'),
    body: ({ month, won }) =>
      won
        ? `You won ${formatDate(month, 'MMMM YYYY')}. Your champion card is ready to share.`
        : `${formatDate(month, 'MMMM YYYY')} has its champion. See who joins the hall of fame.`,
  },
};

export const noticeText = (notice) => {
  const words = WORDS[notice.kind];
  const body = words.body(notice.data, notice);
  const more = notice.data.others?.length;
  if (!more) return { title: words.title(notice.data, notice), body };
  return { title: words.many(more + 1), body: `${body} This also affects ${classes(more)} after it.` };
};

const SHOWS_START = ['waitlist_promoted', 'class_reminder', 'class_moved'];

/** The parts of a notice's e-mail, all plain text. */
export const mailText = (notice) => {
  const { kind, data, boxName, timeZone } = notice;
  const { title } = noticeText(notice);
  const all = [data, ...(data.others ?? [])];
  const lines = all.slice(0, MOST_LISTED).map((each) => WORDS[kind].body(each, notice));
  if (all.length > MOST_LISTED) lines.push(`This also affects ${classes(all.length - MOST_LISTED)} after these.`);
  const showsStart = SHOWS_START.includes(kind) && all.length === 1;
  return {
    subject: boxName ? `${title} · ${boxName}` : title,
    heading: title,
    figure: showsStart ? moment.tz(data.start, timeZone).format('ddd HH:mm') : undefined,
    paragraphs: [...lines.flatMap((line) => line.split(/\n+/)), WORDS[kind].next],
  };
};
