import TimerHistoryScreen from '../../screens/member/timer/history/TimerHistoryScreen';
import TimerResultScreen from '../../screens/member/timer/history/TimerResultScreen';
import TimerRunScreen from '../../screens/member/timer/run/TimerRunScreen';
import TimerSetupScreen from '../../screens/member/timer/setup/TimerSetupScreen';

export const screens = {
  TimerSetup: TimerSetupScreen,
  TimerHistory: TimerHistoryScreen,
  TimerResult: TimerResultScreen,
};

export const fullScreens = { TimerRun: TimerRunScreen };
