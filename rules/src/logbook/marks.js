import { ENTRY_KINDS, KINDS, REP_KINDS } from '../progress/kinds.js';
import { scoreFrom, scoreValue } from '../scores.js';
import { amountOf, topSetOf } from '../sets.js';

// An entry of the logbook holds a score, or the `kind`, `value` and `unit` that were typed, or only a `scoreText`.
// A mark is one figure of an entry that can be a best: { id, movementId, date, kind, value, unit, reps?, scaled? }.

/** Null for an entry that has only words. */
export const scoreOf = (entry) => {
  if (!entry.kind) return entry.scoreType ? scoreFrom(entry) : null;
  const { scoreType, field, reps } = KINDS[entry.kind];
  const { value, unit, rx = true } = entry;
  const figures = field ? { [field]: value } : { sets: [{ reps, load: value, unit, failed: false }] };
  return scoreFrom({ scoreType, rx, ...figures });
};

/** A set counts for its own reps and for fewer. One of unknown reps is only a max weight. */
const liftedFigures = (sets, kinds) =>
  kinds.flatMap((kind) => {
    const top = topSetOf(sets.filter(({ reps }) => (reps ?? 0) >= (KINDS[kind].reps ?? 0)));
    return top ? { kind, ...amountOf(top), reps: top.reps } : [];
  });

const figuresOf = (entry) => {
  const score = scoreOf(entry);
  if (score?.sets) return liftedFigures(score.sets, KINDS[entry.kind]?.reps ? REP_KINDS : [...REP_KINDS, 'max_weight']);
  if (score?.scoreType === 'rounds_reps') {
    return entry.repsPerRound ? [{ kind: 'max_reps', value: scoreValue(score, entry), unit: 'reps' }] : [];
  }
  const kind = ENTRY_KINDS.find((known) => KINDS[known].scoreType === score?.scoreType);
  return kind ? [{ kind, value: score[KINDS[kind].field], unit: KINDS[kind].units[0] }] : [];
};

/** None for an entry with no movement, a capped one, or a lift with no good set. */
export const marksOf = (entry) => {
  const { id, movementId, date, rx } = entry;
  if (!movementId) return [];
  return figuresOf(entry)
    .filter(({ value }) => value > 0)
    .map((figure) => ({ id, movementId, date, ...figure, ...(rx === false && { scaled: true }) }));
};
