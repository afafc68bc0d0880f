import { resultRefusal } from '@kettlehour/rules/afterClass';
import { partOf, timedPartId } from '@kettlehour/rules/parts';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { finish, runState } from '@kettlehour/rules/timer/engine';
import { useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import i18n from '../i18n';
import { confirm } from '../stores/messages';
import { openScreen } from '../stores/place';
import { beginRun, changeRun, liveRun, useRunStore, useTick } from '../stores/timer';
import { timerName } from '../utils/timerText';
import { useMe } from './me';

export const useRun = () => useRunStore(({ run }) => run);

/** The named parts of the run's state. A tick redraws only those whose parts it changed. */
export const useRunState = (run, ...names) =>
  useTick(
    useShallow(({ now }) => {
      const state = runState(run, now);
      return Object.fromEntries(names.map((name) => [name, state[name]]));
    }),
  );

/** Starts a timer and shows it. False if the athlete would rather keep the one that is running. */
export const startTimer = async (timer) => {
  const running = liveRun();
  if (running && runState(running, Date.now()).phase !== 'lead_in') {
    const agreed = await confirm({
      title: i18n.t('timer.replace.title', { name: timerName(running) }),
      message: i18n.t('timer.replace.message'),
      yes: i18n.t('timer.replace.yes'),
      kind: 'main',
    });
    if (!agreed) return false;
    changeRun(finish);
  }
  beginRun(timer);
  openScreen('TimerRun');
  return true;
};

/** Why I cannot log a result for this class, or this `partOf` one, now, if there is a reason. */
export const myResultRefusal = (part, now) =>
  resultRefusal({ session: part, status: part.myBooking?.status, now, workoutId: part.workoutId });

/** Gives the `partOf` a class that a run or a session is linked to, as the phone knows it. */
export const useLinkedPart = () => {
  const queryClient = useQueryClient();
  return ({ sessionId, workoutId }) => {
    const linked = sessionId && queryClient.getQueryData(queryKeys.class(sessionId));
    return linked && partOf(linked, timedPartId(linked, workoutId));
  };
};

/**
 * Gives the [name, params] of a session's Result entry: its class's, unless that would refuse it, or else the solo one.
 * A coach who timed a class for others enters their results on its roster.
 */
export const useResultRoute = () => {
  const linkedPart = useLinkedPart();
  const { box, mode } = useMe();
  return (session) => {
    const { sessionId, workoutId, classResult } = session;
    const linked = linkedPart(session);
    const params = linked?.workoutIds.length === 1 ? { sessionId } : { sessionId, workoutId };
    if (classResult) return ['ResultEntry', params];
    if (mode === 'coach' && linked?.boxId === box.id && !linked.myBooking) return ['Roster', params];
    const refusal = linked && myResultRefusal(linked, Date.now());
    if (!sessionId || refusal) return ['TimerResult', { session, reason: refusal?.message }];
    return ['ResultEntry', { ...params, timed: session }];
  };
};
