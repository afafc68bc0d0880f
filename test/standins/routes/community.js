import { reviewRefusal } from '@kettlehour/rules/afterClass';
import { byId } from '@kettlehour/rules/booking/decide';
import { classEnd, hasEnded } from '@kettlehour/rules/classTimes';
import { changesInput, withChanges } from '@kettlehour/rules/inputs/changes';
import { reviewInput } from '@kettlehour/rules/inputs/community';
import { podiumOf } from '@kettlehour/rules/leaderboard';
import { monthFor } from '@kettlehour/rules/monthlyRanking';
import { scoreFrom } from '@kettlehour/rules/scores';
import { dateIn, monthOf } from '@kettlehour/rules/time';
import { member, personOf } from '../access.js';
import { bookingsOf } from '../bookingSteps.js';
import { isOf, seatOf, boardEntriesOf } from './results.js';

// Cards and points are worked out at each read, from check-ins and podiums. PRs and closed months need the server.

const classesOf = (world, box) => world.classes.filter(({ boxId }) => boxId === box.id);

const attendeesOf = (world, session) => bookingsOf(world, session).filter(({ status }) => status === 'checked_in');

const cardsOf = (world, session, now) => {
  const { id: sessionId, type, start } = session;
  const faces = attendeesOf(world, session).map(({ userId }) => personOf(world, userId));
  if (faces.length === 0) return [];
  const card = (kind, userId, at, payload) => ({
    id: `${sessionId}.${userId}`,
    kind,
    userId,
    at: new Date(at).toISOString(),
    athlete: personOf(world, userId),
    payload: { sessionId, type, start, ...payload },
  });
  const podium = hasEnded(session, now) ? podiumOf(boardEntriesOf(world, session)) : [];
  const workoutTitle = byId(world.workouts, session.workoutId)?.title;
  const coach = personOf(world, session.coachId);
  return [
    card('checkin', null, start, {
      coach,
      count: faces.length,
      faces: faces.filter(({ id }) => byId(world.users, id).email).slice(0, 3),
    }),
    ...podium.map(({ userId, ...row }, index) => {
      const score = scoreFrom(row);
      return card('podium', userId, classEnd(session), { place: index + 1, workoutTitle, score });
    }),
  ];
};

const applauseOf = (world, itemId, user) => {
  const given = world.cheers.filter((cheer) => cheer.itemId === itemId);
  return { cheers: given.length, cheered: given.some(({ userId }) => userId === user.id) };
};

const showFeed = ({ world, user, box, now }) => ({
  items: classesOf(world, box)
    .flatMap((session) => cardsOf(world, session, now))
    .map((card) => ({ ...card, boxId: box.id, ...applauseOf(world, card.id, user) }))
    .sort((one, other) => other.at.localeCompare(one.at)),
  nextCursor: null,
});

const setCheer =
  (isGiven) =>
  ({ world, user, params }) => {
    world.cheers = world.cheers.filter(({ itemId, userId }) => itemId !== params.id || userId !== user.id);
    if (isGiven) world.cheers.push({ itemId: params.id, userId: user.id });
    return applauseOf(world, params.id, user);
  };

const showMonth = ({ world, user, box, now }) => {
  const month = monthOf(dateIn(now, box.timeZone));
  const classes = classesOf(world, box).filter(({ start }) => dateIn(start, box.timeZone).startsWith(month));
  const countIn = (rowsOf, userId) => classes.flatMap(rowsOf).filter((row) => row.userId === userId).length;
  const tallies = world.members
    .filter(({ boxId }) => boxId === box.id)
    .map(({ userId, monthlyOptIn }) => ({
      userId,
      athlete: personOf(world, userId),
      takesPart: monthlyOptIn,
      checkIns: countIn((session) => attendeesOf(world, session), userId),
      podiums: countIn((session) => podiumOf(boardEntriesOf(world, session)), userId),
      prs: 0,
    }));
  return { month, ...monthFor(user.id, tallies), champion: null };
};

const changeReview = (call) => {
  const current = call.world.reviews.find(isOf(call.params.id, call.user.id));
  return saveReview({ ...call, body: withChanges(reviewInput, current, call.body, 'review') });
};

const removeReview = ({ world, user, params }) => {
  world.reviews = world.reviews.filter((review) => !isOf(params.id, user.id)(review));
};

const saveReview = ({ world, user, params, body, now }) => {
  const session = byId(world.classes, params.id);
  const status = seatOf(world, session, user.id)?.status;
  const refusal = reviewRefusal({ session, status, now, isCoach: session.coachId === user.id });
  if (refusal) throw refusal;
  const isMine = isOf(session.id, user.id);
  const fresh = { id: world.newId(), sessionId: session.id, userId: user.id, coachId: session.coachId, createdAt: now };
  if (!world.reviews.some(isMine)) world.reviews.push(fresh);
  return Object.assign(world.reviews.find(isMine), body);
};

const showReviewPrompt = ({ world, user, box, now }) => {
  const last = classesOf(world, box)
    .filter((session) => hasEnded(session, now) && seatOf(world, session, user.id)?.status === 'checked_in')
    .sort((one, other) => one.start.localeCompare(other.start))
    .pop();
  if (!last || last.coachId === user.id || world.reviews.some(isOf(last.id, user.id))) return { session: null };
  return { session: { id: last.id, type: last.type, start: last.start, coach: personOf(world, last.coachId) } };
};

const classMember = member('classes', 'class');

export default {
  'GET /boxes/:id/feed': { access: member(), handle: showFeed },
  'PUT /feed-items/:id/cheer': { handle: setCheer(true) },
  'DELETE /feed-items/:id/cheer': { handle: setCheer(false) },
  'GET /boxes/:id/month': { access: member(), handle: showMonth },
  'GET /classes/:id/review': {
    access: classMember,
    handle: ({ world, user, params }) => ({ review: world.reviews.find(isOf(params.id, user.id)) ?? null }),
  },
  'PUT /classes/:id/review': { access: classMember, body: reviewInput, handle: saveReview },
  'PATCH /classes/:id/review': { access: classMember, body: changesInput, handle: changeReview },
  'DELETE /classes/:id/review': { access: classMember, handle: removeReview },
  'GET /boxes/:id/review-prompt': { access: member(), handle: showReviewPrompt },
};
