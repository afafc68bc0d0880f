import { byId } from '@kettlehour/rules/booking/decide';
import { logbookChangesQuery } from '@kettlehour/rules/inputs/progress';
import { classEntry, newestFirst, soloEntry } from '@kettlehour/rules/logbook/entries';
import { scoreOf } from '@kettlehour/rules/logbook/marks';
import { dateIn } from '@kettlehour/rules/time';
import { importedEntries } from './logbookImports.js';
import { movementsOf, ownRows } from './progress.js';
import { seatOf } from './results.js';

const entriesOf = (call) => {
  const { world, user } = call;
  const movements = movementsOf(call);
  const inClass = ownRows(call, 'results').flatMap((result) => {
    const session = byId(world.classes, result.sessionId);
    if (seatOf(world, session, user.id)?.status !== 'checked_in') return [];
    const { id: sessionId, boxId, start } = session;
    const date = dateIn(start, byId(world.boxes, boxId).timeZone);
    const workout = byId(world.workouts, result.workoutId);
    return { id: result.id, ...classEntry({ boxId, sessionId, date, workout, score: result }, movements) };
  });
  const solo = ownRows(call, 'timerSessions').flatMap((session) => soloEntry(session, movements) ?? []);
  return [
    ...ownRows(call, 'prEntries').map((entry) => ({ ...entry, source: 'typed' })),
    ...inClass,
    ...importedEntries(call),
    ...solo.map((entry) => ({ ...entry, id: entry.originId })),
  ];
};

/** The server writes entries as their results change. Here they catch up when they are read. */
const logbookOf = (call) => {
  const { world, user } = call;
  if (ownRows(call, 'logbooks').length === 0) world.logbooks.push({ userId: user.id, entries: [], changes: [] });
  const [logbook] = ownRows(call, 'logbooks');
  const { entries: before, changes } = logbook;
  const current = entriesOf(call);
  for (const { id, arrival, movementId, workoutId } of before) {
    const kept = byId(current, id);
    const hasStayed = kept && kept.movementId === movementId && kept.workoutId === workoutId;
    if (!hasStayed) changes.push({ id, removed: true, arrival, movementId, workoutId });
  }
  logbook.entries = current.map((fields) => {
    const earlier = byId(before, fields.id);
    const entry = { ...fields, arrival: earlier?.arrival ?? changes.length + 1 };
    if (JSON.stringify(entry) !== JSON.stringify(earlier)) changes.push(entry);
    return entry;
  });
  return logbook;
};

const showLogbook = (call) => ({
  items: logbookOf(call)
    .entries.filter(({ movementId }) => movementId === (call.query?.movementId ?? movementId))
    .sort(newestFirst)
    .map((entry) => ({ title: byId(movementsOf(call), entry.movementId)?.name, ...entry, ...scoreOf(entry) })),
  nextCursor: null,
});

const showChanges = (call) => {
  const { changes } = logbookOf(call);
  return { items: changes.slice(call.query.after), version: changes.length, hasMore: false };
};

export default {
  'GET /logbook': { handle: showLogbook },
  'GET /logbook/changes': { query: logbookChangesQuery, handle: showChanges },
};
