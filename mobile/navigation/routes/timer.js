import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  TimerSetup: onDemand(() => import('../../screens/member/timer/setup/TimerSetupScreen')),
  TimerHistory: onDemand(() => import('../../screens/member/timer/history/TimerHistoryScreen')),
  TimerResult: onDemand(() => import('../../screens/member/timer/history/TimerResultScreen')),
};

export const fullScreens = { TimerRun: onDemand(() => import('../../screens/member/timer/run/TimerRunScreen')) };
