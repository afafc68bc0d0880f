import { AppState, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import Sound from 'react-native-sound';
import { CUE_NAMES, CUE_VIBRATIONS } from '../cuePatterns';

const IOS_BUZZ_MS = 400;
// A locked iPhone suspends an app that is playing nothing, so this loops between the cues.
const QUIET = 'quiet';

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
  let isHeld = false;
  let appStateListener;

  const load = async () => {
    // On iOS this call would stop the athlete's music, so AppDelegate sets the category there.
    if (Platform.OS === 'android') Sound.setCategory('Playback', true);
    const names = Platform.OS === 'ios' ? [...CUE_NAMES, QUIET] : CUE_NAMES;
    await Promise.all(
      names.map((name) => new Promise((done) => sounds.set(name, new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, done)))),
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

  return {
    open: async ({ speaker }) => {
      appStateListener?.remove();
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
      // When a phone call ends, the library resumes the sound that was started last. That must not be an old cue.
      if (isHeld) sounds.get(QUIET)?.play();
    },
    holdAudio: (wanted) => {
      isHeld = wanted;
      const loop = sounds.get(QUIET);
      // The library resumes it after a call or a change of headphones. In a pause it must then end by itself.
      loop?.setNumberOfLoops(wanted ? -1 : 0);
      if (!wanted) return loop?.pause();
      // A call pauses it. Only the player knows: `isPlaying()` turns false when any cue ends.
      return loop?.getCurrentTime((_, isPlaying) => isHeld && !isPlaying && loop.play());
    },
    close: () => {
      appStateListener.remove();
      routeToSpeaker(false);
      InCallManager.setKeepScreenOn(false);
      // iOS would replay a sound that is still loaded when a phone call ends.
      sounds.forEach((sound) => sound.release());
      sounds.clear();
      loading = null;
    },
  };
};
