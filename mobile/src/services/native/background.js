import { AppState, Platform } from 'react-native';
import ForegroundService from 'react-native-background-actions';
import BackgroundTimer from 'react-native-background-timer';
import i18n from '../../i18n';
import { lightColors } from '../../theme/palette';

const untilStopped = () => new Promise(() => {});

// The library's `isRunning()` lags behind both start and stop.
let hasService = false;

// Android mutes a hidden app that has no foreground service, and lets only a visible app start one.
const startService = () => {
  if (AppState.currentState !== 'active' || hasService) return;
  hasService = true;
  ForegroundService.start(untilStopped, {
    taskName: 'timer',
    taskTitle: i18n.t('timer.service.title'),
    taskDesc: i18n.t('timer.service.body'),
    taskIcon: { name: 'notification_mark', type: 'drawable' },
    color: lightColors.brand,
    foregroundServiceType: ['mediaPlayback'],
  }).catch(() => (hasService = false));
};

let appStateListener;

// On Android, start takes a wake lock that nothing but stop gives back.
export const background = {
  start: () => {
    BackgroundTimer.start();
    if (Platform.OS !== 'android') return;
    startService();
    appStateListener = AppState.addEventListener('change', startService);
  },
  after: (callback, ms) => {
    const timeout = BackgroundTimer.setTimeout(callback, ms);
    return () => BackgroundTimer.clearTimeout(timeout);
  },
  stop: () => {
    BackgroundTimer.stop();
    if (Platform.OS !== 'android') return;
    appStateListener.remove();
    hasService = false;
    ForegroundService.stop();
  },
};
