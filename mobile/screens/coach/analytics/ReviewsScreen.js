import { Empty, Loaded, LongList } from '../../../components';
import { useWrittenReviews } from '../../../src/hooks/analytics';
import { useWords } from '../../../src/i18n/words';
import { useCoachView } from '../../../src/stores/coaching';
import Page from '../../common/Page';
import ReviewCard from './ReviewCard';

const ReviewsScreen = () => {
  const t = useWords();
  const query = useWrittenReviews(useCoachView().analytics);
  return (
    <Page fixed title={t('coach.reviews.title')}>
      <Loaded query={query} padded>
        {(reviews) => (
          <LongList
            data={reviews}
            pages={query}
            onRefresh={query.refetch}
            // A coach's cards hold no control, so a keyboard scrolls the list itself.
            tabIndex={0}
            empty={<Empty icon="star-outline" title={t('coach.reviews.none')} hint={t('coach.reviews.noneHint')} />}
            renderItem={({ item }) => <ReviewCard review={item} />}
          />
        )}
      </Loaded>
    </Page>
  );
};

export default ReviewsScreen;
