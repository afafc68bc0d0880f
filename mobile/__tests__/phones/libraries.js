// Mocks of the libraries that need a phone. Import this before any adapter.
import { Platform } from 'react-native';
import MockedSound from 'react-native-sound';

jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timeout) => clearTimeout(timeout),
}));

jest.mock('react-native-background-actions', () => {
  let isRunning = false;
  return {
    isRunning: () => isRunning,
    start: jest.fn(async () => {
      isRunning = true;
    }),
    stop: jest.fn(async () => {
      await Promise.resolve();
      isRunning = false;
    }),
  };
});

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  setKeepScreenOn: jest.fn(),
}));

jest.mock('react-native-sound', () => {
  const Sound = jest.fn((file, _folder, onLoad) => {
    onLoad(null);
    const turn = (isPlaying) => jest.fn(() => Object.assign(sound, { isPlaying }));
    const sound = {
      file,
      isPlaying: false,
      play: turn(true),
      pause: turn(false),
      release: turn(false),
      setNumberOfLoops: jest.fn(),
      getCurrentTime: (answer) => answer(0, sound.isPlaying),
    };
    return sound;
  });
  return Object.assign(Sound, { MAIN_BUNDLE: 'bundle', setCategory: jest.fn() });
});

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'data:image/png;base64,AAAA') }));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

export const runOn = (platform) => {
  Platform.OS = platform;
};

export const soundOf = (name) => MockedSound.mock.results.findLast(({ value }) => value.file === `${name}.wav`)?.value;

afterEach(() => {
  runOn('ios');
  jest.clearAllMocks();
});
