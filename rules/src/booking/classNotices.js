import { hasEnded } from '../classTimes.js';
import { isSameType } from '../planRules.js';
import { dateIn } from '../time.js';
import { notify } from './decide.js';
import { classDate } from './eligibility.js';
import { liveBookingsIn } from './lookups.js';

// Who hears of a change to a class. An edit is the class as it was `before`, and the `session` that it is now.

const membersIn = (state, session) => liveBookingsIn(state, session).flatMap(({ userId }) => userId ?? []);

export const isRetimed = ({ before, session }) =>
  before.start !== session.start || before.durationMin !== session.durationMin;

export const isRetyped = ({ before, session }) => !isSameType(before.type, session.type);

/** Nobody is told of their own doing or of a closed class, and upkeep has notices of its own. */
const tellCoach = (state, session, kind, detail) => {
  const { coachId } = session;
  if (!coachId || session.closed || !state.actorId || coachId === state.actorId) return;
  notify(state, [coachId], kind, session, detail);
};

const tellMembersOfEdit = (state, edit) => {
  const { before, session } = edit;
  const tell = (kind, detail) => notify(state, membersIn(state, session), kind, session, detail);
  if (isRetimed(edit)) tell('class_moved', { previousStart: before.start, durationMin: session.durationMin });
  if (isRetyped(edit)) tell('class_type_changed', { previousType: before.type });
  if (before.coachId !== session.coachId) tell('class_coach_changed', { coachId: session.coachId });
};

const tellCoachesOfEdit = (state, edit) => {
  const { before, session } = edit;
  if (before.coachId !== session.coachId) {
    tellCoach(state, before, 'coaching_unassigned');
    tellCoach(state, session, 'coaching_assigned');
    return;
  }
  const news = {
    ...(before.start !== session.start && { previousStart: before.start }),
    ...(isRetyped(edit) && { previousType: before.type }),
    ...(before.durationMin !== session.durationMin && { durationMin: session.durationMin }),
  };
  if (Object.keys(news).length > 0) tellCoach(state, session, 'coaching_changed', news);
};

export const tellOfEdit = (state, edit) => {
  if (hasEnded(edit.before, state.now) && hasEnded(edit.session, state.now)) return;
  tellMembersOfEdit(state, edit);
  tellCoachesOfEdit(state, edit);
};

/** A class of today that slipped into the past may still be expected. One of an earlier day is only bookkeeping. */
export const tellOfRemoval = (state, session) => {
  if (hasEnded(session, state.now) && classDate(state, session) < dateIn(state.now, state.box.timeZone)) return;
  notify(state, membersIn(state, session), 'class_cancelled', session);
  tellCoach(state, session, 'coaching_cancelled');
};

export const tellOfAddition = (state, session) => {
  if (!hasEnded(session, state.now)) tellCoach(state, session, 'coaching_assigned');
};
