import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { formatShortDay } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import ImpactLine from '../../common/classes/ImpactLine';
import ImpactList from '../../common/classes/ImpactList';

/** The bookings that a pause, or its end, would move to another membership or cancel. */
const PausedBookings = ({ bookings, timeZone, isAgain }) => {
  const { t } = useTranslation();
  if (bookings.length === 0 && !isAgain) return null;
  return (
    <ImpactList isAgain={isAgain}>
      {bookings.map(({ sessionId, type, start, movesTo }) => (
        <ImpactLine
          key={sessionId}
          icon={movesTo ? 'ticket-outline' : 'calendar-remove-outline'}
          tone={movesTo ? 'highlight' : 'danger'}
          when={joinWithDots(formatShortDay(dateIn(start, timeZone)), `${timeIn(start, timeZone)} ${type}`)}
          outcome={movesTo ? t('memberships.pause.movesTo', { name: movesTo }) : t('memberships.pause.cancelled')}
        />
      ))}
    </ImpactList>
  );
};

export default PausedBookings;
