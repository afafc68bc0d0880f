import { Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';

/** Says what "Switch here" gives up. */
const SwitchNote = ({ sources, timeZone, center }) => {
  const t = useWords();
  const formats = useFormats();
  const [{ start, myBooking }] = sources;
  return (
    <Text variant="meta" tone="inkFaint" center={center}>
      {sources.length > 1
        ? t('schedule.switching.givesUp.oneOf', { count: sources.length })
        : t(`schedule.switching.givesUp.${myBooking.status}`, {
            time: formats.timeIn(start, timeZone),
            place: myBooking.waitPos,
          })}
    </Text>
  );
};

export default SwitchNote;
