import { repsOf, setReps } from '@kettlehour/rules/timer/engine';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { Column, Icon, Row, Tap, Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { changeRun } from '../../../../src/stores/timer';
import { themedStyles } from '../../../../src/theme';
import { repsText } from '../../../../src/utils/timerText';

/** The reps or calories of the round in hand, and the way to those of every round. */
const RepCounter = ({ run, phase, step: { planRound }, inBar, cramped, onOpenRounds }) => {
  const t = useWords();
  const styles = useStyles();
  const context = scoreTypeOfTimer(run);
  const reps = run.roundReps[planRound] ?? 0;
  const isDone = phase === 'done';
  const add = (count) => changeRun((live) => setReps(live, planRound, (live.roundReps[planRound] ?? 0) + count));
  const [figure, note] = isDone
    ? [repsOf(run), t(reps > 0 ? 'timer.reps.edit' : 'timer.reps.enterLast', { context })]
    : [reps, t('timer.reps.inAll', { total: repsOf(run), context })];

  return (
    <Row gap={6}>
      <Tap
        label={`${t('timer.reps.title', { context })}, ${repsText(run, figure)}, ${note}`}
        onPress={onOpenRounds}
        style={[styles.button, styles.sum]}
      >
        <Column grow>
          <Text aria-live="polite" variant="figure" tone="onHero" size={22} lines={1}>
            {repsText(run, figure)}
          </Text>
          <Text variant="meta" tone="onHero" lines={1} maxFontSizeMultiplier={1.2}>
            {note}
          </Text>
        </Column>
        <Icon name="pencil-outline" size={16} tone="onHero" />
      </Tap>
      {!isDone &&
        !cramped &&
        (inBar ? [1, 5] : [-1, 1, 5]).map((count) => (
          <Tap
            key={count}
            label={t(count > 0 ? 'timer.reps.add' : 'timer.reps.remove', { reps: repsText(run, Math.abs(count)) })}
            onPress={() => add(count)}
            style={styles.button}
          >
            <Text variant="figure" tone="onHero" size={22}>
              {count > 0 ? `+${count}` : '−1'}
            </Text>
          </Tap>
        ))}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  button: {
    width: '17%',
    minWidth: 44,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.phaseShade,
  },
  sum: { flex: 1, flexDirection: 'row', paddingLeft: 12, paddingRight: 8, paddingBottom: 2 },
}));

export default RepCounter;
