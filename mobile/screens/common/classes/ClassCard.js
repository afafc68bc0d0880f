import { hasEnded } from '@kettlehour/rules/classTimes';
import { StyleSheet } from 'react-native';
import { Card, Column, Meter, Row, Tap, Text, useIsNarrow } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classTitle } from '../../../src/utils/classText';
import { nameOf } from '../../../src/utils/personText';
import TimeFigure from './TimeFigure';

const Seats = ({ session }) => {
  'use memo';
  const t = useWords();
  const { capacity, spotsLeft, waitlistCount, attendedCount } = session;
  const isOver = useNow((now) => hasEnded(session, now));
  const left = t(spotsLeft > 0 ? 'schedule.spotsLeft' : 'schedule.full', { count: spotsLeft || waitlistCount });
  return (
    <Row gap={6}>
      <Meter
        share={(isOver ? attendedCount : capacity - spotsLeft) / capacity}
        tone={isOver || spotsLeft > 0 ? 'highlight' : 'waiting'}
        style={styles.meter}
      />
      <Text variant="meta" tone="inkFaint" style={styles.shrinks}>
        {isOver ? t('schedule.attended', { count: attendedCount }) : left}
      </Text>
    </Row>
  );
};

/** A class in a list. `side` sits at its right, `children` beneath, and `detail` replaces the coach's name. */
const ClassCard = ({ session, timeZone, tone, detail, side, onPressIn, onPress, children }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const time = formats.timeIn(session.start, timeZone);
  // Large text leaves no room for the time beside the title.
  const isStacked = useIsNarrow(280);
  const isNarrow = useIsNarrow();
  const hasPeriod = formats.clock === '12h';
  const When = isStacked ? Row : Column;
  return (
    <Card role="group" aria-label={`${time} ${session.type}`} tone={tone} style={styles.card}>
      <Row gap={6}>
        <Tap onPressIn={onPressIn} onPress={onPress} style={isStacked ? styles.stack : styles.summary}>
          <When style={hasPeriod && !isNarrow ? styles.whenWithPeriod : styles.when}>
            <TimeFigure start={session.start} timeZone={timeZone} size={hasPeriod && isNarrow ? 21 : undefined} />
            <Text variant="meta" tone="inkFaint">
              {t('common.minutes', { count: session.durationMin })}
            </Text>
          </When>
          <Column grow={!isStacked} gap={1}>
            <Text variant="cardTitle" lines={3}>
              {classTitle(session)}
            </Text>
            <Text variant="detail" tone="inkSoft" lines={1}>
              {detail ?? nameOf(session.coach)}
            </Text>
            <Seats session={session} />
          </Column>
        </Tap>
        {side}
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stack: { flex: 1 },
  when: { minWidth: 62 },
  whenWithPeriod: { minWidth: 76 },
  meter: { flex: 1, minWidth: 14, maxWidth: 44 },
  shrinks: { flexShrink: 1 },
});

export default ClassCard;
