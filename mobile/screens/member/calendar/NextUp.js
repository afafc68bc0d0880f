import { formatDayNumber, formatShortMonth, formatShortWeekday, formatWeekday } from '@kettlehour/rules/formats';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Heading, Panel, PanelRow, StatusPill, Text, useIsNarrow } from '../../../components';
import { useUpcoming } from '../../../src/hooks/calendar';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useWeeklyClassIds } from '../../../src/hooks/weekly';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classTitle } from '../../../src/utils/classText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { bookingLook } from '../../common/classes/bookingLook';
import { placeOf } from './entryText';

const SHOWN = 3;

const DateBlock = ({ date }) => (
  <Column style={styles.date}>
    <Text variant="caps" tone="inkFaint">
      {formatShortMonth(date)}
    </Text>
    <Text variant="figure" size={24}>
      {formatDayNumber(date)}
    </Text>
  </Column>
);

const NextUp = () => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const now = useNow();
  const { box } = useMe();
  const { entries } = useUpcoming();
  const weekdayText = useIsNarrow() ? formatShortWeekday : formatWeekday;
  const weeklyIds = useWeeklyClassIds();
  if (entries.length === 0) return null;
  const all = {
    title: t('calendar.upcoming.all', { count: entries.length }),
    onPress: () => navigation.navigate('Upcoming'),
  };
  return (
    <>
      <Heading title={t('calendar.upcoming.title')} link={entries.length > 1 && all} />
      <Panel>
        {entries.slice(0, SHOWN).map((entry) => {
          const once = `${weekdayText(entry.date)} ${formats.timeIn(entry.start, entry.box.timeZone)}`;
          const when = joinWithDots(once, weeklyIds.includes(entry.id) && t('weekly.mark'));
          return (
            <PanelRow
              key={entry.id}
              lead={<DateBlock date={entry.date} />}
              title={classTitle(entry)}
              detail={[when, placeOf(entry, box)].filter(Boolean).join('\n')}
              pill={<StatusPill {...bookingLook(entry, now)} />}
              chevron={false}
              onPress={() => navigation.navigate('ClassDetail', { sessionId: entry.id })}
            />
          );
        })}
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({ date: { minWidth: 36, alignItems: 'center' } });

export default memo(NextUp);
