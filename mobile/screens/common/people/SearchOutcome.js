import { StyleSheet } from 'react-native';
import { Column, Empty, Link, Spinner, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** Ends a list of people. It never says that there is nobody while the `lapsed` are still to be heard of. */
const SearchOutcome = ({ lapsed, isSearch, isEmpty }) => {
  const t = useWords();
  const isUnanswered = lapsed && (lapsed.data === undefined || lapsed.isPlaceholderData);

  if (isUnanswered && (lapsed.isPaused || lapsed.error)) {
    return (
      <Column style={styles.note}>
        <Text variant="detail" tone="inkSoft" center>
          {t(lapsed.isPaused ? 'admin.people.lapsedOffline' : 'admin.people.lapsedFailed')}
        </Text>
        {!lapsed.isPaused && <Link title={t('common.retry')} onPress={() => lapsed.refetch()} />}
      </Column>
    );
  }
  if (isUnanswered || lapsed?.isFetchingNextPage) return <Spinner style={styles.note} />;
  if (!isEmpty) return null;
  return (
    <Empty
      icon="account-search-outline"
      title={t(isSearch ? 'admin.people.noMatch' : 'admin.people.nobody')}
      hint={t(isSearch ? 'admin.people.noMatchHint' : 'admin.people.nobodyHint')}
    />
  );
};

const styles = StyleSheet.create({ note: { alignItems: 'center', padding: 14 } });

export default SearchOutcome;
