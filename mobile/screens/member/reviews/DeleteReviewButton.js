import { ActionButton } from '../../../components';
import { useConfirm } from '../../../src/hooks/questions';
import { useRemoveReview } from '../../../src/hooks/reviews';
import { useWords } from '../../../src/i18n/words';

const DeleteReviewButton = ({ sessionId, onDeleted }) => {
  const t = useWords();
  const confirm = useConfirm();
  const removal = useRemoveReview(sessionId);
  const handleDelete = async () => {
    const question = { title: t('community.review.deleteTitle'), yes: t('common.delete') };
    if ((await confirm(question)) && (await removal.run())) onDeleted?.();
  };
  return (
    <ActionButton small kind="danger" title={t('community.review.delete')} busy={removal.busy} onPress={handleDelete} />
  );
};

export default DeleteReviewButton;
