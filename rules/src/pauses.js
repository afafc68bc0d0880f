import { compareText } from './lists.js';
import { isCounted, lastDay, movedRenewals } from './memberships.js';
import { phrase, spanPhrase } from './phrases.js';
import { checkQuota } from './quotas.js';
import { badInput, notFound, ruleRefusal } from './refusal.js';
import { addDays, daysBetween, includesDay, sharesDays } from './time.js';

// A pause is { id, from, to, note }, with both days included. Adding or ending one gives the `days` in question as
// { from, to }, and the memberships that are `changed`: the paused one, then the renewals behind it.

export const pauseLength = ({ from, to }) => daysBetween(from, to) + 1;

/** The pauses that are running or still to come. */
export const openPauses = ({ pauses }, today) => pauses?.filter(({ to }) => to >= today) ?? [];

/** Outside its membership's dates, a pause would stop no booking, and ending it would take away the wrong days. */
export const requirePausesInside = (memberships, today) => {
  for (const membership of memberships) {
    const lost = openPauses(membership, today).find(
      ({ from, to }) => from < membership.start || to >= lastDay(membership),
    );
    if (lost) {
      const message = phrase`The pause ${spanPhrase(lost)} would fall outside its membership. End that pause first`;
      throw ruleRefusal('pause_in_the_way', message);
    }
  }
};

/** A pass that is renewed early works at once, so only its last day waits behind the one before. */
const followingPasses = (membership, ofPlan, today) =>
  membership.classesLeft > 0
    ? ofPlan.filter(
        (other) =>
          isCounted(other) && other.start <= today && other.start <= membership.end && other.end > membership.end,
      )
    : [];

const movedBy = (shift, membership, ofPlan, today) => {
  if (membership.end == null) return [membership];
  const withNewEnd = (each) => ({ ...each, end: addDays(each.end, shift) });
  const own = withNewEnd(membership);
  const changed = [
    own,
    // A pause may be recorded late, so a renewal that has started since moves too.
    ...movedRenewals(membership, own.end, ofPlan, membership.start),
    ...followingPasses(membership, ofPlan, today).map(withNewEnd),
  ];
  requirePausesInside(changed, today);
  return changed;
};

const ofSamePlan = ({ planId }, memberships) =>
  memberships.filter((each) => each.planId === planId && each.status === 'active');

/** `memberships` are all the member's, and `checkInDates` the days on which this plan paid for a check-in. */
export const addPause = (membership, pause, { memberships, checkInDates, today }) => {
  const { from, to } = pause;
  if (from < membership.start)
    throw badInput({ from: phrase`The membership starts on ${{ dayMonth: membership.start }}` });
  if (from > lastDay(membership))
    throw badInput({ from: phrase`The membership's last day is ${{ dayMonth: membership.end }}` });

  const ofPlan = ofSamePlan(membership, memberships);
  // Passes of one plan run side by side, so each has pauses of its own.
  const others = (isCounted(membership) ? [membership] : ofPlan).flatMap(({ pauses }) => pauses);
  const clash = others.find((other) => sharesDays(other, pause));
  if (clash) throw ruleRefusal('pause_overlap', phrase`It is already paused ${spanPhrase(clash)}`);
  const attended = checkInDates
    .filter((date) => includesDay(pause, date))
    .sort()
    .pop();
  if (attended)
    throw ruleRefusal('pause_covers_check_in', phrase`A pause cannot cover the check-in on ${{ dayMonth: attended }}`);

  const pauses = [...membership.pauses, pause].sort((a, b) => compareText(a.from, b.from));
  checkQuota('pauses', pauses.length);
  return { days: { from, to }, changed: movedBy(pauseLength(pause), { ...membership, pauses }, ofPlan, today) };
};

/** The member can train again from today. A pause that has not had a whole day is removed. */
export const endPause = (membership, pauseId, { memberships, today }) => {
  const pause = membership.pauses.find(({ id }) => id === pauseId);
  if (!pause) throw notFound('pause');
  if (pause.to < today) throw ruleRefusal('pause_over', 'That pause is already over');

  const hasBegun = pause.from < today;
  const days = { from: hasBegun ? today : pause.from, to: pause.to };
  const kept = hasBegun ? [{ ...pause, to: addDays(today, -1) }] : [];
  const pauses = membership.pauses.flatMap((each) => (each === pause ? kept : each));
  const ofPlan = ofSamePlan(membership, memberships);
  return { days, changed: movedBy(-pauseLength(days), { ...membership, pauses }, ofPlan, today) };
};

/** What an admin sees before confirming a change. `bookings` come from `previewCoverage`. */
export const pauseImpact = ({ days, changed: [own, ...renewals] }, bookings) => ({
  ...days,
  end: own.end,
  renewals: renewals.map(({ id, start, end }) => ({ id, start, end })),
  bookings,
});

export const membershipsAfter = (memberships, { changed }) =>
  memberships.map((each) => changed.find(({ id }) => id === each.id) ?? each);
