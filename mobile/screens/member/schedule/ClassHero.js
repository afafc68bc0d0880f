import { classEnd } from '@kettlehour/rules/classTimes';
import { dateIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard, Row, StatusPill, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { foreignZone } from '../../../src/utils/dateText';

const ClassHero = ({ session, status, isOver }) => {
  const { t } = useTranslation();
  const formats = useFormats();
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
      <Text variant="figure" size={44} tone="onHero" allowFontScaling={false}>
        {`${formats.timeIn(start, timeZone)} – ${formats.timeIn(classEnd(session), timeZone)}`}
      </Text>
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
