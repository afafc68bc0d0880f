import { SCORED_TYPES } from '@kettlehour/rules/scoreTypes';
import { finish } from '@kettlehour/rules/timer/engine';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row, toast } from '../../../../components';
import { useResultRoute, useRun, useRunState } from '../../../../src/hooks/timer';
import { useWords } from '../../../../src/i18n/words';
import { openScreen } from '../../../../src/stores/place';
import { changeRun, dropRun, liveRun, reopenRun, sessionOfRun, useRunStore } from '../../../../src/stores/timer';
import { useTheme } from '../../../../src/theme';
import { PHASE_TONES } from '../../../common/intervals/phaseTones';
import Controls from './Controls';
import Counters from './Counters';
import Dial from './Dial';
import Ending from './Ending';
import RoundRepsSheet from './RoundRepsSheet';
import RunHeader from './RunHeader';
import Whiteboard from './Whiteboard';

const Run = ({ run, navigation }) => {
  const t = useWords();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { phase, step } = useRunState(run, 'phase', 'step');
  const [wantsText, setWantsText] = useState({ portrait: false, landscape: true });
  const [isCounting, setIsCounting] = useState(false);
  const resultRoute = useResultRoute();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const wide = width > height;
  const orientation = wide ? 'landscape' : 'portrait';
  const showsText = Boolean(run.description) && phase !== 'done' && wantsText[orientation];
  const compact = showsText || height < (wide ? 360 : 620);
  // Beside the text, the clock needs the width that the controls had.
  const inBar = wide && showsText;
  const parts = {
    run,
    phase,
    step,
    compact,
    inBar,
    cramped: inBar && width < 740,
    narrow: wide || compact || width < 360,
    onOpenRounds: () => setIsCounting(true),
  };
  const takesResult = SCORED_TYPES.includes(scoreTypeOfTimer(run));

  const openResult = (finished) => openScreen(...resultRoute(sessionOfRun(finished)));

  const handleFinish = () => {
    changeRun(finish);
    if (!takesResult) return;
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

  const actions =
    phase === 'done' ? (
      <Ending {...parts} onLogResult={takesResult && (() => openResult(run))} onClose={() => navigation.goBack()} />
    ) : (
      <>
        <Counters {...parts} />
        <Controls {...parts} onFinish={handleFinish} onDiscard={handleDiscard} />
      </>
    );

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors[PHASE_TONES[phase]] }]}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.frame, wide && styles.wideFrame]}>
        <RunHeader
          run={run}
          isDone={phase === 'done'}
          showsText={showsText}
          onToggleText={() => setWantsText({ ...wantsText, [orientation]: !showsText })}
          onLeave={() => navigation.goBack()}
        />
        <View style={[styles.body, wide && styles.wideBody]}>
          <Dial {...parts} wide={wide || showsText} />
          {showsText && <Whiteboard text={run.description} />}
          {!inBar && (
            <Column
              gap={height > 700 && !showsText ? 28 : 16}
              style={[wide && styles.side, height > 700 && styles.roomy]}
            >
              {actions}
            </Column>
          )}
        </View>
        {inBar && <Row style={styles.bar}>{actions}</Row>}
      </View>
      {isCounting && <RoundRepsSheet run={run} step={step} onClose={() => setIsCounting(false)} />}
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
  bar: { justifyContent: 'flex-end', paddingTop: 10, paddingHorizontal: 8 },
  roomy: { paddingBottom: 16 },
});

export default TimerRunScreen;
