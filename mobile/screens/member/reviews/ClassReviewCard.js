import { reviewRefusal } from '@kettlehour/rules/afterClass';
import { hasEnded } from '@kettlehour/rules/classTimes';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Panel, PanelRow, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useMyReview } from '../../../src/hooks/reviews';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';
import DeleteReviewButton from './DeleteReviewButton';
import ReviewSheet from './ReviewSheet';

const Invitation = ({ coach, onRate }) => {
  const t = useWords();
  return (
    <Card style={styles.invitation}>
      <Text variant="cardTitle">{t('community.review.rate')}</Text>
      {coach && (
        <Text variant="detail" tone="inkSoft" center>
          {t('community.review.rateHint', { coach: firstNameOf(coach) })}
        </Text>
      )}
      <Stars label={t('community.review.rate')} value={0} size={32} onChange={onRate} />
    </Card>
  );
};

const ReviewRow = ({ review, ...row }) => {
  const t = useWords();
  return (
    <PanelRow
      title={t('community.review.mine')}
      detail={
        <>
          <Stars value={review.stars} size={20} />
          {review.text !== '' && (
            <Text variant="detail" tone="inkSoft" lines={3}>
              {review.text}
            </Text>
          )}
        </>
      }
      {...row}
    />
  );
};

const MyReview = ({ session, now }) => {
  const t = useWords();
  const isCoach = useMe().user.id === session.coach?.id;
  const { data } = useMyReview(session.id);
  const [sheet, setSheet] = useState(null);
  if (!data) return null;
  const { review } = data;
  const status = session.myBooking?.status;

  if (reviewRefusal({ session, status, now, isCoach })) {
    return (
      review && (
        <Panel>
          <ReviewRow review={review} />
          <Column gap={10} style={styles.leftOut}>
            <Text variant="detail" tone="inkSoft">
              {t('community.review.leftOut', { context: isCoach ? 'coach' : status })}
            </Text>
            <DeleteReviewButton sessionId={session.id} />
          </Column>
        </Panel>
      )
    );
  }
  return (
    <>
      {review ? (
        <Panel>
          <ReviewRow review={review} label={t('community.review.edit')} onPress={() => setSheet({})} />
        </Panel>
      ) : (
        <Invitation coach={session.coach} onRate={(stars) => setSheet({ stars })} />
      )}
      {sheet && <ReviewSheet session={session} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
};

const ClassReviewCard = ({ session }) => {
  const now = useNow();
  return hasEnded(session, now) && <MyReview session={session} now={now} />;
};

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: 2, paddingBottom: 8 },
  leftOut: { padding: 14 },
});

export default ClassReviewCard;
