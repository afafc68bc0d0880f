import { classEntry, soloEntry } from '@kettlehour/rules/logbook/entries';
import { dateIn } from '@kettlehour/rules/time';

// Unsynced entries come after all that the server has.
const FIRST_ARRIVAL = 2 ** 50;

/** The same before and after an entry syncs. The phone cannot know the id that a result's entry will get. */
export const keyOf = ({ id, source, originId, sessionId, workoutId }) =>
  source === 'class' ? `${sessionId}/${workoutId}` : (originId ?? id);

/** What the `data` of a queued result needs of its class, to show in the logbook meanwhile. */
export const forLogbook = ({
  boxId,
  start,
  timeZone,
  workout: { id, title, scoreType, movementId, repsPerRound },
}) => ({
  boxId,
  date: dateIn(start, timeZone),
  workout: { id, title, scoreType, movementId, repsPerRound },
});

/** By the kind of an outbox entry: the `key` and `movementId` of the entry that it changes, and its new state. */
const CHANGES = {
  'progress/entries': ({ record, data, movementId, state }) =>
    (data || state !== 'refused') && {
      key: record,
      movementId: data?.movementId ?? movementId,
      entry: data && { ...data, source: 'typed' },
    },
  result: ({ data, state }, movements) => {
    if (!data.workout || state === 'refused') return undefined;
    const entry = classEntry({ ...data, score: data.score ?? {} }, movements);
    return { key: keyOf(entry), movementId: entry.movementId, entry: data.score && entry };
  },
  timerSession: ({ data: { action, session }, state }, movements) => {
    if (state === 'refused') return undefined;
    const entry = soloEntry(session, movements);
    return { key: session.id, movementId: entry?.movementId, entry: action !== 'remove' && entry };
  },
};

export const LOGBOOK_WRITES = Object.keys(CHANGES);

/** What outbox entries change in the logbook. `carried` are the entries that an earlier release had cached. */
export const changesOf = (writes, movements, carried = []) => [
  ...carried.map((data) => CHANGES['progress/entries']({ record: data.id, data })),
  ...writes.flatMap((write) => {
    const change = CHANGES[write.kind](write, movements);
    return change ? { ...change, write } : [];
  }),
];

/** Stored `entries` with all of `changes` laid over them. An unsynced entry has its outbox entry as `write`. */
export const withUnsynced = (entries, changes) => {
  if (changes.length === 0) return entries;
  const byKey = new Map(entries.map((entry) => [keyOf(entry), entry]));
  changes.forEach(({ key, entry, write }, position) => {
    const { id = key, arrival = FIRST_ARRIVAL + position } = byKey.get(key) ?? {};
    if (entry) byKey.set(key, { ...entry, id, arrival, write });
    else byKey.delete(key);
  });
  return [...byKey.values()];
};
