import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirm, Empty, Link } from '../../components';
import { useServices } from '../../src/services/ServicesContext';
import { discardUnreadable, useUnreadable } from '../../src/stores/keptStore';

/** Takes the app's place while the phone holds a store that this version cannot read. */
const UnreadableScreen = () => {
  const { t } = useTranslation();
  const { crashReports } = useServices();
  const errors = useUnreadable();
  useEffect(() => Object.values(errors).forEach((error) => crashReports.record(error)), [errors, crashReports]);

  const handleDiscard = async () => {
    const question = {
      title: t('common.unreadable.discardTitle'),
      message: t('common.unreadable.discardMessage'),
      yes: t('common.sync.discard'),
    };
    if (await confirm(question)) await discardUnreadable();
  };

  return (
    <View style={styles.page}>
      <Empty icon="cellphone-arrow-down" title={t('common.unreadable.title')} hint={t('common.unreadable.hint')} />
      <Link title={t('common.unreadable.discard')} onPress={handleDiscard} style={styles.link} />
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' }, link: { alignSelf: 'center' } });

export default UnreadableScreen;
