import { notify } from '../booking/decide.js';
import { classDate } from '../booking/eligibility.js';
import { closingNotices } from '../closures.js';
import { groupBy } from '../lists.js';
import { phrase } from '../phrases.js';
import { nextWeekday } from '../series/lines.js';
import { slotDate, slotStart, slotTime } from '../series/slots.js';
import { addDays } from '../time.js';
import { afterSeriesEdit, lastPeriod, periodOn, seriesEditOf } from './periods.js';
import { isDropped, isEnding } from './reach.js';

// What a member hears of their weekly bookings. A seat at the usual time, booked when it was due, is no news.
// Each piece of news has a key, by which it is told once however many weekdays and weeks it concerns.

const waitlistKey = ({ type, slot }) => `waitlist ${type} ${slotTime(slot)}`;

// A series that runs out ends all its weekdays, though not on one day.
const endingWeekday = (weekly) => (isDropped(weekly) ? weekly.weekday : null);

const endingKey = (weekly) => `ending ${weekly.series.id} ${lastPeriod(weekly).time} ${endingWeekday(weekly)}`;

// A membership that runs out passes through several of these.
const NOTHING_PAYS = ['membership_reserved', 'membership_used_up', 'membership_dates', 'membership_none'];

const keyOf = ({ session, booking, refusal, closure }) => {
  if (closure) return closure.id;
  if (refusal) return NOTHING_PAYS.includes(refusal.code) ? 'membership' : refusal.message;
  return booking?.status === 'waitlisted' ? waitlistKey(session) : undefined;
};

/** The keys of all that is news of one weekly booking now. */
export const newsOf = (state, weekly, weeks) => [
  ...weeks.flatMap((week) => keyOf(week) ?? []),
  ...(isEnding(weekly, state) ? [endingKey(weekly)] : []),
];

/** One notice for each member, which names their share of `weeklies`. */
export const noticesAbout = (kind, weeklies) =>
  [...groupBy(weeklies, ({ userId }) => userId)].map(([userId, own]) => ({
    userIds: [userId],
    boxId: own[0].boxId,
    kind,
    data: {
      weeklyClasses: own.map((each) => ({
        type: each.series.type,
        weekday: each.weekday,
        time: lastPeriod(each).time,
      })),
    },
  }));

/** Those booked hear of a move when it is made. This class was moved before it came into reach. */
const tellOfMove = (state, { weekly, session }) => {
  const date = slotDate(session.slot);
  const previousStart = slotStart(`${date}T${periodOn(weekly, addDays(date, -7)).time}`, state.box.timeZone);
  if (previousStart !== session.start) notify(state, [weekly.userId], 'class_moved', session, { previousStart });
};

const tellOfWeek = (state, week, isNew) => {
  const { weekly, session, booking, refusal, closure, isJustCancelled } = week;
  const tell = (kind, detail) => notify(state, [weekly.userId], kind, session, detail);
  if (refusal && !closure) {
    const tellWhy = (lead) =>
      tell('weekly_refused', {
        code: refusal.code,
        reason: lead + refusal.message,
        ...(refusal.phrase && { phrase: phrase`${lead}${refusal.phrase}` }),
      });
    const wasClosed = weekly.refusals.some((each) => each.sessionId === session.id && each.code === 'day_closed');
    if (wasClosed) tellWhy('The box is open after all. ');
    // Whatever cancelled a booking has said why.
    else if (isNew && !isJustCancelled) tellWhy('');
  }
  if (!booking) return;

  const isLate = state.actorId !== weekly.userId && classDate(state, session) <= (weekly.reachedThrough ?? '');
  if (booking.status === 'waitlisted' && (isNew || isLate)) tell('weekly_waitlisted');
  else if (isLate) tell('weekly_booked');
  else tellOfMove(state, week);
};

/** The notice that those booked got when the days were closed. Its key keeps anyone from getting it twice. */
const closureNotices = (weeks) =>
  [...groupBy(weeks, ({ closure }) => closure)].flatMap(([closure, closed]) => {
    const affected = closed.map(({ weekly }) => ({ id: weekly.userId, bookings: 0, coached: 0 }));
    return closingNotices(affected, closure);
  });

/** Adds the notices about single classes to the state, and gives the rest. */
export const tellOfWeeks = (state, weeklies, weeks, heard) => {
  const known = new Set(heard.flatMap(({ userId, told }) => told.map((key) => `${userId} ${key}`)));
  const isNew = ({ userId }, key) => !known.has(`${userId} ${key}`);
  for (const week of weeks) tellOfWeek(state, week, isNew(week.weekly, keyOf(week)));

  // Whoever asks for the last weeks of a series sees its end in the answer.
  const ending = weeklies
    .filter((weekly) => weekly.reachedThrough && isEnding(weekly, state) && isNew(weekly, endingKey(weekly)))
    .map((weekly) => ({ ...weekly, weekday: endingWeekday(weekly) }));
  const closed = weeks.filter((week) => week.closure && isNew(week.weekly, keyOf(week)));
  return [...noticesAbout('weekly_ending', ending), ...closureNotices(closed)];
};

/** The members whose weekly class falls on closed days that are not in reach yet. They are told once those are. */
export const weeklyAffectedBy = (weeklies, { from, to }) => {
  const isHit = (weekly) => {
    const { reachedThrough, weekday, series } = weekly;
    const first = nextWeekday(reachedThrough >= from ? addDays(reachedThrough, 1) : from, weekday);
    return first <= to && first <= (series.until ?? to) && !isDropped(weekly);
  };
  return [...groupBy(weeklies, ({ userId }) => userId)].flatMap(([id, own]) =>
    own.some(isHit) ? { id, bookings: 0, coached: 0, weekly: true } : [],
  );
};

/** The members whose weekly class a Plan moves or ends. They are told even if none of those weeks is booked yet. */
export const weeklyMembersToTell = (weeklies, plan) => {
  const edit = seriesEditOf(plan);
  const { previous, series } = plan;
  const endsSooner = Boolean(series?.until) && !(previous.until && previous.until <= series.until);
  const isReached = (weekly) => {
    const after = afterSeriesEdit(weekly, edit);
    if (after.periods.some(({ from, time }) => periodOn(weekly, from).time !== time)) return true;
    const isInSeries = lastPeriod(after).seriesId === series?.id && !isDropped(weekly);
    return isInSeries && (endsSooner || isDropped({ ...after, series }));
  };
  return weeklies.flatMap((weekly) => (!weekly.stoppedBy && isReached(weekly) ? weekly.userId : []));
};
