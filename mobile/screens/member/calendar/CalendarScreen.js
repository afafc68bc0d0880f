import { addMonths, monthOf } from '@kettlehour/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTiles, Heading, Panel, PanelRow } from '../../../components';
import { useCalendarMonth, useStreak } from '../../../src/hooks/calendar';
import { useBoxToday } from '../../../src/hooks/me';
import { refreshSubjects } from '../../../src/services/queryCache';
import Page from '../../common/Page';
import ChosenDay from './ChosenDay';
import MonthCard from './MonthCard';
import NextUp from './NextUp';
import StreakSummary from './StreakSummary';
import SubscribeSheet from './SubscribeSheet';

const CalendarScreen = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const today = useBoxToday();
  const streak = useStreak();
  const [subscribing, setSubscribing] = useState(false);
  // Empty while it follows today, so that midnight moves it on.
  const [picked, setPicked] = useState({});
  const month = picked.month ?? monthOf(today);
  const { query, entries } = useCalendarMonth(month);
  const date = picked.date ?? (month === monthOf(today) ? today : (entries[0]?.date ?? `${month}-01`));

  const handleChoose = useCallback(
    (day) => setPicked(day === today ? {} : { month: monthOf(day), date: day }),
    [today],
  );
  const handleTurn = (step) => setPicked({ month: addMonths(month, step) });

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
    <Page onRefresh={() => refreshSubjects(queryClient, ['calendar', 'streak'])} offlineNote={t('calendar.offline')}>
      <FigureTiles figures={figures} />
      <MonthCard
        month={month}
        entries={entries}
        today={today}
        chosen={date}
        onChoose={handleChoose}
        onTurn={handleTurn}
      />
      <ChosenDay date={date} today={today} query={query} entries={entries} onChoose={handleChoose} />
      <NextUp />
      {streak && (
        <>
          <Heading title={t('calendar.streak.title')} />
          <Card>
            <StreakSummary streak={streak} />
          </Card>
        </>
      )}
      <Panel>
        <PanelRow
          icon="calendar-sync-outline"
          title={t('calendar.link.title')}
          detail={t('calendar.link.hint')}
          onPress={() => setSubscribing(true)}
        />
      </Panel>
      {subscribing && <SubscribeSheet onClose={() => setSubscribing(false)} />}
    </Page>
  );
};

export default CalendarScreen;
