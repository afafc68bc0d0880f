import { z } from 'zod';
import { date, email, line, optional, phone } from './fields.js';

/** Someone without an account. */
export const personInput = z.object({
  name: line('a name', 80),
  email: optional(email()),
  phone: optional(phone()),
  memberSince: optional(date()),
});
