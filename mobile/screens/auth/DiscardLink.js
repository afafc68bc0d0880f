import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirm, Link } from '../../components';

/** The way past saved data that cannot be opened. */
const DiscardLink = ({ onDiscard }) => {
  const { t } = useTranslation();
  const handlePress = async () => {
    const question = {
      title: t('common.unreadable.discardTitle'),
      message: t('common.unreadable.discardMessage'),
      yes: t('common.sync.discard'),
    };
    if (await confirm(question)) await onDiscard();
  };
  return <Link title={t('common.unreadable.discard')} onPress={handlePress} style={styles.link} />;
};

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });

export default DiscardLink;
