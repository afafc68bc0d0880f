import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { useTakeReviewDown } from '../../../src/hooks/moderation';

const RemoveReviewButton = ({ review }) => {
  const { t } = useTranslation();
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
