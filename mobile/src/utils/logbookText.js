import { scoreOf } from '@kettlehour/rules/logbook/marks';
import { amountOf, massOf, topSetOf } from '@kettlehour/rules/sets';
import { searchKey } from '@kettlehour/rules/typed';
import i18n from '../i18n';
import { joinWithDots } from './joinWithDots';
import { formatAmount } from './progressText';
import { formatRx, formatScore } from './scoreText';

const LONGEST_FIGURE = 14;

export const entryTitle = (entry, movement) => movement?.name ?? entry.title ?? i18n.t('progress.log.untitled');

/** "5 × 5" or "3 reps": what was done with a lift's top weight. */
const formatTopSets = (sets) => {
  const top = topSetOf(sets);
  if (!top?.reps) return undefined;
  const { length } = sets.filter((set) => !set.failed && set.reps === top.reps && massOf(set) === massOf(top));
  return length > 1 ? `${length} × ${top.reps}` : formatAmount({ value: top.reps, unit: 'reps' });
};

const formatStandard = (score) =>
  score.sets ? joinWithDots(formatTopSets(score.sets), !score.rx && formatRx(score)) : formatRx(score);

/** "5:41 · Rx" or "100 kg · 5 × 5". */
export const formatAttempt = (score, weightUnit) => joinWithDots(formatScore(score, weightUnit), formatStandard(score));

/**
 * An entry's `figure`, its weight as an `amount`, and a `caption` with what the `name` and `kind` that it is shown
 * under do not say.
 */
export const describeEntry = (entry, { name, kind }) => {
  if (entry.kind) {
    const caption = joinWithDots(
      entry.kind !== kind && i18n.t(`progress.kinds.${entry.kind}`),
      entry.rx === false && formatRx(entry),
    );
    return { amount: entry, figure: formatAmount(entry), caption };
  }
  const score = scoreOf(entry);
  const top = score?.sets && topSetOf(score.sets);
  const words = (!score && entry.scoreText) || '';
  const isLong = words.length > LONGEST_FIGURE;
  return {
    amount: top && amountOf(top),
    figure: score ? formatScore(score) : isLong ? '' : words,
    caption: joinWithDots(
      entry.title && !searchKey(entry.title).includes(searchKey(name)) && entry.title,
      isLong && words,
      score ? formatStandard(score) : entry.rx === false && formatRx(entry),
      entry.source === 'solo' && i18n.t('timer.solo'),
    ),
  };
};
