import { groupBy } from '../lists.js';
import { badInput } from '../refusal.js';
import { searchKey } from '../typed.js';
import { inDateOrder } from './logs.js';
import { dimensionOf } from './units.js';

const BUILT_IN = [
  { kind: 'weight', name: 'Body weight', dimension: 'mass', units: 'kg or lb' },
  { kind: 'body_fat', name: 'Body fat', dimension: '%', units: '%' },
];

const BUILT_IN_BY_NAME = new Map(BUILT_IN.map((measure) => [searchKey(measure.name), measure]));

/** Readings with one key share a graph: "Waist" in cm and "waist" in inches do, as do a weight and a "Body weight". */
export const measureKey = ({ kind, label, unit }) => {
  if (kind !== 'other') return kind;
  const [name, dimension] = [searchKey(label), dimensionOf(unit)];
  const builtIn = BUILT_IN_BY_NAME.get(name);
  return builtIn?.dimension === dimension ? builtIn.kind : `${name} ${dimension}`;
};

/** The kind that a typed name stands for. Refuses a built-in name with a unit that would give it a second graph. */
export const kindNamed = ({ label, unit }) => {
  const builtIn = BUILT_IN_BY_NAME.get(searchKey(label));
  if (builtIn && builtIn.dimension !== dimensionOf(unit)) {
    throw badInput({ label: `${builtIn.name} is measured in ${builtIn.units}` });
  }
  return builtIn?.kind ?? 'other';
};

/** The readings of the measure that is named `from` and takes `unit`, under their new `label`. */
export const renamedReadings = (log, { from, unit, label }) => {
  const key = measureKey({ kind: 'other', label: from, unit });
  return log
    .filter((reading) => reading.kind === 'other' && measureKey(reading) === key)
    .map((reading) => ({ ...reading, label }));
};

/** Weight, body fat and then each named measure, with the `unit` of its latest reading and its `readings`, oldest first. */
export const measuresOf = (log, weightUnit) => {
  const parts = new Map([['weight', []], ['body_fat', []], ...groupBy(log, measureKey)]);
  return [...parts].map(([key, part]) => {
    const readings = inDateOrder(part);
    const latest = readings[readings.length - 1];
    const unit = latest?.unit ?? (key === 'weight' ? weightUnit : '%');
    const isBuiltIn = BUILT_IN.some(({ kind }) => kind === key);
    return { key, kind: isBuiltIn ? key : 'other', label: isBuiltIn ? null : latest.label, unit, readings };
  });
};
