import { partRefusal, resultRefusal } from '@kettlehour/rules/afterClass';
import { byId } from '@kettlehour/rules/booking/decide';
import { setStatus } from '@kettlehour/rules/booking/staff';
import { isSameScore, removalRefusal } from '@kettlehour/rules/coaching/roster';
import { EVENTS } from '@kettlehour/rules/events';
import { boardsQuery, partQuery } from '@kettlehour/rules/inputs/community';
import { anyScoreInput, resultInput, resultRemovalInput, scoreInput } from '@kettlehour/rules/inputs/results';
import { boardFor, summaryFor, withMyNote } from '@kettlehour/rules/leaderboard';
import { notFound, parseInput } from '@kettlehour/rules/refusal';
import { compareScores } from '@kettlehour/rules/scores';
import { dateIn } from '@kettlehour/rules/time';
import { sessionOfScore } from '@kettlehour/rules/timer/sessions';
import { member, personOf, staff, memberOf } from '../access.js';
import { bookingsOf, runChange } from '../bookingSteps.js';
import { clearClassScores, correctClassScores, storeTimerSession } from './timerSessions.js';

export const seatOf = (world, session, userId) =>
  bookingsOf(world, session).find((booking) => booking.userId === userId && booking.status !== 'cancelled');

export const isOf = (sessionId, userId) => (row) => row.sessionId === sessionId && row.userId === userId;

/** With no `workoutId`, that of the main workout. */
export const resultOf = (world, { sessionId, userId, workoutId }) => {
  const partId = workoutId ?? byId(world.classes, sessionId).workoutId;
  return world.results.filter(isOf(sessionId, userId)).find((result) => result.workoutId === partId);
};

export const boardEntriesIn = (world, classes) =>
  world.results.flatMap(({ id, enteredBy, createdAt, note, ...result }) => {
    const session = byId(classes, result.sessionId);
    const boxMember = session && memberOf(world, session.boxId, result.userId);
    if (!boxMember || seatOf(world, session, result.userId)?.status !== 'checked_in') return [];
    const { leaderboardOptIn: isPublic, division } = boxMember;
    return { ...result, isPublic, division, athlete: personOf(world, result.userId) };
  });

export const boardEntriesOf = (world, session, partId = session.workoutId) =>
  boardEntriesIn(world, [session]).filter(({ workoutId }) => workoutId === partId);

const boxToEnterIn = ({ world, user }, sessionId, userId) =>
  (userId === user.id ? member : staff)('classes', 'class')(world, user, sessionId);

const announce = (world, { id: boxId, timeZone }, sessionId) => {
  const date = dateIn(byId(world.classes, sessionId).start, timeZone);
  world.announce({ box: boxId, class: sessionId }, EVENTS.leaderboard, { boxId, sessionId, date });
  world.announce({ box: boxId }, EVENTS.feed, { boxId });
};

export const postResult = (call) => {
  const { world, user, body, now } = call;
  const { sessionId = null, userId = user.id } = body;
  const fresh = {
    id: world.newId(),
    sessionId,
    workoutId: null,
    userId,
    note: null,
    enteredBy: user.id,
    createdAt: now,
  };
  if (!sessionId) {
    const score = parseInput(anyScoreInput, body);
    storeTimerSession(call, { ...sessionOfScore(score, now), id: fresh.id });
    return { ...fresh, ...score };
  }

  const box = boxToEnterIn(call, sessionId, userId);
  const stored = byId(world.classes, sessionId);
  const workoutId = body.workoutId ?? stored.workoutId;
  const session = { ...stored, workout: byId(world.workouts, workoutId) };
  const seat = seatOf(world, session, userId);
  const athleteName = userId !== user.id && personOf(world, userId).name;
  const refusal = resultRefusal({ session, status: seat?.status, now, athleteName, workoutId: body.workoutId });
  if (refusal) throw refusal;
  const score = parseInput(scoreInput({ ...session.workout, ignoreCap: body.ignoreCap }), body);

  runChange({ ...call, box }, (state) => setStatus(state, { bookingId: seat.id, status: 'checked_in' }));
  const result = resultOf(world, { sessionId, userId, workoutId }) ?? fresh;
  if (result === fresh || !isSameScore(result, score)) {
    world.results = [...world.results.filter((other) => other !== result), result];
  }
  if (result !== fresh) correctClassScores(world, result, { note: result.note, ...score });
  Object.assign(result, score, { workoutId, enteredBy: user.id });
  announce(world, box, sessionId);
  return result;
};

const removeResult = (call) => {
  const { world, user, params, query, body } = call;
  const box = boxToEnterIn(call, params.id, params.userId);
  const workoutId = body.workoutId ?? query.workoutId;
  const logged = resultOf(world, { sessionId: params.id, userId: params.userId, workoutId });
  const athleteName = params.userId !== user.id && personOf(world, params.userId).name;
  const refusal =
    partRefusal(byId(world.classes, params.id), workoutId) ?? removalRefusal({ ...body, logged, athleteName });
  if (refusal) throw refusal;
  if (logged) clearClassScores(world, logged);
  world.results = world.results.filter((result) => result !== logged);
  announce(world, box, params.id);
};

const showLeaderboard = ({ world, user, params, query }) => {
  const session = byId(world.classes, params.id);
  const workoutId = query.workoutId ?? session.workoutId;
  if (workoutId && !session.workoutIds.includes(workoutId)) throw notFound('workout');
  const entries = boardEntriesOf(world, session, workoutId);
  const hasPodium = workoutId === session.workoutId;
  const board = boardFor(user.id, entries, byId(world.workouts, workoutId), { hasPodium });
  const own = world.results.filter(isOf(session.id, user.id)).find((result) => result.workoutId === workoutId);
  return withMyNote(board, own?.note);
};

const showBoards = ({ world, user, box, query }) => ({
  items: world.classes
    .filter(
      ({ boxId, start, workoutId }) => boxId === box.id && workoutId && dateIn(start, box.timeZone) === query.date,
    )
    .sort((one, other) => one.start.localeCompare(other.start))
    .map((session) => {
      const { id, type, start, durationMin } = session;
      const workout = byId(world.workouts, session.workoutId);
      return { id, type, start, durationMin, workout, ...summaryFor(user.id, boardEntriesOf(world, session), workout) };
    }),
});

const showMyBest = ({ world, user, params }) => {
  const mine = world.results.filter(({ userId, workoutId }) => userId === user.id && workoutId === params.id);
  return { best: mine.sort(compareScores)[0] ?? null };
};

export default {
  'POST /results': { body: resultInput, handle: postResult },
  'DELETE /classes/:id/results/:userId': {
    query: partQuery,
    body: resultRemovalInput,
    keyed: true,
    handle: removeResult,
  },
  'GET /classes/:id/leaderboard': {
    access: member('classes', 'class'),
    query: partQuery,
    handle: showLeaderboard,
  },
  'GET /boxes/:id/boards': { access: member(), query: boardsQuery, handle: showBoards },
  'GET /workouts/:id/my-best': { access: member('workouts', 'workout'), handle: showMyBest },
};
