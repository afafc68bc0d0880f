import { groupBy } from '../lists.js';
import { additionsOf } from './decide.js';

const MOST_PEOPLE_SHOWN = 500;

const inOrder = (list) => list.sort((one, other) => one.line - other.line);

const reasons = (outcomes, kind) =>
  outcomes.filter((outcome) => outcome[kind]).map((outcome) => ({ line: outcome.line, reason: outcome[kind] }));

const namesakeWarning = ({ details, outcomes }) => ({
  line: outcomes.find(({ skipped }) => !skipped).line,
  reason: `Another ${details.name} is here already. If they are one person, merge them afterwards`,
});

/** What was left out in reading a row matters only if the row adds something. */
const warningsOf = (file, decided, outcomes) => {
  const idle = decided.flatMap((each) =>
    each.outcomes.filter(({ skipped, period }) => skipped || !(each.isNew || period)),
  );
  const idleLines = new Set([...idle, ...file.skipped].map(({ line }) => line));
  return inOrder([
    ...file.warnings.filter(({ line }) => !idleLines.has(line)),
    ...reasons(outcomes, 'warning'),
    ...decided.filter(({ isNew, hasNamesake }) => isNew && hasNamesake).map(namesakeWarning),
  ]);
};

const isCurrent = ({ isPast }) => !isPast;

/** Those in use now come first, and stay in their place as they are chosen. */
const plansOf = (outcomes) =>
  [...groupBy(outcomes, ({ target }) => target)]
    .filter(([target]) => target)
    .sort(([, one], [, other]) => other.some(isCurrent) - one.some(isCurrent))
    .map(([{ name, outcome, plan }, rows]) => ({
      name,
      outcome,
      planName: plan?.name ?? null,
      rows: rows.length,
      skipped: rows.filter(({ skipped }) => skipped).length,
    }));

const missingOf = (decided, field) =>
  inOrder(
    decided.flatMap(({ details: { name }, outcomes }) =>
      outcomes
        .filter(({ assumed }) => assumed?.[field])
        .map(({ line, sold, assumed }) => ({ line, name, plan: sold.name, assumed: assumed[field] })),
    ),
  );

const personView = (person) => ({
  name: person.details.name,
  email: person.details.email ?? null,
  isNew: person.isNew,
  memberships: additionsOf(person).map(({ sold: { name }, period: { status, start, end, classesLeft } }) => ({
    name,
    status,
    start,
    end,
    classesLeft,
  })),
});

export const isChanged = (person) => person.isNew || additionsOf(person).length > 0;

/** The answer to an import, and to its preview. */
export const importReport = (file, decided) => {
  const outcomes = decided.flatMap((person) => person.outcomes);
  return {
    added: decided.filter(({ isNew }) => isNew).length,
    alreadyThere: decided.filter(({ isTaken, isNew }) => isTaken && !isNew).length,
    former: decided.filter(({ isNew, isFormer }) => isNew && isFormer).length,
    memberships: outcomes.filter(({ period }) => period).length,
    skipped: inOrder([...file.skipped, ...reasons(outcomes, 'skipped')]),
    warnings: warningsOf(file, decided, outcomes),
    missing: { classesLeft: missingOf(decided, 'classesLeft'), end: missingOf(decided, 'end') },
    plans: plansOf(outcomes),
    people: decided.filter(isChanged).slice(0, MOST_PEOPLE_SHOWN).map(personView),
    headings: file.headings,
    columns: file.columns,
  };
};
