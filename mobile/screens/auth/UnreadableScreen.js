import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Empty } from '../../components';
import { useWords } from '../../src/i18n/words';
import { useServices } from '../../src/services/ServicesContext';
import { discardUnreadable, useUnreadable } from '../../src/stores/keptStore';
import DiscardLink from './DiscardLink';

/** Takes the app's place while the phone holds a store that this version cannot read. */
const UnreadableScreen = () => {
  const t = useWords();
  const { crashReports } = useServices();
  const errors = useUnreadable();
  useEffect(() => Object.values(errors).forEach((error) => crashReports.record(error)), [errors, crashReports]);

  return (
    <View style={styles.page}>
      <Empty icon="cellphone-arrow-down" title={t('common.unreadable.title')} hint={t('common.unreadable.hint')} />
      <DiscardLink onDiscard={discardUnreadable} />
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });

export default UnreadableScreen;
