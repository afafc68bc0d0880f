import { z } from 'zod';
import { readCoordinates } from '../coordinates.js';
import { DIVISIONS } from '../divisions.js';
import { ROLES } from '../roles.js';
import { tidy } from '../typed.js';
import { email, flag, id, line, oneOf, optional, paragraph, phone, timeZone, whole } from './fields.js';

const WEBSITE_SHAPE = 'Enter a web address like example.com';
const LOCATION_SHAPE = 'Enter latitude and longitude, like 59.9139, 10.7522';
const CODE_SHAPE = 'Enter the 8 letters and digits of the code';

const website = () =>
  line('a web address', 200)
    .transform((text) => tidy(text).replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://'))
    .refine((text) => /^https?:\/\/[^\s/?#:@.\\]+(\.[^\s/?#:@.\\]+)+(:\d+)?([/?#]\S*)?$/.test(text), WEBSITE_SHAPE);

// Degrees never reach a thousand, so "59,913" is not ambiguous here.
const readDegrees = (value) => {
  const typed = typeof value === 'string' && /^([+-]?\d+([.,]\d+)?)\s*°?$/.exec(value.trim().replace('−', '-'));
  return typed ? Number(typed[1].replace(',', '.')) : value;
};

const degrees = (limit) => {
  const range = `Enter degrees from -${limit} to ${limit}`;
  return z.preprocess(readDegrees, z.number(range).min(-limit, range).max(limit, range));
};

export const boxInput = z.object({
  name: line('the name of the box', 80),
  timeZone: timeZone(),
  address: optional(line('an address', 200)),
  phone: optional(phone()),
  email: optional(email()),
  website: optional(website()),
  lat: optional(degrees(90)),
  lng: optional(degrees(180)),
  termsText: paragraph(20_000).optional(),
});

const boxDetails = boxInput.extend({ bookingWindowDays: optional(whole(0, 365)) });

export const boxChangeInput = boxDetails.partial();

/** The form takes the pin as one text, since that is how a maps app copies it. */
export const boxFormInput = boxDetails
  .extend({ location: optional(line('a location', 100).refine(readCoordinates, LOCATION_SHAPE)) })
  .transform(({ location, ...box }) => ({ ...box, lat: null, lng: null, ...(location && readCoordinates(location)) }));

export const roleInput = z.object({ role: oneOf(ROLES, 'a role'), successorId: optional(id('the next admin')) });

/** The last admin cannot step down without one. */
export const stepDownInput = roleInput.extend({ successorId: id('the next admin') });

export const removalInput = z.object({ replaceJoinCode: flag().optional() });

export const joinBoxInput = z.object({
  code: z
    .string(CODE_SHAPE)
    .overwrite((text) => tidy(text).replace(/[\s\p{Dash}]/gu, ''))
    .toUpperCase()
    .regex(/^[A-Z0-9]{8}$/, CODE_SHAPE),
});

export const division = () => optional(oneOf(DIVISIONS, '"women", "men" or neither'));

export const optInsInput = z
  .object({ leaderboardOptIn: flag().optional(), monthlyOptIn: flag().optional(), division: division() })
  .refine((choice) => Object.values(choice).some((value) => value !== undefined), 'Choose what to turn on or off');
