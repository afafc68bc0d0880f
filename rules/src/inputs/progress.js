import { z } from 'zod';
import { ENTRY_KINDS, KINDS, MOVEMENT_KINDS } from '../progress/kinds.js';
import { CATEGORIES } from '../progress/movements.js';
import { badInput } from '../refusal.js';
import { LOAD_UNITS } from '../sets.js';
import { date, id, line, oneOf, optional, scoreTime, whole } from './fields.js';
import { amount, LOADS, meters } from './figures.js';
import { fileImportInput, formChoice } from './files.js';

const PR_VALUES = {
  ...LOADS,
  reps: whole(1, 5000),
  s: scoreTime(24 * 3600),
  m: meters(1),
  cal: whole(1, 99999),
};

const BODY_VALUES = {
  weight: { kg: amount(20, 400), lb: amount(44, 880) },
  body_fat: { '%': amount(1, 75) },
  other: {
    cm: amount(0.1, 300),
    in: amount(0.1, 120),
    kg: amount(0.1, 400),
    lb: amount(0.1, 880),
    '%': amount(0.1, 100),
    bpm: whole(20, 250),
  },
};

export const bodyUnitsOf = (kind) => Object.keys(BODY_VALUES[kind]);

/** The kind decides which units are allowed, and the unit which values. */
const byKindAndUnit = (kinds, unitsOf, fieldsOf) =>
  z.discriminatedUnion(
    'kind',
    kinds.map((kind) =>
      z.discriminatedUnion(
        'unit',
        unitsOf(kind).map((unit) =>
          z.object({ kind: z.literal(kind), unit: z.literal(unit), date: date(), ...fieldsOf(kind, unit) }),
        ),
        `Choose a unit: ${unitsOf(kind).join(', ')}`,
      ),
    ),
    'Choose what was measured',
  );

export const prEntryInput = byKindAndUnit(
  ENTRY_KINDS,
  (kind) => KINDS[kind].units,
  (_kind, unit) => ({
    movementId: id('a movement'),
    value: PR_VALUES[unit],
    rx: z.boolean('Choose Rx or scaled').default(true),
    note: optional(line('a note', 140)),
  }),
);

const measureName = line('a name', 40);

export const bodyMetricInput = byKindAndUnit(Object.keys(BODY_VALUES), bodyUnitsOf, (kind, unit) => ({
  value: BODY_VALUES[kind][unit],
  ...(kind === 'other' && { label: measureName }),
}));

export const measureRenameInput = z.object({
  from: measureName,
  unit: oneOf(bodyUnitsOf('other'), 'a unit'),
  label: measureName,
});

export const movementInput = z.object({
  name: line('a name', 60),
  category: oneOf(CATEGORIES, 'a category'),
  kinds: z
    .array(oneOf(MOVEMENT_KINDS, 'what to track'), 'Choose what to track')
    .min(1, 'Choose what to track')
    .transform((chosen) => MOVEMENT_KINDS.filter((kind) => chosen.includes(kind))),
});

export const logbookChangesQuery = z.object({ after: whole(0, Number.MAX_SAFE_INTEGER).default(0) });

export const logbookImportInput = fileImportInput.extend({ unit: optional(formChoice(LOAD_UNITS, 'kg or lb')) });

export const refuseFuture = (entry, today) => {
  if (entry.date > today) throw badInput({ date: 'Choose today or an earlier day' });
};
