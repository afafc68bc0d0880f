import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../src/i18n/words';
import { useServices } from '../../src/services/ServicesContext';
import Empty from './Empty';

const Crashed = ({ resetErrorBoundary }) => {
  const t = useWords();
  return (
    <View style={styles.page}>
      <Empty
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.failure.crash')}
        hint={t('common.failure.crashHint')}
        action={{ title: t('common.failure.reopen'), onPress: resetErrorBoundary }}
      />
    </View>
  );
};

const CrashGuard = ({ children }) => {
  const { crashReports } = useServices();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashReports.record(error)}>
      {children}
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });

export default CrashGuard;
