import { z } from 'zod';
import { END_BEFORE_START } from '../memberships.js';
import { distinctTypes } from '../planRules.js';
import { CURRENCIES, readPrice } from '../prices.js';
import { classType } from './classes.js';
import { dayRange } from './dayRange.js';
import { date, flag, id, impactToken, line, oneOf, optional, paragraph, whole } from './fields.js';

const MAX_PRICE_MINOR = 999_999_999_999;
const MAX_DAYS = 3660;
const MAX_MONTHS = 120;
export const MAX_CLASSES = 1000;
const MAX_WEEKLY_CLASSES = 50;
const MAX_CLASS_TYPES = 50;
const MAX_PAUSE_DAYS = 730;
const MAX_PLAN_TERMS = 4000;

const PRICE_TOO_HIGH = 'Enter a lower price';

const currency = z.string('Choose a currency').trim().toUpperCase().pipe(oneOf(CURRENCIES, 'a currency'));

/** None chosen means every type. */
const classTypes = z
  .array(classType, 'Choose class types')
  .max(MAX_CLASS_TYPES, `Choose at most ${MAX_CLASS_TYPES} class types`)
  .transform((types) => (types.length > 0 ? distinctTypes(types) : null));

const NO_RULES = { durationDays: null, durationMonths: null, classCount: null, classesPerWeek: null, classTypes: null };

const checkPlan = (plan, context) => {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if ((plan.durationDays ?? plan.durationMonths ?? plan.classCount) == null)
    refuse('durationDays', 'Enter a length, classes or both');
  if (plan.durationDays != null && plan.durationMonths != null)
    refuse('durationMonths', 'Enter days or months, not both');
  if (plan.price === undefined && plan.priceMinor === undefined) refuse('priceMinor', 'Enter a price');
  if (typeof plan.price !== 'string' || !CURRENCIES.includes(plan.currency)) return;
  const { priceMinor, problem } = readPrice(plan.price, plan.currency);
  if (problem || priceMinor > MAX_PRICE_MINOR) refuse('price', problem ?? PRICE_TOO_HIGH);
};

/** The price comes as `priceMinor`, or as `price`: the text that a person typed. */
export const planInput = z
  .object({
    name: line('a name', 80),
    price: z.string('Send the price as text, or send priceMinor').max(40, PRICE_TOO_HIGH).optional(),
    priceMinor: z.int('Enter a price').min(0, 'Enter 0 or more').max(MAX_PRICE_MINOR, PRICE_TOO_HIGH).optional(),
    currency,
    durationDays: optional(whole(1, MAX_DAYS)),
    durationMonths: optional(whole(1, MAX_MONTHS)),
    classCount: optional(whole(1, MAX_CLASSES)),
    classesPerWeek: optional(whole(1, MAX_WEEKLY_CLASSES)),
    classTypes: optional(classTypes),
    oncePerPerson: flag().default(false),
    listed: flag().default(true),
    terms: optional(paragraph(MAX_PLAN_TERMS)),
  })
  // Also beside other errors, so that a form shows them all at once.
  .superRefine(checkPlan, { when: ({ value }) => typeof value === 'object' && value !== null })
  .transform(({ price, terms, ...plan }) => ({
    ...NO_RULES,
    ...plan,
    ...(price !== undefined && readPrice(price, plan.currency)),
    terms: terms ?? '',
  }));

/** The form says how long a plan `lasts`, and its `unit` is the name of the field that this fills. */
export const planFormInput = z.looseObject({}).transform(({ lasts, unit, ...plan }, context) => {
  const { data, error } = planInput.safeParse({ ...plan, [unit]: lasts });
  for (const {
    path: [field],
    message,
  } of error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: [field.startsWith('duration') ? 'lasts' : field], message });
  }
  return data;
});

/** Among a plan's changes, a length in one unit replaces that in the other. */
export const withOneLength = (changes) => ({
  ...(changes.durationDays && { durationMonths: null }),
  ...(changes.durationMonths && { durationDays: null }),
  ...changes,
});

export const requestInput = z.object({ planId: id('a plan') });

const note = optional(line('a note', 200));

const inOrder = [({ start, end }) => !start || !end || start <= end, { path: ['end'], error: END_BEFORE_START }];

/** Dates and a balance that are left out follow the plan. */
export const grantInput = z
  .object({
    planId: id('a plan'),
    start: optional(date()),
    end: optional(date()),
    classesLeft: optional(whole(0, MAX_CLASSES)),
    note,
  })
  .refine(...inOrder);

/** What is left out stays. An `end` of null removes a counted membership's expiry. */
export const adjustInput = z
  .object({ start: date().optional(), end: optional(date()), classesLeft: whole(0, MAX_CLASSES).optional(), note })
  .refine(...inOrder);

export const agreedInput = z.object({ impactToken });

export const pauseInput = dayRange(
  { note, impactToken },
  { maxDays: MAX_PAUSE_DAYS, tooLong: `A pause lasts at most ${MAX_PAUSE_DAYS} days`, reversed: END_BEFORE_START },
);
