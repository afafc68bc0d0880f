import { END_BEFORE_START, lastDay } from '../memberships.js';
import { checkQuota } from '../quotas.js';
import { heldRows } from './matching.js';
import { hasDates, isOver, periodReader } from './periods.js';
import { planTargets, unknownPlanReason } from './plans.js';

const wasRemoved = ({ name }) => `${name} was removed from the box. Let them back first`;

const refusalFor = ({ match, isUnsure, details: { name } }) => {
  if (isUnsure) return [`Several people here are called ${name}`, "Grant this on the right one's page"];
  return match?.hasAccount ? [`${name} has an account here`, 'Grant this on their page'] : undefined;
};

/** An import changes no membership, so a row that says something else of one is pointed out. */
const keepHeld = ({ membership: row }, held, today) => {
  const hasSameDates =
    row.importKey === held.importKey || ['start', 'end'].every((day) => !row[day] || row[day] === held[day]);
  const hasSameBalance =
    held.classesLeft === null || (row.classesLeft ?? held.classesLeft) === held.classesLeft || isOver(row, today);
  const warnings = [
    !hasSameDates && `They have ${held.name} at that time already, and its dates stay as they are`,
    !hasSameBalance && `Their ${held.name} keeps its balance of ${held.classesLeft}, not the file's ${row.classesLeft}`,
  ];
  return { warning: warnings.filter(Boolean).join('. ') };
};

/** A row's outcome has the reason that it is `skipped`, or a `warning`, and the `period` of a membership to add. */
const decideRow = ({ line, membership: row }, person, { targets, periodOf, fills, today }) => {
  const target = targets.get(row.planKey);
  const isPast = isOver(row, today);
  // Nobody is kept out for the sake of a membership that is over.
  const leftOut = (cause, remedy) =>
    isPast ? { warning: `${cause}, so this past membership is left out` } : { skipped: `${cause}. ${remedy}` };

  const refusal = refusalFor(person);
  if (refusal) return leftOut(...refusal);
  if (isPast && !hasDates(row)) return leftOut('It has no dates');
  if (target.outcome === 'none') return { target };
  if (!target.plan && !row.plan) return { target, warning: 'It names no plan, so its dates and balance are left out' };
  if (!target.plan) return { target, ...leftOut(unknownPlanReason(target), 'Choose or create one') };

  const sold = (!target.isChosen && row.sold) || target.plan;
  const { period, assumed } = periodOf(row, sold, { end: fills?.end?.[line], classesLeft: fills?.classesLeft?.[line] });
  if (period.end && period.end < period.start) return { target, sold, assumed, skipped: END_BEFORE_START };
  if (row.pauses?.some(({ from, to }) => from < period.start || to >= lastDay(period))) {
    return { target, skipped: 'Its pause lies outside its dates' };
  }
  const isUncounted = row.classesLeft > 0 && !sold.classCount;
  const warning = isUncounted ? `${sold.name} does not count classes, so the balance is left out` : undefined;
  return { target, sold, period, pauses: row.pauses, assumed, warning };
};

// All of one shape, which keeps the passes over 30,000 of them short.
const outcomeOf = (line, isPast, { skipped, warning, target, sold, period, pauses, assumed }) => ({
  line,
  isPast,
  skipped,
  warning,
  target,
  sold,
  period,
  pauses,
  assumed,
});

/**
 * Gives a function from one of the matched `people` and their `own` memberships to what the import does for them:
 * whether they are `isNew` or `isFormer`, and the `outcomes` of their rows.
 * `choices` are the admin's `plans` and `fills`.
 */
export const importDecider = (people, { plans, today, newId }, choices) => {
  const memberships = people.flatMap(({ rows }) => rows.map(({ membership }) => membership)).filter(Boolean);
  const targets = planTargets(memberships, { plans, choices: choices.plans, newId });
  const context = { targets, periodOf: periodReader(today), fills: choices.fills, today };
  const planIdOf = ({ planKey }) => targets.get(planKey).plan?.id;

  return (person, own = []) => {
    const there = heldRows(person.rows, own, { planIdOf, today });
    const outcomes = person.rows.map((row) => {
      const { line, membership, hasLeft } = row;
      if (person.isRemoved) return outcomeOf(line, false, { skipped: wasRemoved(person.details) });
      if (!membership) return outcomeOf(line, hasLeft, {});
      const outcome = there.has(row) ? keepHeld(row, there.get(row), today) : decideRow(row, person, context);
      return outcomeOf(line, isOver(membership, today), outcome);
    });
    checkQuota('memberships', own.length + outcomes.filter(({ period }) => period).length);
    const isTaken = outcomes.some(({ skipped }) => !skipped);
    const isFormer = outcomes.every(({ isPast }) => isPast);
    return { id: person.match?.id ?? newId(), isTaken, isFormer, isNew: isTaken && !person.match, outcomes, ...person };
  };
};

export const additionsOf = ({ outcomes }) => outcomes.filter(({ period }) => period);

/** Those that someone gets a membership of. */
export const newPlansOf = (decided) => {
  const additions = decided.flatMap((person) =>
    additionsOf(person).filter(({ target }) => target.outcome === 'created'),
  );
  return [...new Set(additions.map(({ target }) => target.plan))];
};

/** Whoever a file brings has trained here before, unless it says otherwise. */
export const personToStore = (
  { id, importKey, isFormer, details: { name, email, phone, guest, memberSince } },
  today,
) => ({
  id,
  name,
  email,
  phone,
  guest,
  memberSince: memberSince > today ? today : memberSince,
  veteran: !guest && !(memberSince >= today),
  former: isFormer,
  importKeys: [importKey],
});

/** Each has its plan as it was `sold`, which many share. */
export const membershipsToAdd = ({ id: userId, rows, outcomes }, newId) =>
  outcomes.flatMap(({ target, sold, period, pauses = [] }, index) => {
    if (!period) return [];
    const { importKey } = rows[index].membership;
    const ownPauses = pauses.map((pause) => ({ id: newId(), ...pause, note: null }));
    return { id: newId(), userId, planId: target.plan.id, importKey, sold, pauses: ownPauses, ...period };
  });
