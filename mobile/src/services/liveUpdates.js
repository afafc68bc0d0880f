import { EVENTS } from '@kettlehour/rules/events';
import { refreshSubjects } from './queryCache';

/** What a change to one of my bookings can alter. */
export const MY_BOOKING_SUBJECTS = ['schedule', 'class', 'calendar', 'streak', 'memberships'];

/** Changes a class in every cached schedule week and in its own page. */
export const patchClass = (queryClient, sessionId, change) => {
  queryClient.setQueriesData({ queryKey: ['schedule'] }, (week) =>
    week?.some(({ id }) => id === sessionId)
      ? week.map((session) => (session.id === sessionId ? change(session) : session))
      : undefined,
  );
  queryClient.setQueryData(['class', sessionId], (session) => session && change(session));
};

// Counts are patched in place, so that a rush does not make every phone in the box fetch the week again.
const applyAvailability = (queryClient, { boxId, sessionId, ...counts }) => {
  let isMine = false;
  patchClass(queryClient, sessionId, (session) => {
    isMine ||= Boolean(session.myBooking);
    return session.version < counts.version ? { ...session, ...counts } : session;
  });
  const isLoading = queryClient.isFetching({ queryKey: ['schedule', boxId] }) > 0;
  queryClient.invalidateQueries({ queryKey: ['schedule', boxId], refetchType: 'none' });
  return [['class', sessionId], ['roster', sessionId], ...(isMine || isLoading ? [['schedule', boxId]] : [])];
};

/** Turns the server's events into fresh reads. Returns the stop. */
export const followServer = (realtime, queryClient) => {
  const reading = new Map();

  // One read per key at a time, and one more if events came meanwhile: a burst never starves a slow link.
  const refresh = async (key) => {
    const name = String(key);
    const isBusy = reading.has(name);
    reading.set(name, 'wanted');
    if (isBusy) return;
    while (reading.get(name) === 'wanted') {
      reading.set(name, 'started');
      await refreshSubjects(queryClient, [key]);
    }
    reading.delete(name);
  };

  const keysOf = {
    [EVENTS.availability]: (event) => applyAvailability(queryClient, event),
    [EVENTS.promoted]: () => MY_BOOKING_SUBJECTS,
    [EVENTS.leaderboard]: ({ sessionId }) => ['leaderboard', ['roster', sessionId]],
    [EVENTS.feed]: () => ['feed'],
    [EVENTS.notification]: () => ['inbox'],
    [EVENTS.changed]: ({ subject }) => [subject],
  };
  const stops = Object.entries(keysOf).map(([event, keys]) =>
    realtime.on(event, (body) => keys(body).forEach(refresh)),
  );
  return () => stops.forEach((stop) => stop());
};
