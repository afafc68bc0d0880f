import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { useRead } from './server';

const withFilter = (key, filter) => (Object.values(filter).some(Boolean) ? [...key, filter] : key);

export const dayBoardsRead = (boxId, date, filter) => [
  withFilter(queryKeys.dayBoards(boxId, date), filter),
  (api) => api.boards.ofDay(boxId, { date, ...filter }),
];

export const dayBoardRead = (boxId, date, workoutId, filter) => [
  withFilter(queryKeys.dayBoard(boxId, date, workoutId), filter),
  (api) => api.boards.ofWorkout(boxId, { date, workoutId, ...filter }),
];

export const recordsRead = (boxId, filter) => [
  withFilter(queryKeys.records(boxId), filter),
  (api) => api.boards.records(boxId, filter),
];

/**
 * The `query` of a board under `filter`, and what is the same under any: its `scoredClasses` and `workout`. Those
 * come from another filter's answer while this one loads, so that the controls stay where they are.
 */
const useFiltered = (key, filteredRead) => {
  const queryClient = useQueryClient();
  const query = useRead(...filteredRead);
  const answered = () =>
    queryClient.getQueryData(key) ??
    queryClient.getQueriesData({ queryKey: [...key, {}] }).find(([, data]) => data)?.[1];
  const { scoredClasses, workout } = query.data ?? answered() ?? {};
  return { query, scoredClasses, workout };
};

export const useDayBoards = (boxId, date, filter) =>
  useFiltered(queryKeys.dayBoards(boxId, date), dayBoardsRead(boxId, date, filter));

export const useDayBoard = (boxId, date, workoutId, filter) =>
  useFiltered(queryKeys.dayBoard(boxId, date, workoutId), dayBoardRead(boxId, date, workoutId, filter));

export const useRecords = (boxId, filter) => useFiltered(queryKeys.records(boxId), recordsRead(boxId, filter));
