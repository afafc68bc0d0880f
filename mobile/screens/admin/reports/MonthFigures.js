import { formatShortMonth } from '@kettlehour/rules/formats';
import { formatPrice } from '@kettlehour/rules/prices';
import { memo } from 'react';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { nameOf } from '../../../src/utils/personText';
import ActiveMembers from './ActiveMembers';
import Comparison from './Comparison';

const formatCount = (count) => count.toLocaleString('en');

// The row names the currency, which leaves its columns to the digits.
const formatAmount = (priceMinor, currency) => formatPrice({ priceMinor, currency }).replace(/^\D+/, '');

const daysSoFar = ({ from, to }, formats) => formats.range(from, to, '–');

/** What either period lists, as `[key, its entry in each]`. */
const paired = (lists, keyOf) =>
  [...new Set(lists.flat().map(keyOf))].map((key) => [
    key,
    lists.map((list) => list.find((each) => keyOf(each) === key)),
  ]);

const MonthFigures = ({ current, previous, isOver }) => {
  const t = useWords();
  const formats = useFormats();
  const periods = [current, previous];
  const days = periods.map((period) => (isOver ? formatShortMonth(period.from) : daysSoFar(period, formats)));

  const counted = (key) => ({
    key,
    title: t(`reports.month.${key}`),
    figures: periods.map((period) => formatCount(period[key])),
  });
  const sales = paired([current.sales, previous.sales], ({ currency }) => currency).map(([currency, sums]) => ({
    key: currency,
    title: t('reports.month.sales', { currency }),
    figures: sums.map((sum) => formatAmount(sum?.totalMinor ?? 0, currency)),
  }));
  const closed = periods.some(({ closedDays }) => closedDays > 0) ? [counted('closedDays')] : [];
  const coaches = paired([current.coaches, previous.coaches], ({ coach }) => coach?.id ?? '').map(([key, counts]) => ({
    key,
    title: nameOf(counts.find(Boolean).coach),
    figures: counts.map((count) => formatCount(count?.classes ?? 0)),
  }));

  return (
    <>
      <ActiveMembers current={current} previous={previous} isOver={isOver} />
      <Comparison
        title={t(isOver ? 'reports.month.whole' : 'reports.month.soFar')}
        days={days}
        rows={[...['joined', 'lapsed', 'plansSold'].map(counted), ...sales, counted('visits'), ...closed]}
      />
      {coaches.length > 0 && <Comparison title={t('reports.month.coaches')} days={days} rows={coaches} />}
    </>
  );
};

export default memo(MonthFigures);
