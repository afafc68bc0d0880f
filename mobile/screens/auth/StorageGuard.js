import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Empty } from '../../components';
import { useWords } from '../../src/i18n/words';
import { useServices } from '../../src/services/ServicesContext';
import { useFailedReads } from '../../src/utils/storageKeys';
import DiscardLink from './DiscardLink';

const Failure = ({ reads }) => {
  const t = useWords();
  const { crashReports } = useServices();
  const [{ error }] = reads;
  useEffect(() => void crashReports.record(error), [error, crashReports]);
  return (
    <View style={styles.page}>
      <Empty
        icon="database-alert-outline"
        tone="danger"
        title={t('common.unreadable.failedTitle')}
        hint={t('common.unreadable.failedHint')}
        action={{ title: t('common.retry'), onPress: () => reads.forEach(({ retry }) => retry()) }}
      />
      {reads.every(({ discard }) => discard) && (
        <DiscardLink onDiscard={() => reads.forEach(({ discard }) => discard())} />
      )}
    </View>
  );
};

/** Takes the app's place while a read of storage has failed. The app stays mounted, so nothing typed is lost. */
const StorageGuard = ({ children }) => {
  const reads = useFailedReads();
  return (
    <>
      <View style={reads.length > 0 ? styles.hidden : styles.app}>{children}</View>
      {reads.length > 0 && <Failure reads={reads} />}
    </>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { display: 'none' },
  page: { flex: 1, justifyContent: 'center' },
});

export default StorageGuard;
