import { partOf } from '@kettlehour/rules/parts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { addDays, dateIn, mondayOf } from '@kettlehour/rules/time';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useRoom } from './live';
import { UNCACHED, usePagedRead, useRead } from './server';

const readWeek = (api, boxId, monday) => api.classes.schedule(boxId, monday, addDays(monday, 6));

/** The `week` query round a box date, and that `day`'s classes. The weeks on both sides are fetched ahead. */
export const useSchedule = (box, date) => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const monday = mondayOf(date);
  const week = useRead(queryKeys.scheduleWeek(box.id, monday), () => readWeek(api, box.id, monday));

  useEffect(() => {
    if (!week.isSuccess) return;
    for (const other of [addDays(monday, 7), addDays(monday, -7)]) {
      queryClient.prefetchQuery({
        queryKey: queryKeys.scheduleWeek(box.id, other),
        queryFn: () => readWeek(api, box.id, other),
      });
    }
  }, [api, queryClient, box.id, monday, week.isSuccess]);

  const day = useMemo(
    () => week.data?.filter(({ start }) => dateIn(start, box.timeZone) === date) ?? [],
    [week.data, box.timeZone, date],
  );
  return { week, day };
};

export const classRead = (sessionId) => [queryKeys.class(sessionId), (api) => api.classes.get(sessionId)];

/** One class with its coach, workout and attendees, kept live. */
export const useClass = (sessionId, options) => {
  useRoom('class', sessionId);
  return useRead(...classRead(sessionId), options);
};

/** The same as its `partOf`. */
export const usePart = (sessionId, workoutId) =>
  useClass(sessionId, { select: useCallback((session) => partOf(session, workoutId), [workoutId]) });

/** The box's workouts, newest first, for staff. Searches are not kept on the phone. */
export const useWorkouts = (boxId, search = '') =>
  usePagedRead(queryKeys.workouts(boxId, search), (api, cursor) => api.classes.workouts(boxId, search, cursor), {
    placeholderData: keepPreviousData,
    ...(search && { meta: { keep: false } }),
  });

export const useWorkout = (workoutId) =>
  useRead(queryKeys.workout(workoutId), (api) => api.classes.workout(workoutId), {
    enabled: Boolean(workoutId),
    // The list's copy opens the form, and may be newer than one left over from its last opening.
    ...UNCACHED,
  });
