import BackgroundTimer from 'react-native-background-timer';

// On Android, start takes a wake lock that nothing but stop gives back.
export const background = {
  start: () => BackgroundTimer.start(),
  after: (callback, ms) => {
    const timeout = BackgroundTimer.setTimeout(callback, ms);
    return () => BackgroundTimer.clearTimeout(timeout);
  },
  stop: () => BackgroundTimer.stop(),
};
