import { dateIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { firstNameOf, nameOf } from '../../../src/utils/personText';
import Stars from '../../common/results/Stars';

const ReviewCard = ({ review: { athlete, coach, session, stars, text } }) => {
  const { t } = useTranslation();
  const formats = useFormats();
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
          day: formats.shortDay(dateIn(session.start, timeZone)),
          time: formats.timeIn(session.start, timeZone),
          type: session.type,
          coach: firstNameOf(coach),
        })}
      </Text>
    </Card>
  );
};

export default ReviewCard;
