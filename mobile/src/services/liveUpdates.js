import { STALE_KEYS } from '@kettlehour/rules/eventKeys';
import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { applyAvailability } from './availability';
import { applyListings } from './classCache';
import { echoesOf } from './echoes';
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

// A saved board that is merely stale would still show whoever withdrew: offline, and while it is read again.
const forgetSavedBoards = (queryClient, payload) => {
  for (const queryKey of STALE_KEYS[EVENTS.withdrawn](payload))
    queryClient.resetQueries({ queryKey, type: 'inactive' });
};

/** Writes what an event carries into the cache, and gives the keys that are left to read. */
const applyEvent = (queryClient, event, payload) => {
  if (echoesOf(queryClient).isEcho(payload)) return [];
  if (payload.listings) return applyListings(queryClient, payload);
  const lists = event === EVENTS.availability ? applyAvailability(queryClient, payload) : [];
  return [...lists, ...STALE_KEYS[event](payload)];
};

/** Turns the server's events into fresh reads. Returns the stop. */
export const subscribeToEvents = (realtime, queryClient) => {
  const queue = createRefreshQueue(queryClient);
  const echoes = echoesOf(queryClient);
  const stops = [
    realtime.on(EVENTS.withdrawn, (payload) => forgetSavedBoards(queryClient, payload)),
    ...Object.keys(STALE_KEYS).map((event) =>
      realtime.on(event, (payload, mark) =>
        echoes.afterHolds(() => queue.add(applyEvent(queryClient, event, payload), mark)),
      ),
    ),
    queue.stop,
  ];
  return () => stops.forEach((stop) => stop());
};
