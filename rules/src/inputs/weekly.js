import { z } from 'zod';
import { weekdays } from './classes.js';
import { dayRange } from './dayRange.js';
import { oneOf, optional } from './fields.js';

export const weeklyInput = z.object({ weekdays: optional(weekdays()) });

export const stopWeeklyInput = z.object({ booked: oneOf(['keep', 'cancel'], 'keep or cancel').default('keep') });

export const awayInput = dayRange();
