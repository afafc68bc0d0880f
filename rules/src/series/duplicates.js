import { groupBy } from '../lists.js';
import { phrase } from '../phrases.js';
import { ruleRefusal } from '../refusal.js';
import { addDays } from '../time.js';
import { searchKey } from '../typed.js';
import { slotsBetween } from './fill.js';
import { slotAt, slotDate, slotTime, weeklyKey, weeklyTimeOf, weeklyTimesOf } from './slots.js';

// A timetable is a box's upcoming { classes, series }. Two classes of one type at one time are duplicates.

/** A test for whether one of these series has yet to make a class of that type at that time. */
const isComingIn = (seriesList) => {
  const coming = groupBy(
    seriesList.flatMap((series) => {
      const type = searchKey(series.type);
      return weeklyTimesOf(series).map((weeklyTime) => ({ series, key: `${weeklyKey(weeklyTime)} ${type}` }));
    }),
    ({ key }) => key,
  );
  return ({ slot, type }) => {
    const date = slotDate(slot);
    const isAhead = ({ series: { filledThrough, until } }) => date > filledThrough && (!until || date <= until);
    return coming.get(`${weeklyKey(weeklyTimeOf(slot))} ${type}`)?.some(isAhead);
  };
};

const PLACING_FIELDS = ['type', 'start', 'weekdays', 'times', 'until'];

export const mayDuplicate = (change) => PLACING_FIELDS.some((field) => field in change);

const keyOf = ({ slot, type }) => `${slot} ${type}`;

/** The local dates and times at which a plan, with its `edited` classes, would make a new duplicate. */
export const duplicatesOf = (plan, timetable, timeZone) => {
  const { edited = [], removedIds = [], added = [], previous, series, split } = plan;
  const placeOf = ({ start, type }) => ({ slot: slotAt(start, timeZone), type: searchKey(type) });
  const moved = edited
    .filter(({ before, session }) => keyOf(placeOf(before)) !== keyOf(placeOf(session)))
    .map(({ session }) => session);
  const gone = new Set([...removedIds, ...moved.map(({ id }) => id)]);
  const remaining = timetable.classes.filter(({ id }) => !gone.has(id)).map(placeOf);

  const isOwn = ({ id }) => id === (split?.rest ?? series)?.id;
  const othersMake = isComingIn([...timetable.series.filter((each) => !isOwn(each)), ...(split ? [split.rest] : [])]);
  const [wouldHaveMade, willMake] = [previous, series].map((own) => isComingIn(own ? [own] : []));
  // A weekly time can be new to the series while no class has it yet.
  const nextWeek = series
    ? slotsBetween(series, addDays(series.filledThrough, 1), addDays(series.filledThrough, 7))
    : [];
  const isNewlyComing = (place) => willMake(place) && !wouldHaveMade(place);
  const placed = [
    ...[...added, ...moved].map(placeOf),
    ...nextWeek.map((slot) => ({ slot, type: searchKey(series.type) })).filter(isNewlyComing),
  ];

  const together = groupBy([...remaining, ...placed], keyOf);
  const duplicates = [
    ...placed.filter((place) => together.get(keyOf(place)).length > 1 || othersMake(place)),
    ...remaining.filter(isNewlyComing),
  ];
  return [...new Set(duplicates.map(({ slot }) => slot))].sort();
};

/** For new classes, which are all of one type. */
export const requireNoDuplicates = (plan, timetable, timeZone) => {
  const [first, ...more] = duplicatesOf(plan, timetable, timeZone);
  if (!first) return;
  const when = phrase`${{ shortDay: slotDate(first) }} at ${{ time: slotTime(first) }}`;
  const others = more.length > 0 ? `, and at ${more.length} more of these times` : '';
  throw ruleRefusal('duplicate_classes', phrase`${plan.added[0].type} is already on the schedule on ${when}${others}`);
};
