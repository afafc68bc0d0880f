import { z } from 'zod';
import { line, optional, paragraph } from './fields.js';
import { timerInput } from './timer.js';

const words = {
  title: line('a name', 80),
  // A lift's sets go before its own 2,000 characters.
  description: optional(paragraph(2500)).transform((text) => text ?? ''),
};

export const savedTimerWordsInput = z.object(words);

export const savedTimerInput = timerInput(words);
