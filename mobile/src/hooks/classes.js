import { partOf } from '@kettlehour/rules/parts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { addDays, dateIn, mondayOf } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useRoom } from './live';
import { useReadAhead } from './readAhead';
import { UNCACHED, usePagedRead, useRead } from './server';

const NONE = [];

const weekRead = (boxId, monday) => [
  queryKeys.scheduleWeek(boxId, monday),
  (api) => api.classes.schedule(boxId, monday, addDays(monday, 6)),
];

export const classRead = (sessionId) => [queryKeys.class(sessionId), (api) => api.classes.get(sessionId)];

/** The `week` query round a box date, its `sessions`, and that `day`'s. The weeks on both sides are read ahead. */
export const useSchedule = (box, date) => {
  const readAhead = useReadAhead();
  const monday = mondayOf(date);
  const week = useRead(...weekRead(box.id, monday));
  const sessions = week.data ?? NONE;

  useEffect(() => {
    if (!week.isSuccess) return;
    for (const days of [7, -7]) readAhead(...weekRead(box.id, addDays(monday, days)));
  }, [readAhead, box.id, monday, week.isSuccess]);

  const day = useMemo(
    () => sessions.filter(({ start }) => dateIn(start, box.timeZone) === date),
    [sessions, box.timeZone, date],
  );
  return { week, sessions, day };
};

/** The props of a control that opens a class. Its read starts as the finger comes down. */
export const useClassOpener = (sessionId) => {
  'use memo';
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  return {
    onPressIn: () => readAhead(...classRead(sessionId)),
    onPress: () => navigation.navigate('ClassDetail', { sessionId }),
  };
};

/** One class with its coach, workout and attendees, kept live. */
export const useClass = (sessionId, options) => {
  useRoom('class', sessionId);
  return useRead(...classRead(sessionId), options);
};

/** The same as its `partOf`. */
export const usePart = (sessionId, workoutId) =>
  useClass(sessionId, { select: useCallback((session) => partOf(session, workoutId), [workoutId]) });

const workoutsRead = (boxId, search) => [
  queryKeys.workouts(boxId, search),
  (api, cursor) => api.classes.workouts(boxId, search, cursor),
];

/** The box's workouts, newest first, for staff. Searches are not kept on the phone. */
export const useWorkouts = (boxId, search = '') =>
  usePagedRead(...workoutsRead(boxId, search), {
    placeholderData: keepPreviousData,
    ...(search && { meta: { keep: false } }),
  });

// Otherwise undefined, as before the answer, which then redraws nothing.
const isEmpty = ({ pages }) => pages[0].items.length === 0 || undefined;

/** True unless the box is known to have none. */
export const useHasWorkouts = (boxId) => !usePagedRead(...workoutsRead(boxId, ''), { select: isEmpty }).data;

export const useWorkout = (listed) =>
  useRead(queryKeys.workout(listed?.id), (api) => api.classes.workout(listed.id), {
    enabled: Boolean(listed),
    initialData: listed,
    initialDataUpdatedAt: 0,
    // The list's copy opens the form, and may be newer than one left over from its last opening.
    ...UNCACHED,
  });
