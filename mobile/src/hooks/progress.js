import { groupBy } from '@kettlehour/rules/lists';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { measuresOf } from '@kettlehour/rules/progress/body';
import { withMarks } from '@kettlehour/rules/progress/movements';
import { useMemo } from 'react';
import { LOGS } from '../stores/progress';
import { phoneDate } from '../utils/dateText';
import { useNow } from './clock';
import { useReadAgain } from './freshness';
import { useEntries, useLogbook } from './logbook';
import { useMe } from './me';
import { useAsQuery, useLog, useLogRead } from './personalLogs';
import { UNWATCHED } from './server';
import { useSteady } from './steady';

/** Keeps all of Progress on the phone, so that it works offline before its tab was ever opened. */
export const useProgressOnDevice = () => {
  useLogRead(LOGS.movements, UNWATCHED);
  useLogRead(LOGS.entries, UNWATCHED);
  useLogRead(LOGS.readings, UNWATCHED);
};

/** For a form that edits a row of `log`. */
export const useReadLogAgain = (log, isEditing) => useReadAgain(useLogRead(log), isEditing);

/**
 * Reads as a query of every movement, with whether it `isLogged`, and its bests and latest PR: see `withMarks`.
 * They come from the index, but for movements with changes in the outbox.
 */
export const useMovements = () => {
  const logbook = useLogbook();
  const { movements, sections, unsynced, queries } = logbook;
  const changedIds = useSteady([...new Set(unsynced.flatMap(({ movementId }) => movementId ?? []))]);
  const changed = useSteady(useEntries(logbook, changedIds));
  const indexes = useSteady(sections && movements.map(({ id }) => sections[id]));
  const data = useMemo(() => {
    if (!indexes) return undefined;
    const entriesOf = groupBy(changed ?? [], ({ movementId }) => movementId);
    return movements.map((movement, place) => {
      const { marks = [], pages = [] } = indexes[place] ?? {};
      const entries = changed && changedIds.includes(movement.id) && (entriesOf.get(movement.id) ?? []);
      const isLogged = entries ? entries.length > 0 : pages.some(({ latest }) => latest);
      const marked = withMarks(movement, entries ? entries.flatMap(marksOf) : marks);
      const write = movement.write ?? entriesOf.get(movement.id)?.find(({ id }) => id === marked.best?.id)?.write;
      return { ...marked, isLogged, write };
    });
  }, [movements, indexes, changed, changedIds]);
  return useAsQuery(data, queries);
};

/** Reads as a query of one movement with all its `entries` and marks, or of null once it is deleted. */
export const useMovement = (movementId) => {
  const logbook = useLogbook();
  const entries = useEntries(logbook, [movementId]);
  const movement = logbook.movements?.find(({ id }) => id === movementId);
  const data = useMemo(
    () => entries && (movement ? { ...withMarks(movement, entries.flatMap(marksOf)), entries } : null),
    [movement, entries],
  );
  return useAsQuery(data, logbook.queries);
};

/** Reads as a query of the body measures: see `measuresOf`. */
export const useMeasures = () => {
  const { weightUnit } = useMe().user;
  const [readings, query] = useLog(LOGS.readings);
  const data = useMemo(() => readings && measuresOf(readings, weightUnit), [readings, weightUnit]);
  return useAsQuery(data, [query]);
};

/** A personal log follows the phone's calendar, not a box's. */
export const usePhoneToday = () => useNow(phoneDate);
