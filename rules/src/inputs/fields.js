import { z } from 'zod';
import { isEmail, readEmail } from '../emails.js';
import { canonicalZone } from '../time.js';
import {
  formatDuration,
  isAmbiguousNumber,
  isBareNumber,
  readDuration,
  readNumber,
  readTimeOfDay,
  tidy,
  tidyNumber,
} from '../typed.js';

// Each field takes a clean value or the text of a form, so one schema serves the form and the server.

export const isBlank = (value) => typeof value === 'string' && value.trim() === '';
const fromText = (read, schema) =>
  z.preprocess((value) => (typeof value === 'string' ? (read(value) ?? value) : value), schema);

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (value) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);
const isInEra = (value) => value >= '1970' && value < '2200';

/** Blank text and null give null; a missing key stays missing. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullish()).optional();

export const id = (label = 'an item') => z.guid(`Choose ${label}`).toLowerCase();

export const flag = () => z.boolean('Choose on or off');

export const oneOf = (values, label) => z.enum(values, `Choose ${label}`);

/** Several lines, which may be empty. */
export const paragraph = (max) =>
  z
    .string('Enter some text')
    .overwrite((value) => value.normalize('NFC').replace(/\r\n?/g, '\n').trim())
    .max(max, `Use at most ${max} characters`)
    .refine(isStorable, 'Remove the unreadable character');

/** One line that must be filled in. `label` completes "Enter …". */
export const line = (label, max) =>
  z
    .string(`Enter ${label}`)
    .overwrite((value) => value.replace(/[\s\u200b]+/g, ' ').trim())
    .min(1, `Enter ${label}`)
    .pipe(paragraph(max));

/** With the token of a preview, a change is refused if it would no longer do just that. */
export const impactToken = optional(line('the token of a preview', 64));

export const email = () =>
  z
    .string('Enter an e-mail address')
    .overwrite(tidy)
    .min(1, 'Enter an e-mail address')
    .max(254, 'Use at most 254 characters')
    .pipe(z.string().overwrite(readEmail).refine(isEmail, 'Enter an e-mail address like name@example.com'));

const PHONE_SHAPE = 'Enter a phone number like +1 555 010 0199';

export const phone = () =>
  line('a phone number', 40)
    // A number copied from a contact card brings direction marks and typographic dashes.
    .transform((text) => tidyNumber(text).replace(/[\u2010-\u2015]/g, '-'))
    .refine((text) => /^\+?\d{3,20}$/.test(text.replace(/[ ()./-]/g, '')), PHONE_SHAPE);

const numberMessage = ({ input }) =>
  typeof input === 'string' && isAmbiguousNumber(input)
    ? `"${input.trim()}" could be thousands or decimals. Leave out the separator, or use at most two decimals`
    : 'Enter a number';

const numberBetween = (min, max) =>
  z.number({ error: numberMessage }).min(min, `Enter ${min} to ${max}`).max(max, `Enter ${min} to ${max}`);

export const decimal = (min, max) => fromText(readNumber, numberBetween(min, max));

export const whole = (min, max) => fromText(readNumber, numberBetween(min, max).int('Enter a whole number'));

const timeShape = (example = '5:07') => `Enter minutes and seconds, like ${example}`;

const timeBetween = (seconds, min, max) => {
  const range = `Enter ${formatDuration(min)} to ${formatDuration(max)}`;
  return fromText(readDuration, seconds.min(min, range).max(max, range));
};

/** Whole seconds. */
export const duration = (min, max, example) =>
  timeBetween(z.number(timeShape(example)).int(timeShape(example)), min, max);

const ONLY_TENTHS = 'Use at most tenths of a second, like 1:38.4';
const hasHundredths = (input) => typeof input === 'string' && /:\d\d[.,]\d{2,}\s*$/.test(input);

/** Seconds that may have tenths. */
export const fineDuration = (max) =>
  timeBetween(
    z
      .number({ error: ({ input }) => (hasHundredths(input) ? ONLY_TENTHS : timeShape()) })
      .refine((seconds) => Math.round(seconds * 10) / 10 === seconds, ONLY_TENTHS),
    1,
    max,
  );

/** Seconds of a score. As text it needs its separator, since a wrong guess at "507" or "9" would stand as a result. */
export const scoreTime = (max) =>
  z.preprocess((value) => (typeof value === 'string' && isBareNumber(value) ? NaN : value), fineDuration(max));

export const timeOfDay = () =>
  fromText(
    readTimeOfDay,
    z.string('Choose a time').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time like 18:00 or 6:00 PM'),
  );

export const date = () => z.iso.date('Choose a date').refine(isInEra, 'Choose a date between 1970 and 2199');

export const instant = () =>
  z.iso
    .datetime({ offset: true, error: 'Choose a date and time' })
    .refine(isInEra, 'Choose a date between 1970 and 2199')
    .transform((value) => new Date(value).toISOString());

export const timeZone = () =>
  fromText(
    (text) => canonicalZone(text.trim().replace(/\s+/g, '_')),
    z.string('Choose a time zone').refine((name) => canonicalZone(name) === name, 'Choose a time zone from the list'),
  );
