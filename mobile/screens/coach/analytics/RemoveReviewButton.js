import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { useTakeReviewDown } from '../../../src/hooks/moderation';
import { useWords } from '../../../src/i18n/words';

const RemoveReviewButton = ({ review }) => {
  const t = useWords();
  const { ask, busy } = useTakeReviewDown(review);
  return (
    <IconButton
      icon="trash-can-outline"
      size={20}
      tone="inkFaint"
      label={t('moderation.remove.review.action', { name: review.athlete.name })}
      disabled={busy}
      onPress={ask}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({ button: { marginVertical: -12, marginRight: -12 } });

export default RemoveReviewButton;
