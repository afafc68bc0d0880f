import { resultsOf } from '@kettlehour/rules/coaching/roster';
import { daysBetween } from '@kettlehour/rules/time';
import i18n from '../../src/i18n';
import { formatRx, formatScore } from '../../src/utils/scoreText';

/** Null stays null, which a tile shows as a dash. */
export const formatPercent = (value) => (value === null ? null : i18n.t('coach.analytics.percent', { value }));

export const formatResult = (score) => `${formatScore(score)} ${formatRx(score)}`;

/** Each of a row's results: "5:07 Rx", or "Fran 5:07 Rx" in a class of several parts. */
export const formatResults = (row, session) =>
  resultsOf(row, session).map(({ workout, result }) =>
    session.parts.length > 1 ? `${workout.title} ${formatResult(result)}` : formatResult(result),
  );

export const formatLastVisit = (date, today) => i18n.t('coach.athletes.last', { count: daysBetween(date, today) });
