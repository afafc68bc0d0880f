import { z } from 'zod';
import { daysBetween } from '../time.js';
import { classScopeInput } from './classes.js';
import { date, line } from './fields.js';

const MAX_CLOSURE_DAYS = 366;

export const closureInput = z
  .object({ from: date(), to: date(), reason: line('a reason', 100), impactToken: classScopeInput.shape.impactToken })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: 'Choose a last day on or after the first' })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_CLOSURE_DAYS, {
    path: ['to'],
    error: `Choose at most ${MAX_CLOSURE_DAYS} days`,
  });
