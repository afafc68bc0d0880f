import { z } from 'zod';
import { daysBetween } from '../time.js';
import { changesInput } from './changes.js';
import { date, impactToken, whole } from './fields.js';

export const programmingQuery = z.object({ from: date() });

export const dayChangeInput = changesInput.extend({ date: date() });

// A copy onto its own days would copy something else when repeated.
export const copyInput = z
  .object({ from: date(), to: date(), days: whole(1, 7), impactToken })
  .refine(({ from, to, days }) => Math.abs(daysBetween(from, to)) >= days, {
    path: ['to'],
    error: 'Choose days other than those being copied',
  });
