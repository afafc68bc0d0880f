import { z } from 'zod';
import { dateReader } from '../../files/dates.js';
import { compareText } from '../../lists.js';
import { rounded } from '../../progress/units.js';
import { badInput } from '../../refusal.js';
import { SCORE_TYPES, SCORED_TYPES } from '../../scoreTypes.js';
import { scoreFrom } from '../../scores.js';
import { fieldsFromWorkout } from '../matching.js';
import { recognise } from './layouts.js';
import { movementMatcher } from './names.js';

const LONGEST = [
  ['title', 'title', 300],
  ['scoreText', 'result', 2000],
  ['note', 'note', 5000],
];

const FIGURES = Object.fromEntries(SCORED_TYPES.map((type) => [type, z.object(SCORE_TYPES[type].input({}, {}))]));

/** Null where the figures are no score of ours, which leaves the entry with the words of its score. */
const scoreOf = ({ figures, rx }) => {
  if (!figures) return null;
  const { scoreType, scoreSec } = figures;
  const { data } = FIGURES[scoreType].safeParse({ ...figures, scoreSec: scoreSec && rounded(scoreSec, 1) });
  return data ? scoreFrom({ ...data, scoreType, rx }) : null;
};

const entryOf = (draft, date, movementOf) => {
  const { title, scoreText, rx, note } = draft;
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

const reasonAgainst = (draft, date, today) => {
  if (!date) return draft.date ? `"${draft.date.slice(0, 40)}" is not a date` : 'It has no date';
  if (date > today) return 'Its date is in the future';
  if (!draft.title && !draft.scoreText && !draft.note) return 'It names no workout';
  const [, name, most] = LONGEST.find(([field, , length]) => draft[field].length > length) ?? [];
  return name && `Its ${name} is longer than ${most.toLocaleString('en')} characters`;
};

/** Refuses with all that the file leaves open, so that it is asked at once. */
const settle = ({ layout, headings, rows }, { unit, dateOrder }) => {
  const open = {};
  const askUnit = () => {
    if (!unit) open.unit = 'Say whether the weights are in kg or lb';
    return unit ?? 'kg';
  };
  const drafts = layout.read(rows, { headings, askUnit });
  const dates = drafts.map(({ date }) => date);
  let dateOf;
  try {
    dateOf = dateReader(dates, dateOrder ?? layout.dateOrder);
  } catch (error) {
    throw error.fields ? badInput({ ...error.fields, ...open }) : error;
  }
  if (open.unit) throw badInput(open);
  return { drafts, dateOf };
};

/**
 * Another app's export, from its table: the `app`, its `entries` oldest first, and each row that is `skipped`.
 * `choices` has the `unit` and `dateOrder` that the person gave, if any.
 */
export const readLogbook = (table, { movements, today, ...choices }) => {
  const file = recognise(table);
  const { drafts, dateOf } = settle(file, choices);
  const movementOf = movementMatcher(movements);
  const [entries, skipped] = [[], []];
  for (const draft of drafts) {
    const date = dateOf(draft.date);
    const reason = draft.reason ?? reasonAgainst(draft, date, today);
    if (reason) skipped.push(...draft.lines.map((line) => ({ line, reason })));
    else entries.push(entryOf(draft, date, movementOf));
  }
  return {
    app: file.layout.app,
    entries: entries.sort((one, other) => compareText(one.date, other.date)),
    skipped: skipped.sort((one, other) => one.line - other.line),
  };
};
