import { dateIn } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf, nameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';
import RemoveReviewButton from './RemoveReviewButton';

const ReviewCard = ({ review }) => {
  const { athlete, coach, session, stars, text } = review;
  const t = useWords();
  const formats = useFormats();
  const { timeZone, role } = useMe().box;
  return (
    <Card>
      <Row wrap style={styles.head}>
        <Row style={styles.shrinks}>
          <Avatar person={athlete} size={30} />
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.shrinks}>
            {nameOf(athlete)}
          </Text>
        </Row>
        <Stars value={stars} />
      </Row>
      <Text>{text}</Text>
      <Row>
        <Text variant="meta" tone="inkFaint" grow>
          {t('coach.reviews.about', {
            day: formats.shortDay(dateIn(session.start, timeZone)),
            time: formats.timeIn(session.start, timeZone),
            type: session.type,
            coach: firstNameOf(coach),
          })}
        </Text>
        {role === 'admin' && <RemoveReviewButton key={review.id} review={review} />}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' }, shrinks: { flexShrink: 1 } });

export default ReviewCard;
