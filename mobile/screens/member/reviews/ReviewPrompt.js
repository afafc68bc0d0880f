import { dateIn } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { Callout, Icon, IconButton, Link } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useReviewPrompt } from '../../../src/hooks/reviews';
import { useOnline } from '../../../src/hooks/server';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { nearDay } from '../../../src/utils/dateText';
import { firstNameOf } from '../../../src/utils/personText';
import SwipeAway from '../banners/SwipeAway';

const ReviewPrompt = ({ onRate, onAnswered }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const today = useBoxToday();
  const online = useOnline();
  const { session, dismiss } = useReviewPrompt(box);
  if (!session || !online) return null;

  const handleDismiss = () => {
    onAnswered();
    dismiss();
  };

  const describe = ({ type, start, coach }) => {
    const date = dateIn(start, box.timeZone);
    const title = `${nearDay(date, today) ?? formats.shortDay(date)} · ${type}`;
    return t('community.feed.classWith', { title, coach: firstNameOf(coach) });
  };

  return (
    <SwipeAway key={session.id} onGone={handleDismiss}>
      <Callout
        tone="brand"
        picture={<Icon name="star-outline" tone="brand" size={22} />}
        title={t('community.review.prompt')}
        detail={describe(session)}
      >
        <Link title={t('community.review.rateShort')} onPress={() => onRate(session)} />
        <IconButton
          icon="close"
          size={20}
          tone="inkSoft"
          label={t('community.review.dismiss')}
          onPress={handleDismiss}
          style={styles.dismiss}
        />
      </Callout>
    </SwipeAway>
  );
};

const styles = StyleSheet.create({ dismiss: { marginHorizontal: -10 } });

export default ReviewPrompt;
