import { asSeenBy } from '@kettlehour/rules/progress/units';
import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../i18n';

export const CATEGORY_LOOKS = {
  barbell: { icon: 'weight-lifter', tone: 'brand' },
  gymnastics: { icon: 'gymnastics', tone: 'positive' },
  conditioning: { icon: 'rowing', tone: 'highlight' },
};

/** "102.5" or "7:24": an amount as it is typed. */
export const formatValue = ({ value, unit }) => (unit === 's' ? formatDuration(value) : String(value));

const withUnit = ({ value, unit }) => i18n.t(`progress.amounts.${unit}`, { count: value });

/** "102.5 kg", "34 reps" or "7:24". */
export const formatAmount = (amount) => (amount.unit === 's' ? formatValue(amount) : withUnit(amount));

/** A difference, which reads "11 s" where a time would read "0:11". */
export const formatGap = (gap) => (gap.value < 60 ? withUnit(gap) : formatAmount(gap));

/** `{kind: "1RM", value: "102.5 kg", margin: "Up 5 kg"}` for a viewer who chose `weightUnit`. */
export const describePr = ({ kind, value, unit, margin }, weightUnit) => ({
  kind: i18n.t(`progress.kinds.${kind}`),
  value: formatAmount(asSeenBy({ value, unit }, weightUnit)),
  margin: i18n.t(kind === 'time' ? 'progress.change.faster' : 'progress.change.up', {
    gap: formatGap(asSeenBy({ value: margin, unit }, weightUnit)),
  }),
});
