import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Link, Loaded } from '../../components';
import { useSignOut } from '../../src/hooks/auth';
import { useWords } from '../../src/i18n/words';

/** Shown between signing in and knowing the person's boxes. */
const OpeningScreen = ({ query }) => {
  const t = useWords();
  const { signOut } = useSignOut();
  return (
    <SafeAreaView style={styles.page}>
      <Loaded query={query} rows={6} padded />
      {!query.isFetching && <Link title={t('common.sync.signOut')} onPress={signOut} />}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });

export default OpeningScreen;
