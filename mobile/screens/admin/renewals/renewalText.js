import { groupBy, sumOf } from '@kettlehour/rules/lists';
import { formatPrice } from '@kettlehour/rules/prices';
import { dateIn, timeIn } from '@kettlehour/rules/time';
import i18n from '../../../src/i18n';
import { formatShortDay } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';

export const planAndPrice = (plan) =>
  joinWithDots(plan.name, plan.priceMinor === 0 ? i18n.t('memberships.free') : formatPrice(plan));

/** "€278 + $20" */
export const totalOf = (rows) =>
  [...groupBy(rows, ({ currency }) => currency)]
    .map(([currency, paid]) => formatPrice({ currency, priceMinor: sumOf(paid, (row) => row.priceMinor) }))
    .join(' + ');

export const visitText = ({ type, start }, { timeZone }) =>
  joinWithDots(formatShortDay(dateIn(start, timeZone)), `${timeIn(start, timeZone)} ${type}`);
