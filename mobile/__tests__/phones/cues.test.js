import { runOn, soundOf } from './libraries';
import { Vibration } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import InCallManager from 'react-native-incall-manager';
import Sound from 'react-native-sound';
import { CUE_NAMES } from '../../src/services/cuePatterns';
import { background } from '../../src/services/native/background';
import { createCues } from '../../src/services/native/cues';

const openCues = async (speaker = false) => {
  const cues = createCues();
  await cues.open({ speaker });
  return cues;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opening keeps the screen on and leaves an iPhone’s music alone', async () => {
  await openCues();

  expect(Sound.mock.calls.map(([file]) => file)).toEqual([...CUE_NAMES, 'quiet'].map((name) => `${name}.wav`));
  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(true);
  expect(InCallManager.start).not.toHaveBeenCalled();
  expect(Sound.setCategory).not.toHaveBeenCalled();
});

test('Android is told to mix with music before any sound loads', async () => {
  runOn('android');
  await openCues();

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', true);
  expect(Sound.setCategory.mock.invocationCallOrder[0]).toBeLessThan(Sound.mock.invocationCallOrder[0]);
});

test.each([
  ['android', [0, 150, 100, 150]],
  ['ios', [0, 500]],
])('a muted rest cue is two buzzes and no sound on %s', async (platform, pattern) => {
  runOn(platform);
  (await openCues()).play('rest', { muted: true });

  expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
  expect(soundOf('rest').play).not.toHaveBeenCalled();
});

test('closing frees the sounds, the screen and the speaker', async () => {
  const cues = await openCues(true);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
  cues.close();

  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
  expect(soundOf('horn').release).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('turning the speaker off in a run still keeps the screen on', async () => {
  const cues = await openCues(true);
  await cues.open({ speaker: false });

  const [stopped] = InCallManager.stop.mock.invocationCallOrder;
  expect(InCallManager.setKeepScreenOn.mock.invocationCallOrder.at(-1)).toBeGreaterThan(stopped);
  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(true);
});

test('a background timeout fires unless cancelled, and stopping frees the wake lock', () => {
  const [kept, cancelled] = [jest.fn(), jest.fn()];
  background.start();
  background.after(kept, 1000);
  background.after(cancelled, 1000)();
  jest.advanceTimersByTime(1000);
  background.stop();

  expect(kept).toHaveBeenCalledTimes(1);
  expect(cancelled).not.toHaveBeenCalled();
  expect(BackgroundTimer.start).toHaveBeenCalledTimes(1);
  expect(BackgroundTimer.stop).toHaveBeenCalledTimes(1);
});
