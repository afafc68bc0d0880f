import { Column, Empty, Heading, Loaded, LongList } from '../../../components';
import { useUpcoming } from '../../../src/hooks/calendar';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import Page from '../../common/Page';
import EntryCard from './EntryCard';
import { dayTitle } from './entryText';

const UpcomingScreen = () => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const { query, entries } = useUpcoming();

  // The list reuses its rows, and the key keeps one class's open sheet or busy button from passing to the next.
  const renderEntry = ({ item, index }) => (
    <Column gap={10}>
      {item.date !== entries[index - 1]?.date && <Heading title={dayTitle(item.date, today, formats)} />}
      <EntryCard key={item.id} entry={item} />
    </Column>
  );

  const empty = (
    <Empty
      icon="calendar-blank-outline"
      title={t('calendar.upcoming.none')}
      hint={t('calendar.upcoming.noneHint')}
      action={{ title: t('calendar.upcoming.find'), onPress: () => openScreen('Schedule', {}, { mode: 'member' }) }}
    />
  );

  return (
    <Page fixed title={t('calendar.upcoming.title')} offlineNote={t('calendar.offline')}>
      <Loaded query={query} padded>
        {() => <LongList data={entries} renderItem={renderEntry} onRefresh={query.refetch} empty={empty} />}
      </Loaded>
    </Page>
  );
};

export default UpcomingScreen;
