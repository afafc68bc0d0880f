import { offersFor } from '@kettlehour/rules/classOffers';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Faces, Row, StatusPill } from '../../../components';
import { useBookingActions } from '../../../src/hooks/bookings';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import ClassCard from '../../common/classes/ClassCard';
import { statusPillOf } from './statusPill';
import SwitchButton from './SwitchButton';
import SwitchNote from './SwitchNote';

const BookableCard = ({ session, sameDay, box }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const now = useNow();
  const actions = useBookingActions(session, box.timeZone);
  const offers = offersFor(session, { sameDay, box, now });
  const status = statusPillOf(session, offers, now, formats);
  const card = {
    session,
    timeZone: box.timeZone,
    onPress: () => navigation.navigate('ClassDetail', { sessionId: session.id }),
  };
  const book = { small: true, title: t('schedule.book'), onPress: actions.book, ...actions.buttonFor('book') };

  if (status) return <ClassCard {...card} tone={status.tone} side={<StatusPill {...status} />} />;
  if (offers.switchFrom.length === 0) {
    return <ClassCard {...card} side={<ActionButton kind={session.spotsLeft > 0 ? 'main' : 'soft'} {...book} />} />;
  }
  return (
    <ClassCard {...card} side={<Faces people={session.faces} />}>
      <Row>
        <SwitchButton
          small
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

export default BookableCard;
