import { repKindOf } from '@kettlehour/rules/progress/kinds';
import { directionOf } from '@kettlehour/rules/progress/prs';
import { inPreferredUnit } from '@kettlehour/rules/progress/units';
import { SCORE_UNITS } from '@kettlehour/rules/scoreTypes';
import { formatTime } from '@kettlehour/rules/typed';
import i18n from '../i18n';

export const CATEGORY_LOOKS = {
  barbell: { icon: 'weight-lifter', tone: 'brand' },
  gymnastics: { icon: 'gymnastics', tone: 'positive' },
  conditioning: { icon: 'rowing', tone: 'highlight' },
};

export const MEASURE_LOOKS = {
  weight: { icon: 'scale-bathroom', tone: 'brand' },
  body_fat: { icon: 'percent-outline', tone: 'highlight' },
  other: { icon: 'tape-measure', tone: 'positive' },
};

/** "102.5" or "7:24": an amount as it is typed. */
export const formatValue = ({ value, unit }) => (unit === 's' ? formatTime(value) : String(value));

const withUnit = ({ value, unit }) =>
  unit === 'm' ? SCORE_UNITS.meters.text(value) : i18n.t(`progress.amounts.${unit}`, { count: value });

/** "102.5 kg", "34 reps" or "7:24". */
export const formatAmount = (amount) => (amount.unit === 's' ? formatValue(amount) : withUnit(amount));

/** "Up 5 kg", "Down 2 cm" or "11 s faster", from a signed difference in a `kind` of entry. */
export const formatChange = (change, unit, kind) => {
  if (change === 0) return i18n.t('progress.change.none');
  const gap = { value: Math.abs(change), unit };
  const [less, more] = { time: ['faster', 'slower'], hold: ['shorter', 'longer'] }[kind] ?? ['down', 'up'];
  return i18n.t(`progress.change.${change < 0 ? less : more}`, {
    gap: gap.value < 60 ? withUnit(gap) : formatAmount(gap),
  });
};

/** `{kind: "1RM", value: "102.5 kg", margin: "Up 5 kg"}` for a viewer who chose `weightUnit`. */
export const describePr = ({ kind, value, unit, margin }, weightUnit) => {
  const gain = inPreferredUnit({ value: margin, unit }, weightUnit);
  return {
    kind: i18n.t(`progress.kinds.${kind}`),
    value: formatAmount(inPreferredUnit({ value, unit }, weightUnit)),
    margin: formatChange(directionOf(kind) * gain.value, gain.unit, kind),
  };
};

/** A set is named after the reps that it reached, also where it stands as the best for fewer. */
export const kindReached = ({ kind, reps }) => (reps && kind !== 'max_weight' ? repKindOf(reps) : kind);

export const summariseEntry = (name, entry, formats) =>
  i18n.t('progress.entry.summary', { name, amount: formatAmount(entry), date: formats.date(entry.date) });

export const measureName = ({ kind, label }) => label ?? i18n.t(`progress.body.kinds.${kind}`);
