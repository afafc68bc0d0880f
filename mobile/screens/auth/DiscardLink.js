import { StyleSheet } from 'react-native';
import { confirm, Link } from '../../components';
import { useWords } from '../../src/i18n/words';

/** The way past saved data that cannot be opened. */
const DiscardLink = ({ onDiscard }) => {
  const t = useWords();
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
