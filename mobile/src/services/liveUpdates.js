import { STALE_KEYS } from '@kettlehour/rules/eventKeys';
import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { applyAvailability } from './availability';
import { addToCalendar } from './calendarCache';
import { createRefreshQueue } from './refresh';

/** What a change to one of my bookings can alter. */
export const MY_BOOKING_SUBJECTS = [
  SUBJECTS.schedule,
  SUBJECTS.class,
  SUBJECTS.calendar,
  SUBJECTS.weekly,
  SUBJECTS.streak,
  SUBJECTS.memberships,
];

/** Changes a class in every cached schedule week and calendar list, and in its own page. */
export const patchClass = (queryClient, sessionId, change) => {
  let newlyMine;
  const patch = (session) => {
    if (session?.id !== sessionId) return session;
    const changed = change(session);
    if (changed.myBooking && changed.myBooking !== session.myBooking) newlyMine ??= changed;
    return changed;
  };
  for (const subject of [SUBJECTS.schedule, SUBJECTS.calendar]) {
    queryClient.setQueriesData({ queryKey: [subject] }, (list) =>
      list?.some(({ id }) => id === sessionId) ? list.map(patch) : undefined,
    );
  }
  queryClient.setQueryData(queryKeys.class(sessionId), patch);
  if (newlyMine) addToCalendar(queryClient, newlyMine);
  // The cache takes a patch for a fresh read, so a screen out of view would never catch up.
  for (const subject of [SUBJECTS.schedule, SUBJECTS.calendar, SUBJECTS.class])
    queryClient.invalidateQueries({ queryKey: [subject], refetchType: 'none' });
};

// A saved board that is merely stale would still show whoever withdrew: offline, and while it is read again.
const forgetSavedBoards = (queryClient, payload) => {
  for (const queryKey of STALE_KEYS[EVENTS.withdrawn](payload))
    queryClient.resetQueries({ queryKey, type: 'inactive' });
};

/** Turns the server's events into fresh reads. Returns the stop. */
export const subscribeToEvents = (realtime, queryClient) => {
  const queue = createRefreshQueue(queryClient);
  const stops = [
    realtime.on(EVENTS.availability, (payload, mark) => queue.add(applyAvailability(queryClient, payload), mark)),
    realtime.on(EVENTS.withdrawn, (payload) => forgetSavedBoards(queryClient, payload)),
    ...Object.entries(STALE_KEYS).map(([event, keysOf]) =>
      realtime.on(event, (payload, mark) => queue.add(keysOf(payload), mark)),
    ),
    queue.stop,
  ];
  return () => stops.forEach((stop) => stop());
};
