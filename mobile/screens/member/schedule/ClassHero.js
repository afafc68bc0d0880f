import { classEnd } from '@kettlehour/rules/classTimes';
import { dateIn } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { HeroCard, Row, StatusPill, Text, useIsNarrow } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { foreignZone } from '../../../src/utils/dateText';
import TimeFigure from '../../common/classes/TimeFigure';

const ClassHero = ({ session, status, isOver }) => {
  const t = useWords();
  const formats = useFormats();
  const isTight = useIsNarrow() && formats.clock === '12h';
  const { start, timeZone, capacity, spotsLeft, attendedCount } = session;
  const city = foreignZone(start, timeZone);
  const seats = isOver
    ? t('schedule.attended', { count: attendedCount })
    : t('schedule.class.taken', { taken: capacity - spotsLeft, count: capacity });
  const pill = status ?? (spotsLeft === 0 && { title: t('schedule.full', { count: 0 }) });
  return (
    <HeroCard style={styles.hero}>
      <Row style={styles.top}>
        <Text variant="caps" tone="onHeroSoft" grow>
          {formats.day(dateIn(start, timeZone))}
        </Text>
        {pill && <StatusPill {...pill} tone="onHero" />}
      </Row>
      <TimeFigure
        start={start}
        end={classEnd(session)}
        timeZone={timeZone}
        size={isTight ? 36 : 44}
        tone="onHero"
        allowFontScaling={false}
      />
      <Text variant="action" tone="onHero">{`${session.type} · ${seats}`}</Text>
      {city && (
        <Text variant="meta" tone="onHeroSoft">
          {t('schedule.zoneNote', { city })}
        </Text>
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({ hero: { gap: 2 }, top: { minHeight: 22 } });

export default ClassHero;
