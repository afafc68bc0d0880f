import { runOn, soundOf } from './libraries';
import { pause, resume } from '@kettlehour/rules/timer/engine';
import { configFor } from '@kettlehour/rules/timer/modes';
import { AppState } from 'react-native';
import ForegroundService from 'react-native-background-actions';
import BackgroundTimer from 'react-native-background-timer';
import { background } from '../../src/services/native/background';
import { createCues } from '../../src/services/native/cues';
import { startTicker } from '../../src/services/timerTicker';
import { beginRun, changeRun, dropRun, useTimerSettings } from '../../src/stores/timer';

const TABATA = { mode: 'tabata', config: configFor('tabata', { leadIn: 0, rounds: 1 }) };

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

const turnApp = (state) => {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
};

const start = () => {
  beginRun(TABATA);
  return pass(0);
};

const startAndLock = async (platform) => {
  runOn(platform);
  await start();
  turnApp('background');
};

let stopTicker;

beforeEach(() => {
  jest.useFakeTimers();
  dropRun();
  turnApp('active');
  stopTicker = startTicker({ background, cues: createCues() });
});

// In a block of its own, so that it runs before the platform is set back.
describe('a locked phone', () => {
  afterEach(() => stopTicker());

  test('Android has its media service from the start until the horn has rung out, and no loop', async () => {
    runOn('android');
    expect(ForegroundService.isRunning()).toBe(false);
    await start();
    turnApp('background');
    await pass(31_700);

    expect(ForegroundService.start.mock.calls).toEqual([
      [
        expect.any(Function),
        expect.objectContaining({ taskTitle: 'Workout timer', foregroundServiceType: ['mediaPlayback'] }),
      ],
    ]);
    expect(soundOf('horn').isPlaying).toBe(true);
    expect(soundOf('quiet')).toBeUndefined();
    expect(ForegroundService.isRunning()).toBe(true);
    expect(BackgroundTimer.stop).not.toHaveBeenCalled();

    await pass(300);
    expect(soundOf('horn').release).toHaveBeenCalledTimes(1);
    expect(ForegroundService.isRunning()).toBe(false);
    expect(BackgroundTimer.stop).toHaveBeenCalledTimes(1);
  });

  test('a hidden Android app waits until it is visible to start the service', async () => {
    runOn('android');
    turnApp('background');
    await start();
    expect(ForegroundService.start).not.toHaveBeenCalled();

    turnApp('active');
    expect(ForegroundService.start).toHaveBeenCalledTimes(1);
  });

  test('a service that Android refused is asked for again when the app is next visible', async () => {
    ForegroundService.start.mockRejectedValueOnce(new Error('Not allowed'));
    await startAndLock('android');
    expect(ForegroundService.isRunning()).toBe(false);

    turnApp('active');
    expect(ForegroundService.isRunning()).toBe(true);
  });

  test('a run that goes on while the last service is still stopping gets a new one', async () => {
    runOn('android');
    await start();
    stopTicker();
    stopTicker = startTicker({ background, cues: createCues() });

    expect(ForegroundService.start).toHaveBeenCalledTimes(2);
  });

  test('an iPhone loops from the start until the horn has rung out, with no service', async () => {
    await startAndLock('ios');
    expect(soundOf('quiet').setNumberOfLoops).toHaveBeenCalledWith(-1);
    expect(soundOf('quiet').isPlaying).toBe(true);

    await pass(31_700);
    expect(soundOf('horn').isPlaying).toBe(true);
    expect(soundOf('quiet').pause).not.toHaveBeenCalled();

    await pass(300);
    expect(soundOf('quiet').isPlaying).toBe(false);
    expect(ForegroundService.start).not.toHaveBeenCalled();
  });

  test('a loop that a call has paused plays again within a second, and is what a call’s end would resume', async () => {
    await startAndLock('ios');
    soundOf('quiet').isPlaying = false;
    await pass(1000);
    expect(soundOf('quiet').isPlaying).toBe(true);

    await pass(19_000);
    const lastPlayed = (name) => soundOf(name).play.mock.invocationCallOrder.at(-1);
    expect(lastPlayed('quiet')).toBeGreaterThan(lastPlayed('rest'));
  });

  test.each([
    ['muted', () => useTimerSettings.setState({ muted: true }), () => useTimerSettings.setState({ muted: false })],
    ['paused', () => changeRun(pause), () => changeRun(resume)],
  ])('an iPhone plays nothing while the run is %s', async (_, silence, restore) => {
    await startAndLock('ios');
    silence();
    await pass(2000);
    expect(soundOf('quiet').isPlaying).toBe(false);
    expect(soundOf('quiet').setNumberOfLoops).toHaveBeenLastCalledWith(0);

    restore();
    await pass(1000);
    expect(soundOf('quiet').setNumberOfLoops).toHaveBeenLastCalledWith(-1);
    expect(soundOf('quiet').isPlaying).toBe(true);
  });

  test('a run that starts while the last horn rings keeps the service and the sounds, until signing out', async () => {
    await startAndLock('android');
    await pass(30_500);
    await start();
    await pass(20_000);
    expect(soundOf('rest').play).toHaveBeenCalledTimes(2);
    expect(ForegroundService.stop).not.toHaveBeenCalled();

    stopTicker();
    await pass(0);
    expect(soundOf('rest').release).toHaveBeenCalledTimes(1);
    expect(ForegroundService.isRunning()).toBe(false);
  });
});
