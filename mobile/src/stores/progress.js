import { discardWrite, queueWrite, useOutbox } from './outbox';

// A `log` is movements, entries or readings. `title` names the change if the server refuses it.

export const writeKindOf = (log) => `progress/${log}`;

const queueChange = (log, change) => queueWrite({ kind: writeKindOf(log), refreshes: [['progress', log]], ...change });

export const saveRow = (log, { id, ...body }, title) =>
  queueChange(log, {
    title,
    record: id,
    after: body.movementId,
    data: body,
    call: (api) => api.progress[log].save(id, body),
  });

export const removeRow = (log, id, title) => {
  // A movement takes its entries with it, the unsent ones too.
  const orphans = useOutbox.getState().entries.filter(({ after }) => after === id);
  orphans.forEach((write) => discardWrite(write.id));
  queueChange(log, { title, record: id, call: (api) => api.progress[log].remove(id) });
};
