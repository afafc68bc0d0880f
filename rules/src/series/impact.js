import { withUntold } from '../addedPeople.js';
import { hasEnded, hasStarted } from '../classTimes.js';
import { countOpen } from '../closures.js';
import { differs } from '../edits.js';
import { addDays } from '../time.js';
import { weeklyMembersToTell } from '../weekly/news.js';
import { duplicatesOf } from './duplicates.js';
import { timeAfter } from './edits.js';
import { SHARED_FIELDS } from './fill.js';
import { linesOf, nextWeekday } from './lines.js';
import { isAmong, slotAt, slotDate, slotTime, weeklyTimesOf } from './slots.js';

const FIELDS = [...SHARED_FIELDS, 'workoutId'];

// Later than any date that an input takes.
const NO_END = '2999-12-31';

// `workoutId` stands for all of a class's parts.
const valueOf = (record, field) => (field === 'workoutId' ? [record.workoutId, record.workoutIds] : record[field]);

const differences = (before, after) => FIELDS.filter((field) => differs(valueOf(before, field), valueOf(after, field)));

const classRuns = ({ edited, removed }, added, timeZone) => {
  const runOf = (action, { start, slot }, detail) => {
    const first = slotAt(start, timeZone);
    return { action, first, last: first, alone: first !== slot, ...detail };
  };
  const moveOf = ({ before, session }) => {
    const [from, to] = [before, session].map(({ start }) => slotAt(start, timeZone));
    const newDate = slotDate(to) === slotDate(from) ? undefined : slotDate(to);
    return runOf('move', before, { newDate, newTime: slotTime(to) });
  };
  return [
    ...removed.map((session) => runOf('delete', session)),
    ...edited.filter(({ before, session }) => before.start !== session.start).map(moveOf),
    ...edited.flatMap(({ before, session }) =>
      differences(before, session).length > 0 ? runOf('change', before) : [],
    ),
    ...added.map((session) => runOf('add', session)),
  ];
};

/** What a plan does to the weeks whose classes do not exist yet. */
const laterRuns = ({ previous, series, move }) => {
  const runOf = (action, { weekday, time }, afterDates, through, detail) => {
    const first = nextWeekday(addDays([...afterDates].sort().pop(), 1), weekday);
    const last = through === NO_END ? null : `${nextWeekday(addDays(through, -6), weekday)}T${time}`;
    return first <= through ? [{ action, first: `${first}T${time}`, last, ...detail }] : [];
  };
  const [oldEnd, newEnd] = [previous.until ?? NO_END, series.until ?? NO_END];
  const [sharedEnd] = [oldEnd, newEnd].sort();
  const made = previous.filledThrough;
  const moved = ({ weekday, time }) => ({ weekday, time: timeAfter(move, time) });
  const [had, has] = [weeklyTimesOf(previous), weeklyTimesOf(series)];
  const [isOld, isKept] = [isAmong(had.map(moved)), isAmong(has)];
  const isChanged = differences(previous, series).length > 0;

  const runsOfOld = (old) => {
    if (!isKept(moved(old))) return runOf('delete', old, [made], oldEnd);
    return [
      ...runOf('delete', old, [made, newEnd], oldEnd),
      ...(old.time === move?.from ? runOf('move', old, [made], sharedEnd, { newTime: move.to }) : []),
      ...(isChanged ? runOf('change', old, [made], sharedEnd) : []),
    ];
  };
  const runsOfNew = (each) => runOf('add', each, [series.filledThrough, ...(isOld(each) ? [oldEnd] : [])], newEnd);
  return [...had.flatMap(runsOfOld), ...has.flatMap(runsOfNew)];
};

const recipientsOf = (notices) => [...new Set(notices.flatMap(({ userIds }) => userIds))];

const isForCoach = ({ kind }) => kind.startsWith('coaching_');

export const affectedMemberIds = ({ plan, outcome, weeklies = [] }) =>
  recipientsOf([
    ...outcome.notices.filter((notice) => !isForCoach(notice)),
    { userIds: weeklyMembersToTell(weeklies, plan) },
  ]);

/**
 * What an admin sees before confirming. It is read off the very `plan` and `outcome` that would be stored.
 * `timetable` is what the box has now, for a change that may make duplicates. `results` and `podium` are from
 * `resultImpactOf`. `weeklies` are the weekly bookings of the plan's series, and `untold` the affected members who
 * have no account.
 */
export const impactOf = (
  { plan, outcome, timetable, results = 0, podium = false, weeklies, untold = [] },
  timeZone,
) => {
  const { answer, notices, changes, now } = outcome;
  const { added = [], previous, series } = plan;
  const moves = answer.edited.filter(({ before, session }) => before.start !== session.start);
  const fields = new Set([
    ...answer.edited.flatMap(({ before, session }) => differences(before, session)),
    ...(series ? differences(previous, series) : []),
  ]);
  const later = series ? laterRuns(plan) : [];
  const isAltered = ({ before, session }) => before.start !== session.start || differences(before, session).length > 0;
  const impact = {
    classes: countOpen([...answer.edited.filter(isAltered).map(({ session }) => session), ...answer.removed]),
    added: countOpen(added),
    people: affectedMemberIds({ plan, outcome, weeklies }).length - untold.length,
    coaches: recipientsOf(notices.filter(isForCoach)).length,
    cancellations: changes.filter(({ to }) => to === 'cancelled').length,
    results,
    podium,
    lines: linesOf([...classRuns(answer, added, timeZone), ...later]),
    laterWeeks: later.length > 0,
    fields: FIELDS.filter((field) => fields.has(field)),
    intoPast: moves
      .filter(({ before, session }) => hasStarted(session, now) && !hasEnded(before, now))
      .map(({ session }) => slotAt(session.start, timeZone))
      .sort(),
    duplicates: timetable ? duplicatesOf({ ...plan, edited: answer.edited }, timetable, timeZone) : [],
  };
  return withUntold(impact, untold);
};
