import { z } from 'zod';
import { flag, id, optional } from './fields.js';

export const undoRenewalInput = z.object({ cancelBookings: flag().default(false) });

/** With no plan, a membership that the athlete already holds pays. */
export const settleInput = z.object({ planId: optional(id('a plan')) });
