import { finish, reopen, repsOf, runState, startRun } from '@kettlehour/rules/timer/engine';
import { sessionOf } from '@kettlehour/rules/timer/sessions';
import { v4 as newId } from 'uuid';
import { create } from 'zustand';
import { phoneDate } from '../utils/dateText';
import { personStore } from './keptStore';
import { queueSession } from './timerSessions';

/** The last `mode`, each mode's last config, and how cues sound. */
export const useTimerSettings = personStore('timerSettings', {
  mode: 'for_time',
  configs: {},
  muted: false,
  speaker: false,
  halfway: false,
  ten: false,
});

/** Only a plan of blocks shows its score type, so no other keeps the one that a workout gave it. */
export const withoutWorkout = (config) => (config.blocks ? config : { ...config, scoreType: undefined });

/** A plan takes work to build, so a named one, which can be had again, does not replace the athlete's own. */
export const rememberTimer = ({ mode, config, title }) => {
  if (title && mode === 'intervals') return;
  useTimerSettings.setState(({ configs }) => ({ mode, configs: { ...configs, [mode]: withoutWorkout(config) } }));
};

const countRepsByRound = ({ run, cuesPassed }) => {
  const { reps, ...kept } = run ?? {};
  return { run: run && { ...kept, roundReps: reps ? [reps] : [] }, cuesPassed };
};

/** The one run, which stays after its end until the athlete has seen it. */
export const useRunStore = personStore('timerRun', { run: null, cuesPassed: 0 }, [countRepsByRound]);

/** The wall clock at the run's latest second or change. */
export const useTick = create(() => ({ now: Date.now() }));

export const sessionOfRun = (run) => sessionOf(run, phoneDate(run.startedAt));

export const beginRun = (timer) =>
  useRunStore.setState({ run: startRun({ ...timer, id: newId() }, Date.now()), cuesPassed: 0 });

export const liveRun = () => {
  const { run } = useRunStore.getState();
  return run?.finishedAt === null ? run : null;
};

/** Applies one of the engine's actions now. A run that is then over goes to the history. */
export const changeRun = (action) => {
  if (!liveRun()) return;
  const now = Date.now();
  let run = action(liveRun(), now);
  if (runState(run, now).phase === 'done') {
    run = finish(run, now);
    // Queued first: were the app closed between the two, the same session would only be saved again.
    queueSession('add', sessionOfRun(run));
  }
  useRunStore.setState({ run });
};

/** The last round's reps come after the horn, when the run is already among the history's `sessions`. */
export const keepRoundReps = (roundReps, sessions) => {
  const run = { ...useRunStore.getState().run, roundReps };
  if (run.finishedAt !== null) {
    const session = sessions.find(({ id }) => id === run.id) ?? sessionOfRun(run);
    queueSession('edit', { ...session, roundReps, repsDone: repsOf(run) });
  }
  useRunStore.setState({ run });
};

export const reopenRun = (run) => {
  if (liveRun()) return;
  queueSession('remove', sessionOfRun(run));
  useRunStore.setState({ run: reopen(run) });
};

export const dropRun = () => useRunStore.setState({ run: null });
