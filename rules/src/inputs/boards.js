import { z } from 'zod';
import { division } from './boxes.js';
import { date, id, optional } from './fields.js';

export const recordsQuery = z.object({ division: division() });

export const dayBoardsQuery = recordsQuery.extend({ date: date(), sessionId: optional(id('a class')) });

export const dayBoardQuery = dayBoardsQuery.extend({ workoutId: optional(id('a workout')) });
