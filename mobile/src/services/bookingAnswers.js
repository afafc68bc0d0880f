import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { mondayOf } from '@kettlehour/rules/time';
import { useAccount } from '../stores/account';
import { patchClass } from './classCache';
import { echoesOf } from './echoes';
import { takeOldFaces } from './faces';
import { MY_BOOKING_SUBJECTS } from './liveUpdates';
import { patchQuery, refreshAfterWrite } from './refresh';

/** A later read knows my booking better than a slow answer does. A later event knows only the counts. */
const withEffect = (session, effect) => {
  const { version, readVersion = version } = session;
  if (readVersion > effect.version) return session;
  if (version > effect.version) return { ...session, myBooking: effect.myBooking };
  // A schedule, a calendar and a class's page each hold only some of the fields.
  return { ...session, ...Object.fromEntries(Object.entries(effect).filter(([field]) => field in session)) };
};

/** All that a replayed answer says of its classes. */
const classesOf = (booking, leftId) => [
  { id: booking.sessionId, myBooking: booking.status === 'cancelled' ? null : booking },
  ...(leftId ? [{ id: leftId, myBooking: null }] : []),
];

const beyondEffects = ({ status, effects }) => [
  ...effects.classes.map(({ id }) => queryKeys.class(id)),
  SUBJECTS.calendar,
  SUBJECTS.weekly,
  queryKeys.ledgers(),
  ...(status === 'checked_in' ? [SUBJECTS.streak] : []),
];

/**
 * Call this as a write to my bookings of one `date` starts. Then `show(answer, leftId)` brings the cache up to date,
 * with the class that a switch has left, or `fail()` does.
 */
export const awaitBookingAnswer = (queryClient, boxId, date) => {
  const echoes = echoesOf(queryClient);
  const releaseEvents = echoes.hold();
  const memberships = queryKeys.memberships(boxId, useAccount.getState().userId);
  const readStates = () =>
    [queryKeys.scheduleWeek(boxId, mondayOf(date)), memberships].map((key) => queryClient.getQueryState(key));
  const before = readStates();

  // Of an answer and a read that cross, either may be the newer.
  const isCrossed = () =>
    readStates().some(
      (state, index) =>
        state && (state.fetchStatus !== 'idle' || state.dataUpdateCount !== before[index]?.dataUpdateCount),
    );

  const refresh = (keys) => {
    releaseEvents();
    refreshAfterWrite(queryClient, keys);
  };

  const show = (answer, leftId) => {
    const { classes = classesOf(answer, leftId), balances = [] } = answer.effects ?? {};
    const isWhole = answer.effects && !isCrossed();
    const withBalance = (membership) => ({ ...membership, ...balances.find(({ id }) => id === membership.id) });
    for (const effect of classes) patchClass(queryClient, effect.id, (session) => withEffect(session, effect));
    patchQuery(queryClient, memberships, (mine) => mine?.map(withBalance));
    if (isWhole) echoes.noteAnswered(classes);
    const withOldFaces = takeOldFaces(queryClient, boxId, date);
    refresh(isWhole ? [...beyondEffects(answer), ...withOldFaces] : MY_BOOKING_SUBJECTS);
  };

  return { show, fail: () => refresh(MY_BOOKING_SUBJECTS) };
};
