import { z } from 'zod';
import { CURRENCIES, readPrice } from '../prices.js';
import { date, id, line, oneOf, optional, paragraph, whole } from './fields.js';

const MAX_PRICE_MINOR = 999_999_999_999;
const MAX_DAYS = 3660;
const MAX_MONTHS = 120;
const MAX_CLASSES = 1000;
const MAX_PLAN_TERMS = 4000;

const PRICE_TOO_HIGH = 'Enter a lower price';

const currency = z.string('Choose a currency').trim().toUpperCase().pipe(oneOf(CURRENCIES, 'a currency'));

const checkPlan = (plan, context) => {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if ((plan.durationDays ?? plan.durationMonths ?? plan.classCount) == null)
    refuse('durationDays', 'Enter days, classes or both');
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
    terms: optional(paragraph(MAX_PLAN_TERMS)),
  })
  // Also beside other errors, so that a form shows them all at once.
  .superRefine(checkPlan, { when: ({ value }) => typeof value === 'object' && value !== null })
  .transform(({ price, durationDays = null, durationMonths = null, classCount = null, terms, ...plan }) => ({
    ...plan,
    ...(price !== undefined && readPrice(price, plan.currency)),
    durationDays,
    durationMonths,
    classCount,
    terms: terms ?? '',
  }));

export const requestInput = z.object({ planId: id('a plan') });

const note = optional(line('a note', 200));

export const END_BEFORE_START = 'The last day cannot be before the first';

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
