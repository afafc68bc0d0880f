import { StyleSheet } from 'react-native';
import { Empty, IconButton, Link, Loaded, LongList, PanelSlice, Text, useIsCrowded } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useInbox, useMarkRead, useUnreadCount } from '../../../src/hooks/notifications';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { nearDay, phoneDate } from '../../../src/utils/dateText';
import Page from '../Page';
import InboxRow from './InboxRow';
import { useOpenNotification } from './subjects';

const inDayGroups = (notices) => {
  const days = notices.map(({ createdAt }) => phoneDate(createdAt));
  return days.map((day, index) => {
    const notice = notices[index];
    return { id: notice.id, notice, day, first: day !== days[index - 1], last: day !== days[index + 1] };
  });
};

const InboxScreen = ({ navigation }) => {
  'use memo';
  const t = useWords();
  const isCrowded = useIsCrowded();
  const formats = useFormats();
  const today = useNow(phoneDate);
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const { readAll } = useMarkRead();
  const open = useOpenNotification();

  const renderRow = ({ item: { notice, day, first, last }, index }) => (
    <>
      {first && (
        <Text role="heading" variant="caps" tone="inkFaint" style={[styles.day, index > 0 && styles.apart]}>
          {nearDay(day, today) ?? formats.day(day)}
        </Text>
      )}
      <PanelSlice first={first} last={last}>
        <InboxRow notice={notice} onPress={() => open(notice)} />
      </PanelSlice>
    </>
  );

  const readAllButton = isCrowded ? (
    <IconButton icon="check-all" tone="highlight" label={t('notifications.readAll')} onPress={readAll} />
  ) : (
    <Link title={t('notifications.readAll')} onPress={readAll} style={styles.readAll} />
  );

  const empty = (
    <Empty
      icon="bell-outline"
      title={t('notifications.empty.title')}
      hint={t('notifications.empty.hint')}
      action={{ kind: 'soft', title: t('notifications.empty.action'), onPress: () => navigation.navigate('Settings') }}
    />
  );

  return (
    <Page fixed title={t('notifications.title')} actions={unreadCount > 0 && readAllButton}>
      <Loaded query={inbox} padded>
        {(notices) => (
          <LongList
            data={inDayGroups(notices)}
            renderItem={renderRow}
            pages={inbox}
            onRefresh={inbox.refetch}
            empty={empty}
            joined
          />
        )}
      </Loaded>
    </Page>
  );
};

const styles = StyleSheet.create({
  day: { marginBottom: 10 },
  apart: { marginTop: 20 },
  readAll: { paddingHorizontal: 8 },
});

export default InboxScreen;
