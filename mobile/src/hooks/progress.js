import { measuresOf, renamedReadings } from '@kettlehour/rules/progress/body';
import { withLogs } from '@kettlehour/rules/progress/movements';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { useMemo } from 'react';
import { LOGS, writeKindOf } from '../stores/progress';
import { phoneDate } from '../utils/dateText';
import { useNow } from './clock';
import { useReadAgain } from './freshness';
import { useMe } from './me';
import { useUnsynced } from './outbox';
import { useRead } from './server';

// Logs that no screen shows yet stay out of the 10 s polling.
const UNWATCHED = {
  notifyOnChangeProps: [],
  enabled: ({ state }) => Date.now() - state.dataUpdatedAt > 5 * MINUTE_MS,
};

const OWN_MOVEMENT = { own: true, aliases: [], description: '' };

// Android limits the size of a stored value, so fields that no screen shows are left behind.
const slim = ({ userId, loggedAt, ...row }) => row;

const useLogRead = (log, options) =>
  useRead(queryKeys.progressLog(log.name), async (api) => (await log.callsOf(api).list()).map(slim), {
    meta: { keep: true },
    ...options,
  });

/** Keeps all of Progress on the phone, so that it works offline before its tab was ever opened. */
export const useProgressOnDevice = () => {
  useLogRead(LOGS.movements, UNWATCHED);
  useLogRead(LOGS.entries, UNWATCHED);
  useLogRead(LOGS.readings, UNWATCHED);
};

/** For a form that edits a row of `log`. */
export const useReadLogAgain = (log, isEditing) => useReadAgain(useLogRead(log), isEditing);

/** A log's query, and its rows with the outbox laid over them. An unsynced row has its outbox entry as `write`. */
const useLog = (log, defaults) => {
  const query = useLogRead(log);
  const writes = useUnsynced(writeKindOf(log), query);
  const rows = useMemo(() => {
    if (!query.data) return undefined;
    const byId = new Map(query.data.map((row) => [row.id, row]));
    for (const write of writes) {
      const { data, record: id, state } = write;
      if (data && !data.renaming) byId.set(id, { ...defaults, ...data, id, write });
      else if (state === 'refused') continue;
      else if (data) for (const row of renamedReadings([...byId.values()], data.renaming)) byId.set(row.id, row);
      else byId.delete(id);
    }
    return [...byId.values()];
  }, [query.data, writes, defaults]);
  return [rows, query];
};

const asQuery = (data, queries) => ({
  data,
  error: queries.find(({ error }) => error)?.error,
  isPaused: queries.some(({ isPaused }) => isPaused),
  refetch: () => Promise.all(queries.map((query) => query.refetch())),
});

/** Reads as a query of every movement with its logs and best: see `withLogs`. */
export const useMovements = () => {
  const [movements, movementsQuery] = useLog(LOGS.movements, OWN_MOVEMENT);
  const [entries, entriesQuery] = useLog(LOGS.entries);
  const data = useMemo(() => movements && entries && withLogs(movements, entries), [movements, entries]);
  return asQuery(data, [movementsQuery, entriesQuery]);
};

/** Reads as a query of the body measures: see `measuresOf`. */
export const useMeasures = () => {
  const { weightUnit } = useMe().user;
  const [readings, query] = useLog(LOGS.readings);
  const data = useMemo(() => readings && measuresOf(readings, weightUnit), [readings, weightUnit]);
  return asQuery(data, [query]);
};

/** A personal log follows the phone's calendar, not a box's. */
export const usePhoneToday = () => phoneDate(useNow());
