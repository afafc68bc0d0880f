import { finish } from '@kettlehour/rules/timer/engine';
import { MODES } from '@kettlehour/rules/timer/modes';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, toast } from '../../../../components';
import { useResultRoute, useRun, useRunState } from '../../../../src/hooks/timer';
import { openScreen } from '../../../../src/stores/place';
import { changeRun, dropRun, liveRun, reopenRun, sessionOfRun, useRunStore } from '../../../../src/stores/timer';
import { useTheme } from '../../../../src/theme';
import { PHASE_TONES } from '../looks';
import Controls from './Controls';
import Dial from './Dial';
import Ending from './Ending';
import Intervals from './Intervals';
import RoundPad from './RoundPad';
import RunHeader from './RunHeader';

const COUNTERS = { taps: RoundPad, intervals: Intervals };

const Run = ({ run, navigation }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { phase } = useRunState(run, 'phase');
  const resultRoute = useResultRoute();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const wide = width > height;
  const parts = { run, phase, narrow: wide || width < 360 };
  const Counter = COUNTERS[MODES[run.mode].counter];

  const openResult = (finished) => openScreen(...resultRoute(sessionOfRun(finished)));

  const handleFinish = () => {
    changeRun(finish);
    const finished = useRunStore.getState().run;
    openResult(finished);
    const keepGoing = () => {
      if (rootNavigation.canGoBack()) rootNavigation.goBack();
      reopenRun(finished);
      openScreen('TimerRun');
    };
    toast.success(t('timer.run.saved'), { title: t('timer.run.notDone'), onPress: keepGoing });
  };

  const handleDiscard = () => {
    navigation.goBack();
    dropRun();
  };

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors[PHASE_TONES[phase]] }]}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.frame, wide && styles.wideFrame]}>
        <RunHeader run={run} isDone={phase === 'done'} onLeave={() => navigation.goBack()} />
        <View style={[styles.body, wide && styles.wideBody]}>
          <Dial run={run} phase={phase} wide={wide} />
          <Column gap={height > 700 ? 32 : 16} style={[wide && styles.side, height > 700 && styles.roomy]}>
            {phase === 'done' ? (
              <Ending {...parts} onLogResult={() => openResult(run)} onClose={() => navigation.goBack()} />
            ) : (
              <>
                {Counter && <Counter {...parts} />}
                <Controls {...parts} onFinish={handleFinish} onDiscard={handleDiscard} />
              </>
            )}
          </Column>
        </View>
      </View>
    </SafeAreaView>
  );
};

const dropIfOver = () => {
  if (!liveRun()) dropRun();
};

const TimerRunScreen = ({ navigation }) => {
  const run = useRun();
  useEffect(() => dropIfOver, []);
  return run && <Run run={run} navigation={navigation} />;
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  frame: { flex: 1, padding: 12 },
  wideFrame: { paddingTop: 4 },
  body: { flex: 1, gap: 8, paddingHorizontal: 8 },
  wideBody: { flexDirection: 'row', gap: 16 },
  side: { width: 250, justifyContent: 'center' },
  roomy: { paddingBottom: 16 },
});

export default TimerRunScreen;
