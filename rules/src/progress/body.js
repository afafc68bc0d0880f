import { groupBy } from '../lists.js';
import { searchKey } from '../typed.js';
import { inDateOrder } from './logs.js';
import { dimensionOf } from './units.js';

/** Readings with one key share a graph: "Waist" in cm and "waist" in inches do. */
export const measureKey = ({ kind, label, unit }) =>
  kind === 'other' ? `${searchKey(label)} ${dimensionOf(unit)}` : kind;

/** Weight, body fat and then each named measure, with the `unit` of its latest reading and its `readings`, oldest first. */
export const measuresOf = (log, weightUnit) => {
  const parts = new Map([['weight', []], ['body_fat', []], ...groupBy(log, measureKey)]);
  return [...parts].map(([key, part]) => {
    const readings = inDateOrder(part);
    const latest = readings[readings.length - 1];
    if (!latest) return { key, kind: key, label: null, unit: key === 'weight' ? weightUnit : '%', readings };
    return { key, kind: latest.kind, label: latest.label, unit: latest.unit, readings };
  });
};
