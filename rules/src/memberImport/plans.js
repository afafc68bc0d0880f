import { groupBy } from '../lists.js';
import { notFound } from '../refusal.js';
import { searchKey } from '../typed.js';

export const planKey = (name) => searchKey(name.replace(/×/g, 'x')) || name;

const narrowed = (plans, keep) => (plans.some(keep) ? plans.filter(keep) : plans);

const chosenTarget = ({ planId, create }, plans, newId) => {
  if (create) return { outcome: 'created', plan: { ...create, id: newId() } };
  if (!planId) return { outcome: 'none' };
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) throw notFound('plan');
  return { outcome: 'matched', plan };
};

/** A plan is made unasked only where the file describes it whole, as our own does. It is not put on sale. */
const foundTarget = (memberships, alike, newId) => {
  const onSale = narrowed(alike, ({ archived }) => !archived);
  const found = narrowed(onSale, ({ name }) => name === memberships[0].plan);
  const { sold } = memberships.reduce((latest, each) => (each.sold && !(each.start < latest.start) ? each : latest));
  if (found.length === 1 || (sold && found.length > 1)) return { outcome: 'matched', plan: found[0] };
  return sold ? { outcome: 'created', plan: { ...sold, id: newId() } } : { outcome: 'unknown', found: found.length };
};

/**
 * A Map from the key of each plan name in a file's `memberships` to what it stands for: the `plan` that is `matched`
 * or `created`, `none` by the admin's choice, or `unknown`.
 */
export const planTargets = (memberships, { plans, choices, newId }) => {
  const ofBox = groupBy(plans, ({ name }) => planKey(name));
  const chosen = new Map(choices?.map((choice) => [planKey(choice.name), choice]));
  return new Map(
    [...groupBy(memberships, (membership) => membership.planKey)].map(([key, named]) => {
      const isChosen = chosen.has(key);
      const target = isChosen
        ? chosenTarget(chosen.get(key), plans, newId)
        : foundTarget(named, ofBox.get(key) ?? [], newId);
      return [key, { name: named[0].plan, isChosen, ...target }];
    }),
  );
};

export const unknownPlanReason = ({ name, found }) =>
  `The box has ${found > 1 ? 'more than one plan' : 'no plan'} called "${name}"`;
