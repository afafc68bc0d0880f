import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classOnDay } from '../../../src/utils/classText';
import ImpactLine from '../../common/classes/ImpactLine';
import ImpactList from '../../common/classes/ImpactList';

/** The bookings that a pause, or its end, would move to another membership or cancel. */
const PausedBookings = ({ bookings, timeZone, isAgain }) => {
  const t = useWords();
  const formats = useFormats();
  if (bookings.length === 0 && !isAgain) return null;
  return (
    <ImpactList isAgain={isAgain}>
      {bookings.map(({ sessionId, movesTo, ...session }) => (
        <ImpactLine
          key={sessionId}
          icon={movesTo ? 'ticket-outline' : 'calendar-remove-outline'}
          tone={movesTo ? 'highlight' : 'danger'}
          when={classOnDay(session, timeZone, formats)}
          outcome={movesTo ? t('memberships.pause.movesTo', { name: movesTo }) : t('memberships.pause.cancelled')}
        />
      ))}
    </ImpactList>
  );
};

export default PausedBookings;
