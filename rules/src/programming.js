import { compareText, groupBy } from './lists.js';
import { arrangeParts, removalOf } from './parts.js';
import { ruleRefusal } from './refusal.js';
import { addDays, dateIn, daysBetween, timeIn } from './time.js';
import { searchKey } from './typed.js';

// Classes come in order of start, each with `id`, `type`, `start`, `workoutIds` and the main one's `workoutId`.

const partsOf = ({ workoutIds, workoutId }) => ({ workoutIds, workoutId });

const partsKey = ({ workoutIds, workoutId }) => [workoutId, ...workoutIds].join();

const hasParts = ({ workoutIds }) => workoutIds.length > 0;

/** The different lists of parts among `classes`, each with the `times` that have it. The most usual comes first. */
const versionsOf = (classes, timeZone) =>
  [...groupBy(classes.filter(hasParts), partsKey).values()]
    .sort((one, other) => other.length - one.length)
    .map((alike) => ({ ...partsOf(alike[0]), times: alike.map(({ start }) => timeIn(start, timeZone)) }));

const lineKey = (date, type) => `${date} ${searchKey(type)}`;

const byDayAndType = (classes, timeZone) =>
  groupBy(classes, ({ start, type }) => lineKey(dateIn(start, timeZone), type));

/** One line for each type of class on each day: how many `classes` it has, and the `versions` of their parts. */
export const programmingOf = (classes, timeZone) =>
  [...byDayAndType(classes, timeZone).values()].map((alike) => ({
    date: dateIn(alike[0].start, timeZone),
    type: alike[0].type,
    classes: alike.length,
    versions: versionsOf(alike, timeZone),
  }));

const dayChanged = () =>
  ruleRefusal('day_changed', "Someone has just changed this day's workouts. Check them and try again");

/** Refuses a change to one day's `classes` of a type whose usual parts are no longer the `seenIds` that it started from. */
export const requireDayAsSeen = (classes, { seenIds, workoutIds }, timeZone) => {
  const inOrder = [...classes].sort(
    (one, other) => compareText(one.start, other.start) || compareText(one.id, other.id),
  );
  const usual = String(versionsOf(inOrder, timeZone)[0]?.workoutIds ?? []);
  if (seenIds && usual !== String(seenIds) && usual !== String(workoutIds)) throw dayChanged();
};

/**
 * The edits that put workout `to` in the place of `from` in one day's `classes`. With any `scores` in it, some classes
 * would have to keep it, and the day's board would fall in two.
 */
export const planDaySwap = (classes, scores, { from, to }) => {
  const holders = classes.filter(({ workoutIds }) => workoutIds.includes(from));
  if (holders.length === 0) throw dayChanged();
  if (scores.some(({ workoutId }) => workoutId === from)) {
    throw ruleRefusal('part_has_results', 'This day now has results in it, so it cannot change for this day alone');
  }
  const swap = (id) => (id === from ? to : id);
  return holders.map(({ id, workoutIds, workoutId }) => ({
    id,
    workoutIds: workoutIds.map(swap),
    workoutId: swap(workoutId),
  }));
};

/**
 * The class `edits` that copy the days from `from` to those from `to`, and their `impact`. `source` and `target` hold
 * the `classes` of those days, their `workouts`, and the `deletedIds` among them. Classes are paired by box date and
 * wall clock, so a clock change between them shifts nothing. One with any `scores` keeps what it has.
 */
export const planCopy = ({ source, target, scores }, { from, to }, timeZone) => {
  const targetsByLine = byDayAndType(target.classes, timeZone);
  const scoredIds = new Set(scores.map(({ sessionId }) => sessionId));
  const titles = new Map([...source.workouts, ...target.workouts].map(({ id, title }) => [id, title]));
  const titlesOf = (ids) => [...new Set(ids)].map((id) => titles.get(id));
  const edits = [];

  const copyLine = ({ date: sourceDate, type, versions }) => {
    const date = addDays(sourceDate, daysBetween(from, to));
    const counts = { changed: 0, same: 0, kept: 0 };
    const lostIds = [];
    const outcomeFor = (session, parts) => {
      if (partsKey(session) === partsKey(parts)) return 'same';
      if (hasParts(session) && scoredIds.has(session.id)) return 'kept';
      edits.push({ id: session.id, ...partsOf(parts) });
      lostIds.push(...session.workoutIds.filter((id) => !parts.workoutIds.includes(id)));
      return 'changed';
    };
    const copiedIds = [];
    for (const session of targetsByLine.get(lineKey(date, type)) ?? []) {
      const time = timeIn(session.start, timeZone);
      const parts = versions.find(({ times }) => times.includes(time)) ?? versions[0];
      copiedIds.push(...parts.workoutIds);
      counts[outcomeFor(session, parts)] += 1;
    }
    const shownIds = copiedIds.length > 0 ? copiedIds : versions[0].workoutIds;
    return { date, type, titles: titlesOf(shownIds), replaced: titlesOf(lostIds), ...counts };
  };

  const withoutDeleted = (session) => ({
    ...session,
    ...arrangeParts(session, source.deletedIds.reduce(removalOf, session), source.workouts),
  });
  const lines = programmingOf(source.classes.map(withoutDeleted).filter(hasParts), timeZone).map(copyLine);
  return { edits, impact: { classes: edits.length, lines, deleted: titlesOf(source.deletedIds) } };
};
