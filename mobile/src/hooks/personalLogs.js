import { renamedReadings } from '@kettlehour/rules/progress/body';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { LogbookContext } from '../services/deviceLogbook';
import { LOGS, writeKindOf } from '../stores/progress';
import { useUnsynced } from './outbox';
import { useRead } from './server';
import { useSteady } from './steady';

// Android limits the size of a stored value, so fields that no screen shows are left behind.
const slim = ({ userId, ...row }) => row;

/** The rows of one of `LOGS`, or for the entries the logbook's index. */
export const useLogRead = (log, options) => {
  const logbook = useContext(LogbookContext);
  const queryClient = useQueryClient();
  const queryKey = queryKeys.progressLog(log.name);
  const read = async (api) =>
    log === LOGS.entries
      ? logbook.sync(api, queryClient.getQueryData(queryKey))
      : (await log.callsOf(api).list()).map(slim);
  return useRead(queryKey, read, { meta: { keep: true }, ...options });
};

/** A log's query, and its rows with the outbox laid over them. An unsynced row has its outbox entry as `write`. */
export const useLog = (log, defaults) => {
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

/** `data` that is made from `queries`, as `Loaded` takes it. A read that changes nothing leaves it the same object. */
export const useAsQuery = (data, queries) => {
  const error = queries.find((query) => query.error && query.data === undefined)?.error;
  const isPaused = queries.some((query) => query.isPaused && query.data === undefined);
  const reads = useSteady(queries.map(({ refetch }) => refetch));
  return useMemo(
    () => ({ data, error, isPaused, refetch: () => Promise.all(reads.map((read) => read())) }),
    [data, error, isPaused, reads],
  );
};
