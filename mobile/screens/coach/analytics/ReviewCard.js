import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { formatShortDay } from '../../../src/utils/dateText';
import { firstNameOf, nameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';

const ReviewCard = ({ review: { athlete, coach, session, stars, text } }) => {
  const { t } = useTranslation();
  const { timeZone } = useMe().box;
  return (
    <Card>
      <Row>
        <Avatar person={athlete} size={30} />
        <Text variant="cardTitle" lines={1} grow>
          {nameOf(athlete)}
        </Text>
        <Stars value={stars} />
      </Row>
      <Text>{text}</Text>
      <Text variant="meta" tone="inkFaint">
        {t('coach.reviews.about', {
          day: formatShortDay(dateIn(session.start, timeZone)),
          time: timeIn(session.start, timeZone),
          type: session.type,
          coach: firstNameOf(coach),
        })}
      </Text>
    </Card>
  );
};

export default ReviewCard;
