import { z } from 'zod';
import { notFound, parseInput } from '../refusal.js';

/** Any of a record's fields. They may depend on each other, so `withChanges` checks them once laid over the rest. */
export const changesInput = z.looseObject({}, 'Send the fields to change');

export const withChanges = (schema, current, changes, noun) => {
  if (!current) throw notFound(noun);
  return parseInput(schema, { ...current, ...changes });
};
