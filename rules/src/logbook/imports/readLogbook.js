import { z } from 'zod';
import { dateReader } from '../../files/dates.js';
import { memoised } from '../../files/memoised.js';
import { FIGURES_BY_TYPE, liftedSet, listOfSets } from '../../inputs/figures.js';
import { compareText } from '../../lists.js';
import { rounded } from '../../progress/units.js';
import { badInput } from '../../refusal.js';
import { SCORED_TYPES } from '../../scoreTypes.js';
import { scoreFrom } from '../../scores.js';
import { fieldsFromWorkout } from '../matching.js';
import { recognise } from './layouts.js';
import { movementMatcher } from './names.js';
import { REST_TIMER } from './setRows.js';

const LONGEST = [
  ['title', 'title', 300],
  ['scoreText', 'result', 2000],
  ['note', 'note', 5000],
];

const FIGURES = Object.fromEntries(SCORED_TYPES.map((type) => [type, z.object(FIGURES_BY_TYPE[type].input({}, {}))]));

// A log has few different sets, so each is checked and held once.
const checkedSet = memoised((_key, set) => liftedSet.safeParse(set).data);
const checkedSets = listOfSets(z.custom(Boolean));

const liftOf = (sets, rx) => {
  const { data } = checkedSets.safeParse(
    sets.map((set) => checkedSet(`${set.reps} ${set.load} ${set.unit} ${set.failed}`, set)),
  );
  return data ? scoreFrom({ scoreType: 'load', rx, sets: data }) : null;
};

/** Null where the figures are no score of ours, which leaves the entry with the words of its score. */
const scoreOf = ({ figures, rx }) => {
  if (!figures) return null;
  const { scoreType, scoreSec, sets } = figures;
  if (sets) return liftOf(sets, rx);
  const { data } = FIGURES[scoreType].safeParse({ ...figures, scoreSec: scoreSec && rounded(scoreSec, 1) });
  return data ? scoreFrom({ ...data, scoreType, rx }) : null;
};

const entryOf = (draft, movementOf) => {
  const { date, title, scoreText, rx, note } = draft;
  const score = scoreOf(draft);
  // These apps call a hold a time.
  if (score?.scoreType === 'time' && !movementOf(draft, 'time') && movementOf(draft, 'hold')) score.scoreType = 'hold';
  const movement = score && movementOf(draft, score.scoreType);
  const matched = movement && fieldsFromWorkout({ ...score, movementId: movement.id }, [movement]);
  return {
    date,
    title: title.replace(/\s+/g, ' ') || 'Workout',
    movementId: matched?.movementId ?? null,
    repsPerRound: matched?.repsPerRound ?? null,
    score,
    scoreText: scoreText || null,
    rx,
    note: note || null,
  };
};

const reasonAgainst = (draft) => {
  if (!draft.title && !draft.scoreText && !draft.note) return 'It names no workout';
  const [, name, most] = LONGEST.find(([field, , length]) => draft[field].length > length) ?? [];
  return name && `Its ${name} is longer than ${most.toLocaleString('en')} characters`;
};

const reasonAgainstDate = (text, date, today) => {
  if (!date) return text ? `"${text.slice(0, 40)}" is not a date` : 'It has no date';
  return date > today ? 'Its date is in the future' : undefined;
};

/** The `lines` of each `entry`, whose date is still as written, or of each `reason`. It holds few rows at a time. */
const readRows = (table, { layout, rowOf }, { movements, askUnit }) => {
  const file = { headings: rowOf(table.header), askUnit };
  const movementOf = movementMatcher(movements);
  const [rows, found] = [[], []];
  const readWaiting = () => {
    for (const draft of layout.read(rows.splice(0), file)) {
      const reason = draft.reason ?? reasonAgainst(draft);
      found.push({ lines: draft.lines, reason, entry: reason ? undefined : entryOf(draft, movementOf) });
    }
  };
  table.eachRow((cells) => {
    const row = rowOf(cells);
    if (rows.length >= (layout.rowsAtATime ?? 1) && row.date !== rows[rows.length - 1].date) readWaiting();
    rows.push(row);
  });
  readWaiting();
  return found;
};

/** Refuses with all that the file leaves `open`, so that it is asked at once. */
const settleDates = (dates, dateOrder, open) => {
  try {
    return dateReader(dates, dateOrder);
  } catch (error) {
    throw error.fields ? badInput({ ...error.fields, ...open }) : error;
  }
};

/**
 * Another app's export, from its `openTable`: the `app`, its `entries` oldest first, and each row that is `skipped`.
 * `restTimers` are only counted: a list of thousands would bury the rows that have a mistake.
 * `unit` and `dateOrder` count only where the file does not tell.
 */
export const readLogbook = (table, { movements, today, unit, dateOrder }) => {
  const known = recognise(table);
  const open = {};
  const askUnit = () => {
    if (!unit) open.unit = 'Say whether the weights are in kg or lb';
    return unit ?? 'kg';
  };
  const found = readRows(table, known, { movements, askUnit });
  const dates = found.map(({ entry }) => entry?.date);
  const dateOf = settleDates(dates, dateOrder ?? known.layout.dateOrder, open);
  if (open.unit) throw badInput(open);

  const [entries, skipped] = [[], []];
  for (const { lines, entry, ...row } of found) {
    const reason = row.reason ?? reasonAgainstDate(entry.date, dateOf(entry.date), today);
    if (reason) skipped.push(...lines.map((line) => ({ line, reason })));
    else entries.push(Object.assign(entry, { date: dateOf(entry.date) }));
  }
  const faulty = skipped.filter(({ reason }) => reason !== REST_TIMER);
  return {
    app: known.layout.app,
    entries: entries.sort((one, other) => compareText(one.date, other.date)),
    skipped: faulty.sort((one, other) => one.line - other.line),
    restTimers: skipped.length - faulty.length,
  };
};
