import { z } from 'zod';
import { ASSIGNABLE, hasNames } from '../memberImport/columns.js';
import { QUOTAS } from '../quotas.js';
import { date, id, impactToken, optional, paragraph, whole } from './fields.js';
import { fileImportInput } from './files.js';
import { MAX_CLASSES, planInput } from './memberships.js';

const readJson = (text, context) => {
  try {
    return typeof text === 'string' ? JSON.parse(text) : text;
  } catch {
    return context.addIssue({ code: 'custom', message: 'Send this as JSON' });
  }
};

const formJson = (schema) => optional(z.preprocess(readJson, schema));

/** What an admin can fill in where a row lacks it. */
const FILLS = { classesLeft: whole(0, MAX_CLASSES), end: date() };

const byLine = (schema) => z.record(z.string().regex(/^\d+$/), schema, 'Send a value for each line').optional();

/** A plan name of the file stands for a plan of the box, for one to `create`, or with neither for no membership. */
const planChoice = z.object({ name: paragraph(200), planId: optional(id('a plan')), create: optional(planInput) });

export const memberImportInput = fileImportInput.extend({
  columns: formJson(z.partialRecord(z.enum(ASSIGNABLE), optional(whole(0, 499)), 'Send a column for each field')),
  plans: formJson(z.array(planChoice, 'Send a list of plan names').max(QUOTAS.plans.most, QUOTAS.plans.message)),
  fills: formJson(z.object({ classesLeft: byLine(FILLS.classesLeft), end: byLine(FILLS.end) }, 'Send an object')),
  impactToken,
});

/** The form for one of the FILLS: a value for `all`, and one for `each` row that differs. */
export const fillFormInput = (field) =>
  z.object({ all: optional(FILLS[field]), each: z.array(optional(FILLS[field])) });

export const columnsFormInput = z.record(z.enum(ASSIGNABLE), z.int().nullable()).refine(hasNames, {
  path: ['name'],
  error: 'Choose the column with the names',
});
