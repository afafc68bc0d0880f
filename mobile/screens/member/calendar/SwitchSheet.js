import { offersFor } from '@kettlehour/rules/classOffers';
import { useNavigation } from '@react-navigation/native';
import { Empty, Loaded, Sheet, StatusPill, Text } from '../../../components';
import { useBookingActions } from '../../../src/hooks/bookings';
import { useSchedule } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import ClassCard from '../../common/classes/ClassCard';
import SwitchButton from '../schedule/SwitchButton';

const Target = ({ session, entry, onPress }) => {
  const t = useWords();
  const { timeZone } = entry.box;
  const actions = useBookingActions(session, timeZone);
  const button = { small: true, icon: null, title: t('calendar.switching.open'), label: t('schedule.switchHere') };
  const side =
    session.spotsLeft > 0 ? (
      <SwitchButton session={session} sources={[entry]} timeZone={timeZone} actions={actions} {...button} />
    ) : (
      <StatusPill title={t('schedule.full', { count: 0 })} />
    );
  return <ClassCard session={session} timeZone={timeZone} side={side} onPress={onPress} />;
};

/** The other classes of an entry's day. It closes with the entry, once that has been switched away. */
const SwitchSheet = ({ entry, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const now = useNow();
  const navigation = useNavigation();
  const { box, date } = entry;
  const { week, day } = useSchedule(box, date);
  const targets = day.filter((session) => session.id !== entry.id && offersFor(session, { box, now }).book);
  const handleOpen = (session) => {
    onClose();
    navigation.navigate('ClassDetail', { sessionId: session.id });
  };
  return (
    <Sheet title={t('schedule.switching.from', { time: formats.timeIn(entry.start, box.timeZone) })} onClose={onClose}>
      <Loaded query={week} rows={2}>
        {() =>
          targets.length === 0 ? (
            <Empty
              icon="swap-horizontal"
              title={t('calendar.switching.none')}
              hint={t('calendar.switching.noneHint')}
            />
          ) : (
            <>
              <Text tone="inkSoft">{t('calendar.switching.hint', { day: formats.day(date) })}</Text>
              {targets.map((session) => (
                <Target key={session.id} session={session} entry={entry} onPress={() => handleOpen(session)} />
              ))}
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
};

export default SwitchSheet;
