import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Icon, IconButton, Link } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useReviewPrompt } from '../../../src/hooks/reviews';
import { useOnline } from '../../../src/hooks/server';
import { formatShortDay, nearDay } from '../../../src/utils/dateText';
import { firstNameOf } from '../../../src/utils/personText';
import ReviewSheet from './ReviewSheet';

const ReviewPrompt = () => {
  const { t } = useTranslation();
  const { box } = useMe();
  const today = useBoxToday();
  const online = useOnline();
  const { session, dismiss } = useReviewPrompt(box);
  const [rated, setRated] = useState(null);

  const describe = ({ type, start, coach }) => {
    const date = dateIn(start, box.timeZone);
    const title = `${nearDay(date, today) ?? formatShortDay(date)} · ${type}`;
    return t('community.feed.classWith', { title, coach: firstNameOf(coach) });
  };

  return (
    <>
      {session && online && (
        <Callout
          tone="brand"
          lead={<Icon name="star-outline" tone="brand" size={22} />}
          title={t('community.review.prompt')}
          detail={describe(session)}
        >
          <Link title={t('community.review.rateShort')} onPress={() => setRated(session)} />
          <IconButton
            icon="close"
            size={20}
            tone="inkSoft"
            label={t('community.review.dismiss')}
            onPress={dismiss}
            style={styles.dismiss}
          />
        </Callout>
      )}
      {rated && <ReviewSheet session={rated} onClose={() => setRated(null)} />}
    </>
  );
};

const styles = StyleSheet.create({ dismiss: { marginHorizontal: -10 } });

export default ReviewPrompt;
