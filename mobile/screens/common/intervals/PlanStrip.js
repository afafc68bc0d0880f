import { sumOf } from '@kettlehour/rules/lists';
import { MODES } from '@kettlehour/rules/timer/modes';
import { isOpenStep, phasesOf, plannedSec, stepsOf } from '@kettlehour/rules/timer/plan';
import { formatDuration } from '@kettlehour/rules/typed';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { useTheme } from '../../../src/theme';
import { PHASE_TONES } from './phaseTones';

const gapBetween = (count) => {
  if (count > 200) return 0;
  return count > 41 ? 0.5 : 2;
};

/** An open step is an outline, as long as the longest timed one. */
const Phases = ({ timer }) => {
  const { colors } = useTheme();
  const phases = phasesOf(timer);
  const openSec = Math.max(60, ...phases.map(({ sec }) => sec));
  return (
    <Row gap={gapBetween(phases.length)} style={styles.phases}>
      {phases.map((phase) => {
        const color = colors[PHASE_TONES[phase.kind]];
        const isOutline = isOpenStep(phase) && phases.length <= 41;
        return (
          <View
            key={phase.index}
            style={[
              styles.phase,
              phase.kind === 'lead_in' && styles.leadIn,
              isOutline ? [styles.open, { borderColor: color }] : { backgroundColor: color },
              { flex: phase.sec ?? openSec },
            ]}
          />
        );
      })}
    </Row>
  );
};

const totalOf = (timer, t) => {
  if (plannedSec(timer)) return formatDuration(plannedSec(timer));
  const steps = stepsOf(timer);
  const seconds = MODES[timer.mode].countsUp ? 0 : sumOf(steps, ({ sec }) => sec ?? 0);
  if (seconds === 0) return t('timer.setup.open');
  return t('timer.setup.plusOpen', { time: formatDuration(seconds), count: steps.filter(isOpenStep).length });
};

/** The phases and the total of a `timer`, which is missing while its form has a mistake. */
const PlanStrip = ({ timer, about }) => {
  const t = useWords();
  const { colors } = useTheme();
  const { cap, leadIn } = timer?.config ?? {};
  return (
    <Card role="group" aria-label={t('timer.setup.total')} style={styles.card}>
      <Row gap={6} style={styles.figures}>
        <Text variant="caps" tone="inkFaint" style={styles.title}>
          {t(cap && MODES[timer.mode].countsUp ? 'timer.setup.upTo' : 'timer.setup.total')}
        </Text>
        <Text variant="figure">{timer ? totalOf(timer, t) : '–'}</Text>
        {leadIn > 0 && (
          <Text variant="meta" tone="inkFaint">
            {t('timer.setup.plusLeadIn', { time: formatDuration(leadIn) })}
          </Text>
        )}
      </Row>
      {timer ? <Phases timer={timer} /> : <View style={[styles.phase, { backgroundColor: colors.line }]} />}
      {about && (
        <Text variant="meta" tone="inkFaint" style={styles.about}>
          {about}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 11 },
  figures: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  title: { flexGrow: 1 },
  phases: { overflow: 'hidden' },
  phase: { height: 18, borderRadius: 4 },
  open: { borderWidth: 2 },
  leadIn: { minWidth: 10 },
  about: { marginTop: 3 },
});

export default PlanStrip;
