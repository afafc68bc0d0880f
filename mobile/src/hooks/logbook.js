import { oldestFirst } from '@kettlehour/rules/logbook/entries';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { movementOf } from '@kettlehour/rules/logbook/matching';
import { historyFor } from '@kettlehour/rules/logbook/retest';
import { markPrs, prsOf } from '@kettlehour/rules/progress/prs';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { LogbookContext } from '../services/deviceLogbook';
import { pageKeysOf, sectionOf } from '../services/logbookPages';
import { useOutbox } from '../stores/outbox';
import { LOGS } from '../stores/progress';
import { changesOf, keyOf, LOGBOOK_WRITES, withUnsynced } from '../utils/unsyncedEntries';
import { useMe } from './me';
import { useUnsynced } from './outbox';
import { useLog, useLogRead } from './personalLogs';
import { useSteady } from './steady';

const OWN_MOVEMENT = { own: true, aliases: [], description: '' };

/** The `movements`, the `sections` of the logbook's index, its `unsynced` changes, and the `queries` behind them. */
export const useLogbook = () => {
  const [movements, movementsQuery] = useLog(LOGS.movements, OWN_MOVEMENT);
  const query = useLogRead(LOGS.entries);
  const writes = useUnsynced(LOGBOOK_WRITES, query);
  const { sections, carried } = (movements && query.data) ?? {};
  const unsynced = useMemo(() => changesOf(writes, movements ?? [], carried), [writes, movements, carried]);
  return { movements, sections, unsynced, queries: [movementsQuery, query] };
};

/** The entries of each of these pages, or undefined while it is read from the disk. */
export const usePages = (pageKeys) => {
  const { pages, load } = useContext(LogbookContext);
  const keys = useSteady(pageKeys);
  useEffect(() => void load(keys), [load, keys]);
  return useStore(
    pages,
    useShallow((loaded) => keys.map((key) => loaded[key])),
  );
};

/** Gives a function that reads a section from the disk before its screen opens. */
export const useSectionAhead = () => {
  const { load } = useContext(LogbookContext);
  const queryClient = useQueryClient();
  return useCallback(
    (name) => load(pageKeysOf(queryClient.getQueryData(queryKeys.progressLog(LOGS.entries.name))?.sections[name])),
    [load, queryClient],
  );
};

/** All entries of some sections, oldest first, with the outbox laid over them. Undefined until they are there. */
export const useEntries = ({ sections, unsynced }, sectionNames) => {
  const names = useSteady(sectionNames);
  const pages = usePages(names.flatMap((name) => pageKeysOf(sections?.[name])));
  const isLoaded = Boolean(sections) && pages.every(Boolean);
  return useMemo(() => {
    if (!isLoaded) return undefined;
    return withUnsynced(pages.flat(), unsynced)
      .filter((entry) => names.includes(sectionOf(entry)))
      .sort(oldestFirst);
  }, [isLoaded, pages, unsynced, names]);
};

/** My history with a workout of the class `sessionId`: see `historyFor`. Undefined while it loads. */
export const useMyHistory = (workout, sessionId) => {
  const { weightUnit } = useMe().user;
  const logbook = useLogbook();
  const movementId = workout && logbook.movements && movementOf(workout, logbook.movements)?.id;
  const entries = useEntries(logbook, workout ? [sectionOf({ movementId, workoutId: workout.id })] : []);
  return useMemo(() => {
    if (!workout || !entries) return undefined;
    const own = movementId ? entries : entries.filter(({ workoutId }) => workoutId && workoutId === workout.id);
    return historyFor(workout, own, { sessionId, weightUnit });
  }, [workout, entries, movementId, sessionId, weightUnit]);
};

/** The `pr` that an outbox entry sets, and its `movement`. Null if it sets none, and undefined until that is known. */
export const usePrOf = (writeId) => {
  const logbook = useLogbook();
  const { movements = [], sections } = logbook;
  const write = useOutbox(({ entries }) => entries.find(({ id }) => id === writeId));
  const [change] = changesOf(write ? [write] : [], movements);
  const movement = movements.find(({ id }) => id === change?.movementId);
  const entries = useEntries(logbook, movement ? [movement.id] : []);
  if (!movement || !sections) return null;
  if (!entries) return undefined;
  const entry = entries.find((one) => keyOf(one) === change.key);
  const pr = prsOf(markPrs(entries.flatMap(marksOf))).find(({ id }) => id === entry?.id);
  return pr ? { pr, movement } : null;
};
