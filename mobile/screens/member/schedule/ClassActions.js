import { checkInOpensAt, hasStarted } from '@kettlehour/rules/classTimes';
import { ActionButton, Row, Text } from '../../../components';
import { useBookingActions } from '../../../src/hooks/bookings';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import SwitchButton from './SwitchButton';
import SwitchNote from './SwitchNote';

const ClassActions = ({ session, offers }) => {
  const t = useWords();
  const formats = useFormats();
  const { timeZone, myBooking, spotsLeft, waitlistCount } = session;
  const now = useNow();
  const actions = useBookingActions(session, timeZone);
  const canSwitch = offers.switchFrom.length > 0;
  const note =
    (offers.book && spotsLeft === 0 && t('schedule.class.joinsWaitlist', { place: waitlistCount + 1 })) ||
    (myBooking?.status === 'waitlisted' && hasStarted(session, now) && t('schedule.class.waitlistStopped')) ||
    (myBooking?.status === 'booked' &&
      !offers.checkIn &&
      t('schedule.class.checkInOpens', { time: formats.timeIn(checkInOpensAt(session), timeZone) }));
  return (
    <>
      {note && (
        <Text variant="meta" tone="inkFaint" center>
          {note}
        </Text>
      )}
      {canSwitch && <SwitchNote center sources={offers.switchFrom} timeZone={timeZone} />}
      <Row gap={10}>
        {canSwitch && (
          <SwitchButton grow session={session} sources={offers.switchFrom} timeZone={timeZone} actions={actions} />
        )}
        {offers.book && (
          <ActionButton
            grow
            kind={canSwitch ? 'soft' : 'main'}
            title={t('schedule.book')}
            onPress={actions.book}
            {...actions.buttonFor('book')}
          />
        )}
        {offers.cancel && (
          <ActionButton
            grow
            kind="danger"
            title={t(`schedule.giveUp.${myBooking.status}.action`)}
            onPress={actions.cancel}
            {...actions.buttonFor('cancel')}
          />
        )}
        {offers.checkIn && (
          <ActionButton
            grow
            title={t('schedule.checkIn')}
            onPress={actions.checkIn}
            {...actions.buttonFor('checkIn')}
          />
        )}
      </Row>
    </>
  );
};

export default ClassActions;
