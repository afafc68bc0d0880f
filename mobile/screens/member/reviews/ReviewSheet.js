import { reviewInput } from '@kettlehour/rules/inputs/community';
import { useController } from 'react-hook-form';
import { Field, Sheet, SubmitButton, TextField, toast } from '../../../components';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useMyReview, useSaveReview } from '../../../src/hooks/reviews';
import { useWords } from '../../../src/i18n/words';
import { nameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';
import DeleteReviewButton from './DeleteReviewButton';

/** Edits my review of a class. A new one may start from `stars`. */
const ReviewSheet = ({ session, stars = 0, onClose }) => {
  const t = useWords();
  const query = useMyReview(session.id);
  useReadAgain(query);
  const review = query.data?.review;
  const saveReview = useSaveReview(session.id, !review);
  const form = useEditForm(
    reviewInput,
    { stars: review?.stars ?? stars, text: review?.text ?? '' },
    {
      isNew: !review,
      save: async (changes) => {
        await saveReview.send(changes);
        toast.success(t('community.review.thanks'));
      },
      onDone: onClose,
    },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  const label = t('community.feed.classWith', { title: session.type, coach: nameOf(session.coach) });

  return (
    <Sheet title={t('community.review.rate')} dirty={form.dirty} onClose={onClose}>
      <Field
        label={label}
        hint={t(field.value ? `community.review.words.${field.value}` : 'community.review.tapStar')}
        error={fieldState.error?.message}
      >
        <Stars label={label} value={field.value} size={38} onChange={field.onChange} />
      </Field>
      <TextField
        multiline
        form={form}
        name="text"
        label={t('community.review.text')}
        placeholder={t('community.review.placeholder')}
        hint={t('community.review.readers')}
      />
      <SubmitButton form={form} title={t('community.review.send')} />
      {review && <DeleteReviewButton sessionId={session.id} onDeleted={onClose} />}
    </Sheet>
  );
};

export default ReviewSheet;
