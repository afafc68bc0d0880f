import { z } from 'zod';
import { date, email, id, impactToken, line, optional, phone } from './fields.js';

/** Someone without an account. */
export const personInput = z.object({
  name: line('a name', 80),
  email: optional(email()),
  phone: optional(phone()),
  memberSince: optional(date()),
});

export const mergeInput = z.object({ intoId: id('a member'), impactToken });
