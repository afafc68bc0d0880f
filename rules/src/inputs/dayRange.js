import { z } from 'zod';
import { daysBetween } from '../time.js';
import { date } from './fields.js';

const MAX_DAYS = 366;

/** `from` and `to`, both included, with any more `fields`. A day that is still blank gets only its own message. */
export const dayRange = (fields) =>
  z
    .object({ from: date(), to: date(), ...fields })
    .refine(({ from, to }) => to >= from, { path: ['to'], error: 'Choose a last day on or after the first' })
    .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_DAYS), {
      path: ['to'],
      error: `Choose at most ${MAX_DAYS} days`,
    });
