import { z } from 'zod';
import { oneOf } from './fields.js';

export const exportQuery = z.object({
  separator: oneOf(['comma', 'semicolon'], 'comma or semicolon').default('comma'),
});
