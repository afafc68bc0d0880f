import { dateIn } from '@kettlehour/rules/time';
import { Avatar, Card, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';
import useFittedName from '../../common/people/useFittedName';
import Stars from '../../common/results/Stars';
import RemoveReviewButton from './RemoveReviewButton';

const ReviewCard = ({ review }) => {
  const { athlete, coach, session, stars, text } = review;
  const t = useWords();
  const fittedName = useFittedName();
  const formats = useFormats();
  const { timeZone, role } = useMe().box;
  return (
    <Card>
      <Row>
        <Avatar person={athlete} size={30} />
        <Text variant="cardTitle" lines={2} grow>
          {fittedName(athlete)}
        </Text>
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

export default ReviewCard;
