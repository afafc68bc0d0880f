import { SUBJECTS } from '@kettlehour/rules/events';
import { compareText } from '@kettlehour/rules/lists';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { mondayOf } from '@kettlehour/rules/time';
import { addToCalendar } from './calendarCache';
import { patchQuery } from './refresh';

/** Changes a class in every cached schedule week and calendar list, and in its own page. */
export const patchClass = (queryClient, sessionId, change) => {
  let newlyMine;
  const patch = (session) => {
    if (session?.id !== sessionId) return session;
    const changed = change(session);
    if (changed.myBooking && !session.myBooking) newlyMine ??= changed;
    return changed;
  };
  for (const subject of [SUBJECTS.schedule, SUBJECTS.calendar]) {
    for (const [queryKey, list] of queryClient.getQueriesData({ queryKey: [subject] }))
      if (list?.some(({ id }) => id === sessionId)) patchQuery(queryClient, queryKey, list.map(patch));
  }
  patchQuery(queryClient, queryKeys.class(sessionId), patch);
  if (newlyMine) addToCalendar(queryClient, newlyMine);
};

const inTimetableOrder = (one, other) =>
  compareText(one.start, other.start) || compareText(one.type, other.type) || compareText(one.id, other.id);

/** Undefined if a class comes into the week or leaves it, or has changed again since. */
const withListings = (week, monday, listings) => {
  const classes = new Map(week.map((session) => [session.id, session]));
  // The version stays that of the counts, which have an event of their own.
  for (const { date, version, ...listing } of listings) {
    const session = classes.get(listing.id);
    if (Boolean(session) !== (mondayOf(date) === monday) || session?.version > version) return undefined;
    if (session) classes.set(listing.id, { ...session, ...listing });
  }
  return [...classes.values()].sort(inTimetableOrder);
};

/** Writes edited classes into the schedule. Gives the keys of the weeks that need a read even so. */
export const applyListings = (queryClient, { boxId, dates, listings }) =>
  [...new Set(dates.map(mondayOf))].flatMap((monday) => {
    const queryKey = queryKeys.scheduleWeek(boxId, monday);
    const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
    const week = data && withListings(data, monday, listings);
    if (week) patchQuery(queryClient, queryKey, week);
    // An answer on its way may hold the classes as they were.
    return week && fetchStatus === 'idle' ? [] : [queryKey];
  });
