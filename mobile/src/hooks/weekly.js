import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { unlessGone } from '../api/failures';
import { MY_BOOKING_SUBJECTS } from '../services/liveUpdates';
import { useRead, useWrite } from './server';

const KEY = queryKeys.weeklyBookings();

const readWeekly = (api) => api.weekly.list();

/** `{items, away}`: my weekly bookings in all my boxes, one for each weekday, and my days away. */
export const useWeekly = () => useRead(KEY, readWeekly);

const classIdsOf = ({ items }) => items.flatMap(({ booked }) => booked.map(({ sessionId }) => sessionId));

/** The ids of my upcoming classes that are weekly ones. */
export const useWeeklyClassIds = () => useRead(KEY, readWeekly, { select: classIdsOf }).data ?? [];

/** `after(shown, answer, input)` is the list as it is until it has been read again. */
const useWeeklyWrite = (write, after, onDone) => {
  const queryClient = useQueryClient();
  return useWrite(write, {
    refreshes: MY_BOOKING_SUBJECTS,
    onDone: (answer, input) => {
      queryClient.setQueryData(KEY, (shown) => ({ ...shown, ...after(shown, answer, input) }));
      onDone(answer, input);
    },
  });
};

/** Takes a weekday. `onDone` gets the new weekly booking. */
export const useStartWeekly = (session, onDone) =>
  useWeeklyWrite(
    (api, weekday) => api.weekly.start(session.id, [weekday]),
    (_shown, { items }) => ({ items }),
    ({ id, items }) => onDone(items.find((weekly) => weekly.id === id)),
  );

/** Takes their `ids`, and whether to keep or cancel what is `booked`. */
export const useStopWeekly = (onDone) =>
  useWeeklyWrite(
    // A repeat finds that some are stopped already.
    (api, { ids, booked }) => Promise.all(ids.map((id) => api.weekly.stop(id, booked).catch(unlessGone))),
    ({ items }, _answer, { ids }) => ({ items: items.filter(({ id }) => !ids.includes(id)) }),
    onDone,
  );

const without = (ranges, id) => ranges.filter((range) => range.id !== id);

export const useAddAway = (onDone) =>
  useWeeklyWrite(
    (api, range) => api.weekly.addAway(range),
    ({ away }, { id, from, to }) => ({ away: [...without(away, id), { id, from, to }] }),
    onDone,
  );

export const useRemoveAway = (onDone) =>
  useWeeklyWrite(
    (api, id) => api.weekly.removeAway(id),
    ({ away }, _answer, id) => ({ away: without(away, id) }),
    onDone,
  );
