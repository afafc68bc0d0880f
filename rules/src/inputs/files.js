import { z } from 'zod';
import { flag, oneOf, optional } from './fields.js';

export const DATE_ORDERS = ['dmy', 'mdy'];

// The fields of a form that carries a file all arrive as text.

export const formFlag = () => z.union([flag(), z.stringbool()], 'Choose true or false');

export const formChoice = (values, label) =>
  z.preprocess((value) => (typeof value === 'string' ? value.trim().toLowerCase() : value), oneOf(values, label));

export const fileImportInput = z.object({
  preview: optional(formFlag()),
  dateOrder: optional(formChoice(DATE_ORDERS, 'dmy or mdy')),
});
