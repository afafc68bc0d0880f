import { repsOf, setReps } from '@kettlehour/rules/timer/engine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Tap, Text } from '../../../../components';
import { useRunState } from '../../../../src/hooks/timer';
import { changeRun } from '../../../../src/stores/timer';
import { themedStyles } from '../../../../src/theme';
import { formatScore } from '../../../../src/utils/scoreText';
import Tally from './Tally';

const RepButton = ({ count }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tap
      label={count > 0 ? t('timer.run.addReps', { count }) : t('timer.run.removeRep')}
      onPress={() => changeRun((run) => setReps(run, 0, repsOf(run) + count))}
      style={styles.repButton}
    >
      <Text variant="figure" tone="onHero" size={22}>
        {count > 0 ? `+${count}` : '−1'}
      </Text>
    </Tap>
  );
};

/** The round that the clock has reached. A Tabata scores reps, so it also counts those. */
const Intervals = ({ run, phase, narrow }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { round } = useRunState(run, 'round');
  const { rounds } = run.config;
  return (
    <Column gap={8}>
      <Tally narrow={narrow}>{t('timer.run.round', { round, rounds })}</Tally>
      <Row gap={rounds > 30 ? 1 : 4} style={styles.pips}>
        {Array.from({ length: rounds }, (_, index) => (
          <View key={index} style={[styles.pip, phase !== 'lead_in' && index < round && styles.reached]} />
        ))}
      </Row>
      {run.mode === 'tabata' && (
        <Row gap={6} style={styles.reps}>
          <Text aria-live="polite" variant="figure" tone="onHero" size={22} lines={1} grow>
            {formatScore({ scoreType: 'reps', reps: repsOf(run) })}
          </Text>
          {[-1, 1, 5].map((count) => (
            <RepButton key={count} count={count} />
          ))}
        </Row>
      )}
    </Column>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  pips: { marginHorizontal: 8 },
  pip: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.phaseShade },
  reached: { backgroundColor: colors.onHero },
  reps: { marginTop: 6, marginHorizontal: 8 },
  repButton: {
    width: '19%',
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.phaseShade,
  },
}));

export default Intervals;
