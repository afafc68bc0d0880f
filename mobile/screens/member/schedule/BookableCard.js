import { offersFor } from '@kettlehour/rules/classOffers';
import { ActionButton, Faces, Row, StatusPill } from '../../../components';
import { useBookingActions } from '../../../src/hooks/bookings';
import { useClassOpener } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { deepMemo } from '../../../src/utils/deepMemo';
import ClassCard from '../../common/classes/ClassCard';
import { statusPillOf } from './statusPill';
import SwitchButton from './SwitchButton';
import SwitchNote from './SwitchNote';

/** `mine` are my classes of the same day. */
const BookableCard = ({ session, mine, box }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const now = useNow();
  const actions = useBookingActions(session, box.timeZone);
  const opener = useClassOpener(session.id);
  const offers = offersFor(session, { sameDay: mine, box, now });
  const status = statusPillOf(session, offers, now, formats);
  const card = { session, timeZone: box.timeZone, ...opener };
  // A card moves on to another day's class, which a tap that was meant for the old one must not book.
  const button = { small: true, meaning: session.id };
  const book = { ...button, title: t('schedule.book'), onPress: actions.book, ...actions.buttonFor('book') };

  if (status) return <ClassCard {...card} tone={status.tone} side={<StatusPill {...status} />} />;
  if (offers.switchFrom.length === 0) {
    return <ClassCard {...card} side={<ActionButton kind={session.spotsLeft > 0 ? 'main' : 'soft'} {...book} />} />;
  }
  return (
    <ClassCard {...card} side={<Faces people={session.faces} />}>
      <Row>
        <SwitchButton
          {...button}
          grow
          session={session}
          sources={offers.switchFrom}
          timeZone={box.timeZone}
          actions={actions}
        />
        <ActionButton grow kind="soft" {...book} />
      </Row>
      <SwitchNote sources={offers.switchFrom} timeZone={box.timeZone} />
    </ClassCard>
  );
};

export default deepMemo(BookableCard);
