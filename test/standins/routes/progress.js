import { byId } from '@kettlehour/rules/booking/decide';
import { SUBJECTS } from '@kettlehour/rules/events';
import { bodyMetricInput, measureRenameInput, movementInput, prEntryInput } from '@kettlehour/rules/inputs/progress';
import { renamedReadings } from '@kettlehour/rules/progress/body';
import { notFound } from '@kettlehour/rules/refusal';

// A sample: the whole catalogue comes with the migrations.
export const CATALOGUE = [
  ['Back Squat', 'barbell', ['1rm', 'max_weight', 'max_reps'], ['BS']],
  ['Deadlift', 'barbell', ['1rm', 'max_weight', 'max_reps'], ['DL']],
  ['Toes-to-bar', 'gymnastics', ['max_reps'], ['T2B', 'TTB']],
  ['Fran', 'conditioning', ['time'], [], '21-15-9 thrusters and pull-ups'],
].map(([name, category, kinds, aliases, description = ''], index) => {
  const id = `00000000-0000-4000-9000-00000000000${index}`;
  return { id, name, category, kinds, aliases, description, own: false };
});

export const ownRows = ({ world, user }, table) => world[table].filter(({ userId }) => userId === user.id);

export const movementsOf = (call) => [...CATALOGUE, ...ownRows(call, 'movements')];

/** `complete` gives the fields that the server adds to a body. */
const logRoutes = (path, { table, subject, body, complete, list = (call) => ownRows(call, table) }) => {
  const announce = ({ world, user }) => world.changed({ user: user.id }, SUBJECTS.progress);

  const save = (call) => {
    const { world, user, params } = call;
    const earlier = world[table].find(({ id }) => id === params.id);
    if (earlier && earlier.userId !== user.id) throw notFound(subject);
    const row = { ...complete(call, earlier), ...call.body, id: params.id, userId: user.id };
    if (earlier) Object.assign(earlier, row);
    else world[table].push(row);
    announce(call);
    return row;
  };

  const remove = (call) => {
    const { world, params } = call;
    if (!ownRows(call, table).some(({ id }) => id === params.id)) throw notFound(subject);
    world[table] = world[table].filter(({ id }) => id !== params.id);
    world.prEntries = world.prEntries.filter(({ movementId }) => movementId !== params.id);
    announce(call);
  };

  return {
    [`GET ${path}`]: { handle: (call) => ({ items: list(call) }) },
    [`PUT ${path}/:id`]: { body, handle: save },
    [`DELETE ${path}/:id`]: { handle: remove },
  };
};

const renameMeasure = (call) => {
  const { world, user, body } = call;
  const renamed = renamedReadings(ownRows(call, 'bodyMetrics'), body);
  world.bodyMetrics = world.bodyMetrics.map((reading) => byId(renamed, reading.id) ?? reading);
  world.changed({ user: user.id }, SUBJECTS.progress);
  return { renamed: renamed.length };
};

export default {
  'POST /body-metrics/rename': { body: measureRenameInput, handle: renameMeasure },
  ...logRoutes('/movements', {
    table: 'movements',
    subject: 'movement',
    body: movementInput,
    list: movementsOf,
    complete: () => ({ aliases: [], description: '', own: true }),
  }),
  ...logRoutes('/pr-entries', {
    table: 'prEntries',
    subject: 'entry',
    body: prEntryInput,
    complete: (call, earlier) => {
      if (!movementsOf(call).some(({ id }) => id === call.body.movementId)) throw notFound('movement');
      return { note: null, loggedAt: earlier?.loggedAt ?? call.now };
    },
  }),
  ...logRoutes('/body-metrics', {
    table: 'bodyMetrics',
    subject: 'reading',
    body: bodyMetricInput,
    complete: () => ({ label: null }),
  }),
};
