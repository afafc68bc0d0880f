import { isPaused, tapRound, undoRound } from '@kettlehour/rules/timer/engine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Tap, Text } from '../../../../components';
import { changeRun } from '../../../../src/stores/timer';
import { themedStyles } from '../../../../src/theme';
import { lapContext } from '../../../../src/utils/timerText';
import { PHASE_TONES } from '../looks';
import Tally from './Tally';

/** The large target that counts a round, with undo at its edge. */
const RoundPad = ({ run, phase, narrow }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = lapContext(run);
  const count = run.taps.length;
  const { rounds } = run.config;
  const tone = PHASE_TONES[phase];
  const [tally, hint] = rounds
    ? [
        t('timer.run.round', { round: count + 1, rounds }),
        t(count + 1 < rounds ? 'timer.run.roundDoneHint' : 'timer.run.lastRoundHint'),
      ]
    : [t('timer.rounds', { count, context }), t('timer.run.addHint', { context })];
  return (
    <View style={styles.frame}>
      <Tap
        label={`${t('timer.run.add', { context })}, ${tally}`}
        disabled={phase !== 'work' || isPaused(run)}
        onPress={() => changeRun(tapRound)}
        style={styles.pad}
      >
        <Tally tone={tone} narrow={narrow}>
          {tally}
        </Tally>
        <Text variant="action" size={narrow ? 12 : 15} tone={tone} center maxFontSizeMultiplier={1.2}>
          {hint}
        </Text>
        <Icon name="plus" size={28} tone={tone} style={styles.plus} />
      </Tap>
      {count > 0 && (
        <IconButton
          icon="undo"
          size={28}
          tone={tone}
          label={t('timer.run.undo', { context })}
          onPress={() => changeRun(undoRound)}
          style={styles.undo}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  frame: { justifyContent: 'center' },
  pad: {
    minHeight: 108,
    paddingHorizontal: 46,
    paddingBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.onHero,
  },
  plus: { position: 'absolute', right: 14 },
  undo: { position: 'absolute', left: 6, height: 56 },
}));

export default RoundPad;
