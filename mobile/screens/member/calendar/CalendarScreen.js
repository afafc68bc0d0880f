import { SUBJECTS } from '@kettlehour/rules/events';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Card, Heading, Panel, PanelRow } from '../../../components';
import { useStreak } from '../../../src/hooks/calendar';
import { useWords } from '../../../src/i18n/words';
import { refreshQueries } from '../../../src/services/refresh';
import Page from '../../common/Page';
import MyWeekly from '../weekly/MyWeekly';
import MyMonth from './MyMonth';
import NextUp from './NextUp';
import StreakSummary from './StreakSummary';
import SubscribeSheet from './SubscribeSheet';

const CalendarScreen = () => {
  'use memo';
  const t = useWords();
  const queryClient = useQueryClient();
  const streak = useStreak();
  const [subscribing, setSubscribing] = useState(false);
  return (
    <Page
      onRefresh={() => refreshQueries(queryClient, [SUBJECTS.calendar, SUBJECTS.streak, SUBJECTS.weekly])}
      offlineNote={t('calendar.offline')}
    >
      <MyMonth streak={streak} />
      <NextUp />
      <MyWeekly />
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
