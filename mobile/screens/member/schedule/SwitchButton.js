import { isContested } from '@kettlehour/rules/classOffers';
import { timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Card, Sheet, Text } from '../../../components';
import { classTitle } from '../../../src/utils/classText';

const losesSeat = (source) => source.myBooking.status === 'booked' && isContested(source);

/** One tap, unless there are several `sources` to choose from or the old seat could not be had back. */
const SwitchButton = ({ session, sources, timeZone, actions, ...button }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const handleChoose = (source) => {
    setAsking(false);
    actions.switchFrom(source);
  };
  const handlePress = () => (sources.length > 1 || losesSeat(sources[0]) ? setAsking(true) : handleChoose(sources[0]));
  return (
    <>
      <ActionButton
        icon="swap-horizontal"
        title={t('schedule.switchHere')}
        onPress={handlePress}
        {...actions.buttonFor('switch')}
        {...button}
      />
      {asking && (
        <Sheet
          title={t('schedule.switching.title', { time: timeIn(session.start, timeZone) })}
          onClose={() => setAsking(false)}
        >
          {sources.length > 1 && <Text tone="inkSoft">{t('schedule.switching.which')}</Text>}
          {sources.map((source) => {
            const time = timeIn(source.start, timeZone);
            return (
              <Card key={source.id} tone={losesSeat(source) ? 'waiting' : undefined}>
                <Text variant="cardTitle">{`${time} ${classTitle(source)}`}</Text>
                {losesSeat(source) && (
                  <Text variant="detail" tone="inkSoft">
                    {t('schedule.switching.contested', { count: source.waitlistCount })}
                  </Text>
                )}
                <ActionButton
                  small
                  title={t('schedule.switching.from', { time })}
                  onPress={() => handleChoose(source)}
                />
              </Card>
            );
          })}
        </Sheet>
      )}
    </>
  );
};

export default SwitchButton;
