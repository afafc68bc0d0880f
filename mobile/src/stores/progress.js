import { queryKeys } from '@kettlehour/rules/queryKeys';
import { discardWrite, queueWrite, useOutbox } from './outbox';

export const LOGS = {
  movements: { name: 'movements', callsOf: (api) => api.progress.movements },
  entries: { name: 'entries', callsOf: (api) => api.progress.entries },
  readings: { name: 'readings', callsOf: (api) => api.progress.readings },
};

// A `log` is one of `LOGS`. `title` names the change if the server refuses it.

export const writeKindOf = (log) => `progress/${log.name}`;

const queueChange = (log, change) =>
  queueWrite({ kind: writeKindOf(log), refreshes: [queryKeys.progressLog(log.name)], ...change });

export const saveRow = (log, { id, ...body }, title) =>
  queueChange(log, {
    title,
    record: id,
    after: body.movementId,
    data: body,
    call: (api) => log.callsOf(api).save(id, body),
  });

/** Takes `{from, unit, label}`. */
export const renameMeasure = (renaming, title) =>
  queueChange(LOGS.readings, {
    title,
    record: `measure/${renaming.from}`,
    data: { renaming },
    call: (api) => api.progress.readings.rename(renaming),
  });

export const removeRow = (log, { id, movementId }, title) => {
  // A movement takes its entries with it, the unsent ones too.
  const orphans = useOutbox.getState().entries.filter(({ after }) => after === id);
  orphans.forEach((write) => discardWrite(write.id));
  return queueChange(log, { title, record: id, movementId, call: (api) => log.callsOf(api).remove(id) });
};
