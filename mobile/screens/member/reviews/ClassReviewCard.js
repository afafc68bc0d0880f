import { reviewRefusal } from '@kettlehour/rules/afterClass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Panel, PanelRow, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMyReview } from '../../../src/hooks/reviews';
import { firstNameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';
import ReviewSheet from './ReviewSheet';

const MyReview = ({ session }) => {
  const { t } = useTranslation();
  const { data } = useMyReview(session.id);
  const [sheet, setSheet] = useState(null);
  if (!data) return null;
  const { review } = data;
  return (
    <>
      {review ? (
        <Panel>
          <PanelRow
            label={t('community.review.edit')}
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
            onPress={() => setSheet({ review })}
          />
        </Panel>
      ) : (
        <Card style={styles.invitation}>
          <Text variant="cardTitle">{t('community.review.rate')}</Text>
          {session.coach && (
            <Text variant="detail" tone="inkSoft" center>
              {t('community.review.rateHint', { coach: firstNameOf(session.coach) })}
            </Text>
          )}
          <Stars label={t('community.review.rate')} value={0} size={32} onChange={(stars) => setSheet({ stars })} />
        </Card>
      )}
      {sheet && <ReviewSheet session={session} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
};

const ClassReviewCard = ({ session }) => {
  const now = useNow();
  return reviewRefusal({ session, status: session.myBooking?.status, now }) ? null : <MyReview session={session} />;
};

const styles = StyleSheet.create({ invitation: { alignItems: 'center', gap: 2, paddingBottom: 8 } });

export default ClassReviewCard;
