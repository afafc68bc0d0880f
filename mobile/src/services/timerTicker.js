import { dueCue } from '@kettlehour/rules/timer/cues';
import { finish, isPaused, msToNextSecond, runState } from '@kettlehour/rules/timer/engine';
import { changeRun, liveRun, useRunStore, useTick, useTimerSettings } from '../stores/timer';

/** Longer than the horn. Android also kills an app that stops its foreground service straight after starting it. */
const RING_OUT_MS = 2000;

/** Wakes on each second of the run to play its cue, move the clock and notice the end. Returns the stop. */
export const startTicker = ({ cues, background }) => {
  let cancelWake;
  let isAwake = false;
  let openedWith = null;
  let isLoaded = false;

  const keepAwake = (wanted) => {
    if (wanted !== isAwake) background[wanted ? 'start' : 'stop']();
    isAwake = wanted;
  };

  const openCues = async () => {
    const { speaker } = useTimerSettings.getState();
    if (openedWith?.speaker === speaker) return;
    const options = { speaker };
    openedWith = options;
    await cues.open(options);
    if (openedWith !== options) return;
    isLoaded = true;
    tick();
  };

  const closeCues = () => {
    if (openedWith) cues.close();
    openedWith = null;
    isLoaded = false;
  };

  const sleep = () => {
    cues.holdAudio(false);
    if (!liveRun()) closeCues();
    keepAwake(false);
  };

  const playDueCue = (now) => {
    const { run, cuesPassed } = useRunStore.getState();
    if (!run || !isLoaded) return;
    const settings = useTimerSettings.getState();
    const { cue, passed } = dueCue(run, now, cuesPassed, settings);
    if (cue) cues.play(cue, { muted: settings.muted });
    if (passed !== cuesPassed) useRunStore.setState({ cuesPassed: passed });
  };

  const tick = () => {
    cancelWake?.();
    const now = Date.now();
    const run = liveRun();
    playDueCue(now);
    // Finishing changes the run, which ticks again.
    if (run && runState(run, now).phase === 'done') return changeRun(finish);
    if (run && !isPaused(run)) {
      keepAwake(true);
      cues.holdAudio(!useTimerSettings.getState().muted);
      cancelWake = background.after(tick, now + msToNextSecond(run, now) - Date.now());
    } else if (openedWith) {
      cancelWake = background.after(sleep, RING_OUT_MS);
    }
    useTick.setState({ now });
    return run && openCues();
  };

  const stops = [
    useRunStore.subscribe(({ run }, before) => run !== before.run && tick()),
    useTimerSettings.subscribe(({ speaker }, before) => speaker !== before.speaker && tick()),
    () => cancelWake?.(),
    closeCues,
    () => keepAwake(false),
  ];
  tick();
  return () => stops.forEach((stop) => stop());
};
