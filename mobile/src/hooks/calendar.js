import { markOf } from '@kettlehour/rules/calendar';
import { hasEnded } from '@kettlehour/rules/classTimes';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { streaksOn, trainingWeek } from '@kettlehour/rules/streaks';
import { addMonths, dateIn, DAY_MS, epochMs, monthOf } from '@kettlehour/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { phoneDate } from '../utils/dateText';
import { classRead } from './classes';
import { useNow } from './clock';
import { useBoxToday, useMe } from './me';
import { useReadAhead } from './readAhead';
import { useRead, useWrite } from './server';

const FETCHED_AHEAD = [1, -1, 2, -2];
const LINK = queryKeys.calendarLink();

const monthRead = (month) => [queryKeys.calendarMonth(month), (api) => api.calendar.month(month)];

/** A query's classes as `entries`, each with its `box`, its `date` there and its `mark`. */
const useEntries = (query) => {
  const { boxes } = useMe();
  const now = useNow();
  return useMemo(
    () =>
      (query.data ?? []).flatMap((session) => {
        const box = boxes.find(({ id }) => id === session.boxId);
        const mark = markOf(session, now);
        return box && mark ? { ...session, box, mark, date: dateIn(session.start, box.timeZone) } : [];
      }),
    [query.data, boxes, now],
  );
};

/** My classes of a month, in all my boxes. */
export const useCalendarMonth = (month) => {
  const query = useRead(...monthRead(month));
  return { query, entries: useEntries(query) };
};

/** Fetches the two months on each side before they are asked for. */
export const useNeighbourMonths = (month) => {
  const readAhead = useReadAhead();
  useEffect(() => {
    for (const step of FETCHED_AHEAD) readAhead(...monthRead(addMonths(month, step)));
  }, [readAhead, month]);
};

const useUpcomingRead = () => useRead(queryKeys.upcoming(), (api) => api.calendar.upcoming());

/** My classes that have not ended, soonest first. */
export const useUpcoming = () => {
  const now = useNow();
  const query = useUpcomingRead();
  const saved = useEntries(query);
  return { query, entries: useMemo(() => saved.filter((entry) => !hasEnded(entry, now)), [saved, now]) };
};

/** Keeps this month and my classes of the next 24 hours on the phone, so that their timers and results work offline. */
export const useMyClassesOnDevice = () => {
  const readAhead = useReadAhead();
  const now = useNow();
  const month = monthOf(phoneDate(now));
  const { data: upcoming, dataUpdatedAt } = useUpcomingRead();
  const soon = upcoming?.filter(({ start }) => epochMs(start) - now < DAY_MS);
  const keepOnDevice = useEffectEvent(() => {
    if (!soon) return;
    readAhead(...monthRead(month));
    for (const { id } of soon) readAhead(...classRead(id));
  });
  // New counts leave `dataUpdatedAt` as it is, so a classmate's booking or check-in costs no read.
  useEffect(() => keepOnDevice(), [month, dataUpdatedAt, soon?.length]);
};

export const streakRead = (timeZone) => [queryKeys.streak(timeZone), (api) => api.calendar.streak(timeZone)];

/** `{current, longest, week}`, or undefined until it is known. It is counted here so that it stays true offline. */
export const useStreak = () => {
  const { timeZone } = useMe().box;
  const today = useBoxToday();
  const { data } = useRead(...streakRead(timeZone));
  return useMemo(() => {
    if (!data) return undefined;
    const { current, longest } = streaksOn(data.days, today);
    return { current, longest: Math.max(longest, data.longest), week: trainingWeek(data.days, today) };
  }, [data, today]);
};

/** The link is `{id, url}`. `id` is null with no link, and only the phone that made one knows its `url`. */
export const useCalendarLink = () => {
  const queryClient = useQueryClient();
  const read = async (api) => {
    const link = await api.calendar.link();
    const kept = queryClient.getQueryData(LINK);
    return kept?.id === link.id ? kept : link;
  };
  const keeping = { refreshes: [LINK], onDone: (link) => queryClient.setQueryData(LINK, link || { id: null }) };
  return {
    query: useRead(LINK, read, { staleTime: 0, meta: { keep: true } }),
    replace: useWrite((api) => api.calendar.replaceLink(), keeping),
    remove: useWrite((api) => api.calendar.removeLink(), keeping),
  };
};
