import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { addToCalendar } from './calendarCache';
import { refreshQueries } from './refresh';

/** What a change to one of my bookings can alter. */
export const MY_BOOKING_SUBJECTS = [
  SUBJECTS.schedule,
  SUBJECTS.class,
  SUBJECTS.calendar,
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
};

// Counts are patched in place, so that a rush does not make every phone in the box fetch the week again.
const applyAvailability = (queryClient, { boxId, sessionId, ...counts }) => {
  let mine;
  patchClass(queryClient, sessionId, (session) => {
    mine ??= session.myBooking;
    return session.version < counts.version ? { ...session, ...counts } : session;
  });
  const [schedule, calendar] = [queryKeys.schedule(boxId), [SUBJECTS.calendar]];
  const isLoading = (queryKey) => queryClient.isFetching({ queryKey }) > 0;
  for (const queryKey of [schedule, calendar]) queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  return [
    queryKeys.class(sessionId),
    queryKeys.roster(sessionId),
    (mine || isLoading(schedule)) && schedule,
    // The counts do not say where in the line I stand.
    mine && (mine.status === 'waitlisted' || isLoading(calendar)) && calendar,
  ].filter(Boolean);
};

/** Turns the server's events into fresh reads. Returns the stop. */
export const subscribeToEvents = (realtime, queryClient) => {
  const reading = new Map();

  // One read per key at a time, and one more if events came meanwhile: a burst never starves a slow link.
  const refresh = async (key) => {
    const name = String(key);
    const isBusy = reading.has(name);
    reading.set(name, 'wanted');
    if (isBusy) return;
    while (reading.get(name) === 'wanted') {
      reading.set(name, 'started');
      await refreshQueries(queryClient, [key]);
    }
    reading.delete(name);
  };

  const keysOf = {
    [EVENTS.availability]: (event) => applyAvailability(queryClient, event),
    [EVENTS.promoted]: () => MY_BOOKING_SUBJECTS,
    [EVENTS.leaderboard]: ({ sessionId }) => [SUBJECTS.leaderboard, queryKeys.roster(sessionId)],
    [EVENTS.feed]: () => [SUBJECTS.feed],
    [EVENTS.notification]: () => [SUBJECTS.inbox],
    [EVENTS.changed]: ({ subject }) => [subject],
  };
  const stops = Object.entries(keysOf).map(([event, keys]) =>
    realtime.on(event, (body) => keys(body).forEach(refresh)),
  );
  return () => stops.forEach((stop) => stop());
};
