import { CUE_VIBRATIONS } from '../../../mobile/src/services/cuePatterns.js';
import { loadLater } from '../../../mobile/src/utils/onDemand.js';

const importSounds = loadLater(() => import('./sounds.js'));

const sounds = {};
let output;
let wakeLock;

const load = async ([name, dataUri]) => {
  const response = await fetch(dataUri);
  sounds[name] = await new OfflineAudioContext(1, 1, 44100).decodeAudioData(await response.arrayBuffer());
};

// The browser refuses the lock to a hidden tab, and takes it back when the tab hides.
const keepScreenOn = () => {
  if (!document.hidden) wakeLock = navigator.wakeLock?.request().catch(() => null);
};

// Sound and vibration are refused until the first tap, as when a reload resumes a run.
const mayMakeNoise = () => navigator.userActivation.hasBeenActive;

export const cues = {
  open: async () => {
    keepScreenOn();
    document.addEventListener('visibilitychange', keepScreenOn);
    await Promise.all(Object.entries((await importSounds()).default).map(load));
    // Last, since it holds up the page, which a phone's player does not.
    if (mayMakeNoise()) output ??= new AudioContext();
  },
  play: (cue, { muted }) => {
    if (!mayMakeNoise()) return;
    navigator.vibrate?.(CUE_VIBRATIONS[cue]);
    if (muted || !sounds[cue]) return;
    output ??= new AudioContext();
    const source = new AudioBufferSourceNode(output, { buffer: sounds[cue] });
    source.connect(output.destination);
    source.start();
  },
  // A hidden tab keeps its output.
  holdAudio: () => {},
  close: () => {
    document.removeEventListener('visibilitychange', keepScreenOn);
    wakeLock?.then((lock) => lock?.release());
  },
};
