import { z } from 'zod';
import { MAX_STARS } from '../afterClass.js';
import { date, id, optional, paragraph } from './fields.js';

const STARS = `Choose 1 to ${MAX_STARS} stars`;

export const reviewInput = z.object({
  stars: z.int(STARS).min(1, STARS).max(MAX_STARS, STARS),
  text: optional(paragraph(1000)).transform((text) => text ?? ''),
});

export const partQuery = z.object({ workoutId: optional(id('a workout')) });

export const boardsQuery = z.object({ date: date() });
