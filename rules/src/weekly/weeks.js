import { classDate } from '../booking/eligibility.js';
import { bookingById, bookingsOf } from '../booking/lookups.js';
import { bookEach } from '../booking/member.js';
import { release } from '../booking/moves.js';
import { reservesClass } from '../booking/seats.js';
import { classEnd } from '../classTimes.js';
import { closureOn } from '../closures.js';
import { groupBy } from '../lists.js';
import { Refusal } from '../refusal.js';
import { epochMs, includesDay, startOfDay } from '../time.js';
import { hasLapsed, lapseDayOf } from './lapse.js';
import { newsOf, noticesAbout, tellOfWeeks } from './news.js';
import { isWeekOf } from './periods.js';
import { isEnding, isInReach, lastDayInReach, nextWeekReachedAt, reachedAt } from './reach.js';

// Steps of the booking rules. A week is one `session` of a `weekly` booking, with the `booking` that was just made
// for it or the `refusal` that stands in its way, which may be a `closure`. It has neither when it was settled before.

const seatKey = ({ userId, sessionId }) => `${userId} ${sessionId}`;

const bookWeek = (state, { weekly: { userId, refusals }, session }, { history, away, closures }) => {
  const date = classDate(state, session);
  const earlier = history.get(seatKey({ userId, sessionId: session.id })) ?? [];
  const isSettled = earlier.some(({ status, isGivenUp }) => status !== 'cancelled' || isGivenUp);
  if (isSettled || away.get(userId)?.some((range) => includesDay(range, date))) return {};
  const closure = session.closed && closureOn(closures, date);
  if (closure) return { closure, refusal: { code: 'day_closed', message: `The box is closed (${closure.reason})` } };

  const [answer] = bookEach(state, [{ sessionId: session.id, userId }]);
  if (!(answer instanceof Refusal)) return { booking: answer };
  // A move can bring two of a member's weekly bookings onto one class.
  if (answer.code === 'already_booked') return {};
  const isJustCancelled = earlier.length > 0 && !refusals.some(({ sessionId }) => sessionId === session.id);
  return { refusal: answer, isJustCancelled };
};

// A seat that is missed gives its class of the pass, and of the week, back with no write at all.
const releaseTimes = (state, userId) =>
  bookingsOf(state, userId)
    .filter((booking) => reservesClass(booking, state.now))
    .map((booking) => (booking.status === 'waitlisted' ? booking.start : classEnd(booking)));

const afterWeeks = (state, weekly, { upcoming, weeks, reachedThrough }) => {
  const refusals = weeks.flatMap(({ session: { id: sessionId, start }, refusal }) =>
    refusal ? { sessionId, start, code: refusal.code, message: refusal.message, phrase: refusal.phrase } : [],
  );
  const next = upcoming[weeks.length];
  const last = isEnding(weekly, state) ? upcoming[upcoming.length - 1] : undefined;
  const lapsesOn = lapseDayOf(state, weekly);
  const dueTimes = [
    nextWeekReachedAt(weekly, reachedThrough, state.box),
    ...(next ? [reachedAt(classDate(state, next), state.box)] : []),
    ...(last ? [last.start] : []),
    ...(lapsesOn ? [startOfDay(lapsesOn, state.box.timeZone)] : []),
    ...(refusals.length > 0 ? releaseTimes(state, weekly.userId) : []),
  ];
  // Only a new booking shows that a reason has gone. A refused class also leaves the reach by starting.
  const lasting = weeks.some(({ booking }) => booking) ? [] : weekly.told;
  return {
    ...weekly,
    dueAt: new Date(Math.min(...dueTimes.map(epochMs))).toISOString(),
    reachedThrough,
    endsOn: last ? classDate(state, last) : null,
    lapsesOn,
    refusals,
    told: [...new Set([...lasting, ...newsOf(state, weekly, weeks)])],
  };
};

const shownOf = ({ endsOn, refusals }) =>
  String([endsOn, ...refusals.flatMap(({ sessionId, start, message }) => [sessionId, start, message])]);

/**
 * Books the classes in reach of `weeklies`, which are in the order that people asked. It can be repeated at any time.
 * Answers with those `kept`, as they now stand, those `ended`, the `changedUserIds` whose list of them reads
 * differently, and the `notices` that are about no single class.
 *
 * @param loaded Their upcoming `classes` by start; their members' `history` in these, cancelled bookings too; those
 *   members' `away` ranges; what each has been `told` by any weekly booking here, as { userId, told }; and the box's
 *   `closures`.
 */
export const bookWeeks = (state, weeklies, loaded) => {
  const away = groupBy(loaded.away, ({ userId }) => userId);
  const facts = { ...loaded, history: groupBy(loaded.history, seatKey), away };
  const upcoming = new Map(weeklies.map((weekly) => [weekly, loaded.classes.filter((each) => isWeekOf(weekly, each))]));
  const inReach = new Set(loaded.classes.filter((session) => isInReach(session, state)));
  // Soonest class first, so that a pass pays for this Friday before next Monday.
  const weeks = weeklies
    .flatMap((weekly) => upcoming.get(weekly).map((session) => ({ weekly, session })))
    .filter(({ session }) => inReach.has(session))
    .sort((a, b) => epochMs(a.session.start) - epochMs(b.session.start))
    .map((week) => ({ ...week, ...bookWeek(state, week, facts) }));

  const weeksOf = groupBy(weeks, ({ weekly }) => weekly);
  const reachedThrough = lastDayInReach(state);
  const [kept, ended, changed] = [[], [], new Set()];
  for (const weekly of weeklies) {
    const after = afterWeeks(state, weekly, {
      upcoming: upcoming.get(weekly),
      weeks: weeksOf.get(weekly) ?? [],
      reachedThrough,
    });
    const isOver = hasLapsed(after, state) || (upcoming.get(weekly).length === 0 && isEnding(weekly, state));
    (isOver ? ended : kept).push(after);
    if (isOver || shownOf(after) !== shownOf(weekly)) changed.add(weekly.userId);
  }
  const lapsed = ended.filter((weekly) => hasLapsed(weekly, state));
  const notices = [...tellOfWeeks(state, weeklies, weeks, loaded.told), ...noticesAbout('weekly_lapsed', lapsed)];
  return { kept, ended, changedUserIds: [...changed], notices };
};

/** For Stop and for days away. Unlike a class that is given up, these are booked again if the member takes that back. */
export const releaseWeeks = (state, { bookingIds }) => {
  for (const id of bookingIds) release(state, bookingById(state, id));
};
