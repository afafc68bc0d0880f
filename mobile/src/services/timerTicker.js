import { dueCue } from '@kettlehour/rules/timer/cues';
import { finish, isPaused, msToNextSecond, runState } from '@kettlehour/rules/timer/engine';
import { changeRun, liveRun, useRunStore, useTick, useTimerSettings } from '../stores/timer';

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
    keepAwake(Boolean(run) && !isPaused(run));
    if (isAwake) cancelWake = background.after(tick, now + msToNextSecond(run, now) - Date.now());
    useTick.setState({ now });
    return run ? openCues() : closeCues();
  };

  const stops = [
    useRunStore.subscribe(({ run }, before) => run !== before.run && tick()),
    useTimerSettings.subscribe(({ speaker }, before) => speaker !== before.speaker && tick()),
    () => cancelWake?.(),
    () => keepAwake(false),
    closeCues,
  ];
  tick();
  return () => stops.forEach((stop) => stop());
};
