import { isPaused, pause, resume } from '@kettlehour/rules/timer/engine';
import { formatDuration } from '@kettlehour/rules/typed';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, IconButton, Row, Tap, Text } from '../../../components';
import { useRun, useRunState } from '../../../src/hooks/timer';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { changeRun, dropRun } from '../../../src/stores/timer';
import { useTheme } from '../../../src/theme';
import { timerName } from '../../../src/utils/timerText';
import { PHASE_TONES } from '../../common/intervals/phaseTones';

const BarClock = ({ run }) => (
  <Text variant="figure" tone="onHero" size={30}>
    {formatDuration(useRunState(run, 'clockSec').clockSec)}
  </Text>
);

const Bar = ({ run }) => {
  const t = useWords();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { phase } = useRunState(run, 'phase');
  const paused = isPaused(run);
  const control =
    phase === 'done'
      ? { icon: 'close', label: t('common.close'), onPress: dropRun }
      : {
          icon: paused ? 'play' : 'pause',
          label: t(paused ? 'timer.run.resume' : 'timer.run.pause'),
          onPress: () => changeRun(paused ? resume : pause),
        };
  return (
    <Row gap={0} style={{ backgroundColor: colors[PHASE_TONES[phase]], paddingLeft: left, paddingRight: right + 6 }}>
      <Tap
        label={t('timer.run.back', { name: timerName(run) })}
        onPress={() => openScreen('TimerRun')}
        style={styles.way}
      >
        <BarClock run={run} />
        <Column grow>
          <Text variant="caps" tone="onHero">
            {t(`timer.phases.${paused ? 'paused' : phase}`)}
          </Text>
          <Text variant="label" tone="onHero" lines={1}>
            {timerName(run)}
          </Text>
        </Column>
        <Icon name="chevron-up" size={24} tone="onHero" />
      </Tap>
      <IconButton tone="onHero" {...control} />
    </Row>
  );
};

const RunningBar = () => {
  const run = useRun();
  return useIsFocused() && run && <Bar run={run} />;
};

const styles = StyleSheet.create({
  way: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
  },
});

export default RunningBar;
