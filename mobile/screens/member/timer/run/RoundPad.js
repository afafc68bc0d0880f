import { canUndoIn, isPaused, takesTaps, tapRound } from '@kettlehour/rules/timer/engine';
import { isOpenStep } from '@kettlehour/rules/timer/plan';
import { View } from 'react-native';
import { Icon, Tap, Text } from '../../../../components';
import { useRunState } from '../../../../src/hooks/timer';
import { useWords } from '../../../../src/i18n/words';
import { changeRun } from '../../../../src/stores/timer';
import { themedStyles } from '../../../../src/theme';
import { lapContext } from '../../../../src/utils/timerText';
import { PHASE_TONES } from '../../../common/intervals/phaseTones';
import { placeInPlan } from './placeInPlan';
import Tally from './Tally';
import UndoButton from './UndoButton';

export const padHeight = (compact) => (compact ? 60 : 108);

/** The large target that counts a round or ends an open step, with undo at its edge. */
const RoundPad = ({ run, phase, step, narrow, compact, cramped }) => {
  const t = useWords();
  const styles = useStyles();
  const { roundsDone, next } = useRunState(run, 'roundsDone', 'next');
  const context = lapContext(run);
  const tone = PHASE_TONES[phase];
  const { unit, ...place } = placeInPlan(run, step);
  const [action, tally, hint] =
    isOpenStep(step) || run.mode === 'rft'
      ? [
          run.mode === 'rft' ? 'add' : 'endStep',
          t(`timer.run.${unit}`, place),
          next ? t('timer.run.roundDoneHint', { context: phase }) : t('timer.run.lastRoundHint'),
        ]
      : ['add', t('timer.rounds', { count: roundsDone, context }), t('timer.run.addHint', { context })];
  return (
    <View style={styles.frame}>
      <Tap
        label={`${t(`timer.run.${action}`, { context })}, ${tally}`}
        meaning={action === 'endStep' ? step.index : undefined}
        disabled={!takesTaps(run, step) || isPaused(run)}
        onPress={() => changeRun(tapRound)}
        style={[styles.pad, { minHeight: padHeight(compact) }, compact && styles.compact]}
      >
        <Tally tone={tone} narrow={narrow} cramped={cramped}>
          {tally}
        </Tally>
        <Text
          variant="action"
          size={narrow ? 12 : 15}
          tone={tone}
          center
          lines={compact ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          {hint}
        </Text>
        <Icon name={action === 'add' ? 'plus' : 'check'} size={28} tone={tone} style={styles.plus} />
      </Tap>
      {canUndoIn(run, step) && <UndoButton run={run} tone={tone} />}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  frame: { justifyContent: 'center' },
  pad: {
    paddingHorizontal: 46,
    paddingBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.onHero,
  },
  compact: { borderRadius: radii.panel },
  plus: { position: 'absolute', right: 14 },
}));

export default RoundPad;
