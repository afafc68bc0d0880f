import { z } from 'zod';
import { line, optional, paragraph } from './fields.js';
import { timerInput } from './timer.js';

const words = {
  title: line('a name', 80),
  // Enough for a workout's 2,000 characters and the line of its sets.
  description: optional(paragraph(2500)).transform((text) => text ?? ''),
};

export const savedTimerWordsInput = z.object(words);

export const savedTimerInput = timerInput(words);
