import { useState } from 'react';
import { ActionButton, Row } from '../../../components';
import { useBookingActions } from '../../../src/hooks/bookings';
import { useWords } from '../../../src/i18n/words';
import SwitchSheet from './SwitchSheet';

const EntryActions = ({ entry, offers }) => {
  const t = useWords();
  const [switching, setSwitching] = useState(false);
  const { cancel, checkIn, buttonFor } = useBookingActions(entry, entry.box.timeZone);
  const button = (action) => ({ small: true, grow: true, ...buttonFor(action) });
  const giveUp = t(`schedule.giveUp.${entry.myBooking.status}.action`);
  return (
    <Row>
      {offers.cancel && (
        <>
          <ActionButton
            kind="danger"
            title={offers.checkIn ? t('common.cancel') : giveUp}
            label={giveUp}
            onPress={cancel}
            {...button('cancel')}
          />
          <ActionButton
            kind="soft"
            icon={offers.checkIn ? undefined : 'swap-horizontal'}
            title={t('calendar.switching.open')}
            onPress={() => setSwitching(true)}
            {...button('switch')}
          />
        </>
      )}
      {offers.checkIn && <ActionButton title={t('schedule.checkIn')} onPress={checkIn} {...button('checkIn')} />}
      {switching && offers.cancel && <SwitchSheet entry={entry} onClose={() => setSwitching(false)} />}
    </Row>
  );
};

export default EntryActions;
