import { isContested, isPlainSwitch } from '@kettlehour/rules/classOffers';
import { useState } from 'react';
import { ActionButton, Card, Row, Sheet, StatusPill, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classTitle } from '../../../src/utils/classText';
import { bookingLook } from '../../common/classes/bookingLook';

const Source = ({ source, timeZone, onChoose }) => {
  const t = useWords();
  const formats = useFormats();
  const look = bookingLook(source, useNow());
  const time = formats.timeIn(source.start, timeZone);
  const loss =
    source.myBooking.status === 'waitlisted'
      ? t('schedule.switching.losesPlace')
      : isContested(source) && t('schedule.switching.contested', { count: source.waitlistCount });
  return (
    <Card tone={look?.tone}>
      <Row>
        <Text variant="cardTitle" grow>{`${time} ${classTitle(source)}`}</Text>
        <StatusPill {...look} />
      </Row>
      {loss && (
        <Text variant="detail" tone="inkSoft">
          {loss}
        </Text>
      )}
      <ActionButton small title={t('schedule.switching.from', { time })} onPress={onChoose} />
    </Card>
  );
};

/** One tap for a plain switch. Otherwise it asks, and the question closes when one of the `sources` changes. */
const SwitchButton = ({ session, sources, timeZone, actions, ...button }) => {
  const t = useWords();
  const formats = useFormats();
  const facts = sources.map(({ start, myBooking }) => [start, myBooking.id, myBooking.status]).join();
  const [askedAbout, setAskedAbout] = useState(null);
  if (askedAbout && askedAbout !== facts) setAskedAbout(null);

  const handleChoose = (source) => {
    setAskedAbout(null);
    actions.switchFrom(source);
  };
  return (
    <>
      <ActionButton
        icon="swap-horizontal"
        title={t('schedule.switchHere')}
        onPress={() => (isPlainSwitch(sources) ? handleChoose(sources[0]) : setAskedAbout(facts))}
        {...actions.buttonFor('switch')}
        {...button}
      />
      {askedAbout && (
        <Sheet
          title={t('schedule.switching.title', { time: formats.timeIn(session.start, timeZone) })}
          onClose={() => setAskedAbout(null)}
        >
          {sources.length > 1 && <Text tone="inkSoft">{t('schedule.switching.which')}</Text>}
          {sources.map((source) => (
            <Source key={source.id} source={source} timeZone={timeZone} onChoose={() => handleChoose(source)} />
          ))}
        </Sheet>
      )}
    </>
  );
};

export default SwitchButton;
