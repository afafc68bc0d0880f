import { useTranslation } from 'react-i18next';
import { ActionButton, confirm } from '../../../components';
import { useSetReview } from '../../../src/hooks/reviews';

const DeleteReviewButton = ({ sessionId, onDeleted }) => {
  const { t } = useTranslation();
  const setReview = useSetReview(sessionId);
  const handleDelete = async () => {
    const question = { title: t('community.review.deleteTitle'), yes: t('common.delete') };
    if ((await confirm(question)) && (await setReview.run(null))) onDeleted?.();
  };
  return (
    <ActionButton
      small
      kind="danger"
      title={t('community.review.delete')}
      busy={setReview.busy}
      onPress={handleDelete}
    />
  );
};

export default DeleteReviewButton;
