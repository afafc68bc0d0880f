import { randomUUID } from 'node:crypto';
import { impactOf, ownFieldsOf } from '@kettlehour/rules/booking/classChanges';
import { notFound, ruleRefusal } from '@kettlehour/rules/refusal';
import { changeSeriesFrom, endSeriesAt, narrowSeries, slotDate, startSeries } from '@kettlehour/rules/series';
import { anyHasResults, findClass, listSeriesClasses } from '../database/queries/classes.js';
import { findSeries } from '../database/queries/series.js';
import { applyChange } from '../services/bookingChanges.js';
import { planClassChanges } from '../services/classChanges.js';
import { checkChoices } from '../services/classChoices.js';
import { readClass } from '../services/classes.js';
import { addClasses, saveSeries, splitSeries } from '../services/series.js';

// A plan is { edits, removedIds } and, for "this and following", the new `series` with its `added` classes.
// One for `only` some of those also has the `parts` that the series is split into first.

export const createClass = async (call) => {
  const { tx, box, body } = call;
  await checkChoices(tx, box.id, body);
  const [{ id }] = await addClasses(tx, box.id, [{ ...body, boxId: box.id }]);
  return readClass(tx, id, call);
};

/** The class and, where the scope reaches further, its series with the classes from that day on. */
const loadReach = async (db, id, { scope, only }) => {
  const anchor = await findClass(db, id);
  if (!anchor) throw notFound('class');
  if (scope === 'this' || !anchor.seriesId) return { anchor };
  const [series, classes] = await Promise.all([
    findSeries(db, anchor.seriesId),
    listSeriesClasses(db, anchor.seriesId, slotDate(anchor.slot)),
  ]);
  return only ? narrowSeries({ anchor, series, classes }, only, randomUUID) : { anchor, series, classes };
};

const editsFor = async ({ tx, box, params, body, now }) => {
  const fields = ownFieldsOf(body, box.role);
  const reach = await loadReach(tx, params.id, body);
  // A past class may keep a coach who has left, but the series cannot take them on.
  await checkChoices(tx, box.id, fields, { ...reach.anchor, ...(reach.series && { coachId: reach.series.coachId }) });
  return reach.series
    ? { ...changeSeriesFrom(reach, body, { now, timeZone: box.timeZone }), parts: reach.parts }
    : { edits: [{ id: params.id, ...fields }] };
};

const deletionsFor = async (db, { params, query, now }) => {
  const reach = await loadReach(db, params.id, query);
  return reach.series ? { ...endSeriesAt(reach, { now }), parts: reach.parts } : { removedIds: [params.id] };
};

const planEdits = async (db, { box, user, now }, { edits, removedIds }) => {
  const outcome = await planClassChanges({ ...db, now }, { boxId: box.id, actorId: user.id, edits, removedIds });
  const undoneIds = outcome.changes.filter(({ from }) => from === 'checked_in').map(({ sessionId }) => sessionId);
  if (await anyHasResults(db, [...outcome.removedIds, ...undoneIds])) {
    throw ruleRefusal('class_has_results', 'Athletes have logged results in this class, so it stays as it is');
  }
  return outcome;
};

const applyEdits = async (call, plan) => {
  const outcome = await planEdits(call.tx, call, plan);
  if (plan.parts) await splitSeries(call.tx, plan.parts);
  await applyChange(call.tx, outcome);
  if (plan.series) await saveSeries(call.tx, plan);
  return outcome;
};

export const previewChange = async (call) => impactOf(await planEdits(call.tx, call, await editsFor(call)));

export const changeClass = async (call) => {
  const { removedIds } = await applyEdits(call, await editsFor(call));
  return removedIds.includes(call.params.id) ? undefined : readClass(call.tx, call.params.id, call);
};

export const previewDeletion = async (call) =>
  impactOf(await planEdits(call.db, call, await deletionsFor(call.db, call)));

export const deleteClass = async (call) => impactOf(await applyEdits(call, await deletionsFor(call.tx, call)));

export const createSeries = async ({ tx, box, body, now }) => {
  await checkChoices(tx, box.id, body);
  return saveSeries(tx, startSeries({ id: randomUUID(), boxId: box.id, ...body }, { now, timeZone: box.timeZone }));
};
