import { byId } from '@kettlehour/rules/booking/decide';
import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { requireResultFits, timerSessionInput } from '@kettlehour/rules/inputs/timer';
import { notFound } from '@kettlehour/rules/refusal';
import { notedScoreFrom } from '@kettlehour/rules/scores';
import { leadersOf, newestFirst, sessionThatTimed } from '@kettlehour/rules/timer/history';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';

const ownSessions = ({ world, user }) => world.timerSessions.filter(({ userId }) => userId === user.id);

const sessionsIn = (world, { sessionId, userId }) =>
  world.timerSessions.filter((session) => session.sessionId === sessionId && session.userId === userId);

export const clearClassScores = (world, result) => {
  for (const session of sessionsIn(world, result)) session.result = null;
};

export const correctClassScores = (world, result, score) => {
  for (const session of sessionsIn(world, result)) if (isSameScore(session.result, result)) session.result = score;
};

const viewOf = (world, session) => {
  const logged = world.results.find(
    ({ sessionId, userId, workoutId }) =>
      sessionId === session.sessionId &&
      userId === session.userId &&
      workoutId === byId(world.classes, sessionId).workoutId,
  );
  const isOwn = logged && sessionThatTimed(sessionsIn(world, session), logged) === session;
  return {
    ...session,
    workoutKey: workoutKeyOf(session),
    classResult: isOwn ? notedScoreFrom(logged) : null,
  };
};

const historyOf = (call) =>
  ownSessions(call)
    .map((session) => viewOf(call.world, session))
    .sort(newestFirst);

const replace = ({ world, user }, id, ...sessions) => {
  world.timerSessions = [
    ...world.timerSessions.filter((kept) => kept.userId !== user.id || kept.id !== id),
    ...sessions,
  ];
  world.changed({ user: user.id }, SUBJECTS.timerSessions);
};

export const storeTimerSession = (call, fields) => {
  const session = { ...fields, userId: call.user.id, date: fields.date ?? fields.at.slice(0, 10) };
  if (!byId(call.world.classes, session.sessionId)) session.sessionId = null;
  else if (session.result) clearClassScores(call.world, session);
  replace(call, session.id, session);
  return viewOf(call.world, session);
};

const save = (call) => {
  const { ignoreCap, ...session } = call.body;
  if (!ignoreCap) requireResultFits(session, byId(historyOf(call), call.params.id));
  return storeTimerSession(call, { ...session, ...call.params });
};

const remove = (call) => {
  if (!ownSessions(call).some(({ id }) => id === call.params.id)) throw notFound('timer session');
  replace(call, call.params.id);
};

const list = (call) => ({
  items: historyOf(call).filter(({ mode }) => mode === (call.query?.mode ?? mode)),
  nextCursor: null,
});

const summarise = (call) => {
  const sessions = historyOf(call);
  const totals = [...new Set(sessions.map(({ mode }) => mode))].sort().map((mode) => {
    const ofMode = sessions.filter((session) => session.mode === mode);
    return { mode, sessions: ofMode.length, seconds: ofMode.reduce((sum, { elapsedSec }) => sum + elapsedSec, 0) };
  });
  return { totals, leaders: leadersOf(sessions).flat() };
};

export default {
  'GET /timer-sessions': { handle: list },
  'GET /timer-sessions/summary': { handle: summarise },
  'PUT /timer-sessions/:id': { body: timerSessionInput, handle: save },
  'DELETE /timer-sessions/:id': { handle: remove },
};
