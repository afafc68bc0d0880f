import { daysBetween } from '@kettlehour/rules/time';
import i18n from '../../src/i18n';
import { formatRx, formatScore } from '../../src/utils/scoreText';

/** Null stays null, which a tile shows as a dash. */
export const formatPercent = (value) => (value === null ? null : i18n.t('coach.analytics.percent', { value }));

export const formatResult = (score) => `${formatScore(score)} ${formatRx(score)}`;

export const formatLastVisit = (date, today) => i18n.t('coach.athletes.last', { count: daysBetween(date, today) });
