import { monthOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { FigureTiles } from '../../../components';
import { useCalendarMonth, useNeighbourMonths } from '../../../src/hooks/calendar';
import { useBoxToday } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import ChosenDay from './ChosenDay';
import MonthCard from './MonthCard';

/** The month's figures, its grid and the chosen day. */
const MyMonth = ({ streak }) => {
  const t = useWords();
  const today = useBoxToday();
  // Empty while it follows today, so that midnight moves it on.
  const [picked, setPicked] = useState({});
  const month = picked.month ?? monthOf(today);
  const { query, entries } = useCalendarMonth(month);
  const date = picked.date ?? (month === monthOf(today) ? today : (entries[0]?.date ?? `${month}-01`));
  useNeighbourMonths(month);

  const handleChoose = (day) => setPicked(day === today ? {} : { month: monthOf(day), date: day });

  const figureOf = (mark) => ({
    label: t(`calendar.marks.${mark}`),
    value: query.data && entries.filter((entry) => entry.mark === mark).length,
  });
  const figures = [
    figureOf('attended'),
    // A month that is over has nothing booked.
    figureOf(month < monthOf(today) ? 'missed' : 'booked'),
    { label: t('calendar.streak.figure'), value: streak?.current },
  ];

  return (
    <>
      <FigureTiles figures={figures} />
      <MonthCard
        month={month}
        entries={entries}
        today={today}
        chosen={date}
        onChoose={handleChoose}
        onMonth={(other) => setPicked({ month: other })}
      />
      <ChosenDay date={date} today={today} onChoose={handleChoose} />
    </>
  );
};

export default MyMonth;
