import { v4 as newId } from 'uuid';
import { createApi } from '../api';
import { withScoreTypes } from '../utils/untypedScores';
import { personStore } from './keptStore';

// Sent entries linger, so that a read made before they arrived can still be brought up to date.
const SENT_KEPT = 100;

/** Every kind of entry, with who may make it. Staff work leaves the phone with the role. */
const AUTHORS = {
  draft: 'staff',
  note: 'staff',
  rosterResult: 'staff',
  rosterStatus: 'staff',
  'progress/entries': 'anyone',
  'progress/movements': 'anyone',
  'progress/readings': 'anyone',
  reminder: 'anyone',
  result: 'anyone',
  savedTimer: 'anyone',
  timerSession: 'anyone',
};

export const isStaffWrite = ({ kind }) => AUTHORS[kind] === 'staff';

/** The group of a class's attendance and results. Each depends on those before it: a walk-in takes an absentee's spot. */
export const classGroup = (sessionId) => `class/${sessionId}`;

const withGroup = (entry) => ({
  ...entry,
  group: entry.data?.sessionId ? classGroup(entry.data.sessionId) : entry.record,
});

// These scores were typed before their cap was checked, and the athlete could not enter them again.
const withCapExcused = (entry) => {
  const { data, request } = entry;
  const isExcused = (data?.score ?? data?.result)?.capped || (data?.session?.result && request.body);
  return isExcused ? { ...entry, request: { ...request, body: { ...request.body, ignoreCap: true } } } : entry;
};

const fromVersion1 = ({ entries }) => ({ entries: entries.map(withGroup).map(withCapExcused) });

// A request stays as it is, since it may have been sent once under its key.
const withTypedScores = (entry) => (entry.data ? { ...entry, data: withScoreTypes(entry.data) } : entry);

// A result that names no workout is for the main one.
const withPart = (entry) => {
  const workoutId = entry.request?.body?.workoutId;
  return workoutId ? { ...entry, data: { ...entry.data, workoutId } } : entry;
};

const fromVersion2 = ({ entries }) => ({ entries: entries.map(withTypedScores).map(withPart) });

/** Entries in order, each `waiting`, `refused` (with `reason` and `code`) or `sent` (with `sentAt`). */
export const useOutbox = personStore('outbox', { entries: [] }, [fromVersion1, fromVersion2]);

const requests = createApi((request) => request);

const changeEntries = (change) => useOutbox.setState(({ entries }) => ({ entries: change(entries) }));

/**
 * Queues the one write that `call(api)` makes, and gives its id. Writes to one `record`, or to a wider `group`, are
 * sent in order, and a new one replaces a refused one of its `kind` and record, unless `mends(data)` denies it. `title`
 * names it to the person, `data` is for the screens that show it meanwhile, and `refreshes` lists the subjects to read
 * again once it is through. It waits while the record that `after` names has writes that are not through.
 */
export const queueWrite = ({ call, mends = () => true, ...entry }) => {
  if (!AUTHORS[entry.kind]) throw new Error(`Add the outbox kind "${entry.kind}" to AUTHORS`);
  const id = newId();
  const isMended = ({ state, kind, record, data }) =>
    state === 'refused' && kind === entry.kind && record === entry.record && mends(data);
  changeEntries((entries) => [
    ...entries.filter((earlier) => !isMended(earlier)),
    { group: entry.record, ...entry, id, request: call(requests), state: 'waiting' },
  ]);
  return id;
};

export const discardWrite = (id) => changeEntries((entries) => entries.filter((entry) => entry.id !== id));

export const settleWrite = (id, outcome) =>
  changeEntries((entries) => {
    const oldest = entries.filter(({ state }) => state === 'sent').slice(0, -SENT_KEPT);
    return entries
      .filter((entry) => !oldest.includes(entry))
      .map((entry) => (entry.id === id ? { ...entry, ...outcome } : entry));
  });
