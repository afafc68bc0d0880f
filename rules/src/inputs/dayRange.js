import { z } from 'zod';
import { daysBetween } from '../time.js';
import { date } from './fields.js';

/** `from` and `to`, both included, with any more `fields`. A day that is still blank gets only its own message. */
export const dayRange = (
  fields,
  {
    maxDays = 366,
    tooLong = `Choose at most ${maxDays} days`,
    reversed = 'Choose a last day on or after the first',
  } = {},
) =>
  z
    .object({ from: date(), to: date(), ...fields })
    .refine(({ from, to }) => to >= from, { path: ['to'], error: reversed })
    .refine(({ from, to }) => !(daysBetween(from, to) >= maxDays), { path: ['to'], error: tooLong });
