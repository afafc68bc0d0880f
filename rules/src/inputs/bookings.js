import { z } from 'zod';
import { flag, id, oneOf, optional } from './fields.js';
import { personInput } from './people.js';

const STAFF_STATUSES = ['booked', 'checked_in', 'absent', 'cancelled'];

export const cancelInput = z.object({ from: optional(oneOf(['booked', 'waitlisted'], 'a status')) });

export const switchInput = cancelInput.extend({ sessionId: id('a class') });

export const statusInput = z.object({
  status: oneOf(STAFF_STATUSES, 'a status'),
  from: optional(oneOf([...STAFF_STATUSES, 'waitlisted'], 'a status')),
  addSpot: flag().default(false),
  tentative: flag().default(false),
});

export const walkInInput = z.object({
  userId: id('an athlete'),
  guestName: personInput.shape.name.optional(),
  status: oneOf(['booked', 'checked_in'], 'a status').default('checked_in'),
  addSpot: flag().default(false),
  owing: flag().default(false),
});
