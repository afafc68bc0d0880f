import { z } from 'zod';
import { id, oneOf, optional, paragraph } from './fields.js';

export const FLAG_KINDS = ['card', 'photo', 'name'];

// What the caller was looking at. If that has changed since, the call is refused.
const seen = z.string('Send the text that was shown').max(1000, 'Use at most 1000 characters').nullish();

export const flagForm = z.object({ kind: oneOf(FLAG_KINDS, 'what to report'), note: optional(paragraph(500)) });

export const flagInput = flagForm
  .extend({ userId: id('a person'), cardId: optional(id('a card')), seen })
  .refine(({ kind, cardId }) => kind !== 'card' || cardId, { path: ['cardId'], error: 'Choose a card' });

export const reviewRemovalInput = z.object({ seen });
