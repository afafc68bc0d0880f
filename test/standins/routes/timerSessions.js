import { byId } from '@kettlehour/rules/booking/decide';
import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { requireResultFits, timerSessionInput } from '@kettlehour/rules/inputs/timer';
import { timedPartId } from '@kettlehour/rules/parts';
import { notFound } from '@kettlehour/rules/refusal';
import { notedScoreFrom } from '@kettlehour/rules/scores';
import { isSamePart, leadersOf, newestFirst, sessionThatTimed } from '@kettlehour/rules/timer/history';
import { workoutKeyOf } from '@kettlehour/rules/timer/sessions';

const ownSessions = ({ world, user }) => world.timerSessions.filter(({ userId }) => userId === user.id);

const isOwnInPart = (one, other) => one.userId === other.userId && isSamePart(one, other);

const sessionsIn = (world, part) => world.timerSessions.filter((session) => isOwnInPart(session, part));

export const clearClassScores = (world, result) => {
  for (const session of sessionsIn(world, result)) session.result = null;
};

export const correctClassScores = (world, result, score) => {
  for (const session of sessionsIn(world, result)) if (isSameScore(session.result, result)) session.result = score;
};

const viewOf = (world, session) => {
  const logged = world.results.find((result) => isOwnInPart(result, session));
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
  const linked = byId(call.world.classes, session.sessionId);
  session.workoutId = linked ? timedPartId(linked, session.workoutId) : null;
  if (!linked) session.sessionId = null;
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
  items: historyOf(call).filter((session) =>
    ['mode', 'workoutKey'].every((name) => session[name] === (call.query?.[name] ?? session[name])),
  ),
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
