import { byId } from '@kettlehour/rules/booking/decide';
import { cancelledByCheckIn } from '@kettlehour/rules/booking/lateCheckIn';
import { withLookups } from '@kettlehour/rules/booking/lookups';
import { draftEntriesOf, draftView } from '@kettlehour/rules/coaching/drafts';
import { replaceRefusal } from '@kettlehour/rules/coaching/roster';
import { SUBJECTS } from '@kettlehour/rules/events';
import { draftInput, rosterResultInput } from '@kettlehour/rules/inputs/coaching';
import { notedScoreFrom } from '@kettlehour/rules/scores';
import { memberOf, personOf, staff } from '../access.js';
import { stateOf } from '../bookingSteps.js';
import { partsOf, rosterOf } from './classes.js';
import { postResult, resultOf } from './results.js';

const classStaff = staff('classes', 'class');

const scoreOf = (world, sessionId, userId, workoutId) => {
  const result = resultOf(world, { sessionId, userId, workoutId });
  return result ? notedScoreFrom(result) : null;
};

const scoresOf = (world, session, userId) =>
  Object.fromEntries(
    session.workoutIds.map((id) => [id, scoreOf(world, session.id, userId, id)]).filter(([, score]) => score),
  );

const showRoster = (call) => {
  const { world, params } = call;
  const session = byId(world.classes, params.id);
  const earlier = world.classes.filter(({ boxId, start }) => boxId === session.boxId && start < session.start);
  const visits = world.bookings.filter(({ status, sessionId }) => status === 'checked_in' && byId(earlier, sessionId));
  const state = withLookups(stateOf(call));
  return {
    items: rosterOf(call, session).map((row) => ({
      ...row,
      classesLeft: byId(world.memberships, row.membershipId)?.classesLeft ?? null,
      checkInCancels: cancelledByCheckIn(state, row.id),
      firstClass: !visits.some(({ userId }) => userId === row.userId),
      result: scoreOf(world, session.id, row.userId),
      results: scoresOf(world, session, row.userId),
      division: memberOf(world, session.boxId, row.userId)?.division ?? null,
      latestNote: null,
    })),
    parts: partsOf(world, session),
  };
};

const postFromRoster = (call) => {
  const { world, body } = call;
  const { id: sessionId, userId } = call.params;
  const logged = scoreOf(world, sessionId, userId, body.workoutId);
  const refusal = replaceRefusal({ ...body, logged, athleteName: personOf(world, userId).name });
  if (refusal) throw refusal;
  return postResult({ ...call, body: { ...body, ...body.score, sessionId, userId } });
};

const draftOf = ({ world, user, params }) =>
  world.drafts.find(({ sessionId, coachId }) => sessionId === params.id && coachId === user.id) ?? {
    sessionId: params.id,
    coachId: user.id,
    entries: [],
  };

const showDraft = (call) => draftView(draftOf(call), draftOf(call).entries);

const saveDraft = (call) => {
  const { world, box, user, body } = call;
  const draft = draftOf(call);
  if (!world.drafts.includes(draft)) world.drafts.push(draft);
  const entries = body.data.entries.filter(({ userId }) => memberOf(world, box.id, userId));
  draft.entries = draftEntriesOf(byId(world.classes, draft.sessionId), draft.entries, entries);
  world.changed({ user: user.id }, SUBJECTS.drafts);
  return showDraft(call);
};

const showOpenDrafts = ({ world, box, user }) => ({
  items: world.drafts.flatMap((draft) => {
    const { id, boxId, type, start, workoutId, workoutIds } = byId(world.classes, draft.sessionId) ?? {};
    const entries = draft.entries.filter(({ values }) => values);
    const isOpen = boxId === box.id && draft.coachId === user.id && entries.length > 0;
    return isOpen ? { session: { id, boxId, type, start, workoutId, workoutIds }, entries } : [];
  }),
});

export default {
  'GET /classes/:id/roster': { access: classStaff, handle: showRoster },
  'PUT /classes/:id/results/:userId': {
    access: classStaff,
    body: rosterResultInput,
    keyed: true,
    handle: postFromRoster,
  },
  'GET /classes/:id/draft': { access: classStaff, handle: showDraft },
  'PUT /classes/:id/draft': { access: classStaff, body: draftInput, handle: saveDraft },
  'GET /boxes/:id/drafts': { access: staff(), handle: showOpenDrafts },
};
