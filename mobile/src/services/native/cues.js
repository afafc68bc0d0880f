import { AppState, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import Sound from 'react-native-sound';
import { CUE_NAMES, CUE_VIBRATIONS } from '../cuePatterns';
import { background } from './background';

const RING_OUT_MS = 2000;
const IOS_BUZZ_MS = 400;

// An iPhone has one length of buzz, and takes the waits from one start to the next.
const vibrationOf = (cue) => {
  const pattern = CUE_VIBRATIONS[cue];
  const gaps = pattern.filter((_, index) => index % 2 === 1);
  return [0, ...(Platform.OS === 'ios' ? gaps.map((gap) => IOS_BUZZ_MS + gap) : pattern)];
};

const keepScreenOn = () => InCallManager.setKeepScreenOn(true);

export const createCues = () => {
  const sounds = new Map();
  let loading = null;
  let onSpeaker = false;
  let appStateListener;
  let cancelRelease;

  const load = () => {
    // On iOS this call would stop the athlete's music, so AppDelegate sets the category there.
    if (Platform.OS === 'android') Sound.setCategory('Playback', true);
    return Promise.all(
      CUE_NAMES.map((cue) => new Promise((done) => sounds.set(cue, new Sound(`${cue}.wav`, Sound.MAIN_BUNDLE, done)))),
    );
  };

  const routeToSpeaker = (wanted) => {
    if (wanted && !onSpeaker) {
      // "video" leaves the earpiece and the proximity sensor alone.
      InCallManager.start({ media: 'video' });
      InCallManager.setForceSpeakerphoneOn(true);
    }
    if (!wanted && onSpeaker) InCallManager.stop();
    onSpeaker = wanted;
  };

  // iOS would replay a sound that is still loaded when a phone call ends.
  const release = () => {
    routeToSpeaker(false);
    sounds.forEach((sound) => sound.release());
    sounds.clear();
    loading = null;
  };

  const stopWatching = () => {
    cancelRelease?.();
    appStateListener?.remove();
  };

  return {
    open: async ({ speaker }) => {
      stopWatching();
      routeToSpeaker(speaker);
      keepScreenOn();
      // Android ignores the request while the app has no activity.
      appStateListener = AppState.addEventListener('change', keepScreenOn);
      loading ??= load();
      await loading;
    },
    play: (cue, { muted }) => {
      if (!muted) sounds.get(cue)?.play();
      Vibration.vibrate(vibrationOf(cue));
    },
    close: () => {
      stopWatching();
      InCallManager.setKeepScreenOn(false);
      cancelRelease = background.after(release, RING_OUT_MS);
    },
  };
};
