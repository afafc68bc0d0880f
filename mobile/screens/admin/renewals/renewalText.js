import { groupBy, sumOf } from '@kettlehour/rules/lists';
import { formatPrice } from '@kettlehour/rules/prices';
import i18n from '../../../src/i18n';
import { joinWithDots } from '../../../src/utils/joinWithDots';

export const planAndPrice = (plan) =>
  joinWithDots(plan.name, plan.priceMinor === 0 ? i18n.t('memberships.free') : formatPrice(plan));

/** "€278 + $20" */
export const totalOf = (rows) =>
  [...groupBy(rows, ({ currency }) => currency)]
    .map(([currency, paid]) => formatPrice({ currency, priceMinor: sumOf(paid, (row) => row.priceMinor) }))
    .join(' + ');
