import { DEFAULT_FORMATS } from './formats.js';
import { wordPhrase } from './phrases.js';

const textOf = (words) => (Array.isArray(words) ? wordPhrase(words, DEFAULT_FORMATS) : words);

const mapFields = (fields, change) =>
  fields && Object.fromEntries(Object.entries(fields).map(([path, words]) => [path, change(words)]));

/**
 * A "no" whose message is fit to show. `fields` maps an input's path to its own message. A message that names a date
 * or a time is given as a phrase.
 */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(textOf(message));
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = mapFields(fields, textOf);
    this.phrase = Array.isArray(message) ? message : undefined;
  }
}

/** A refusal's `message` and `fields` for one reader. */
export const wordRefusal = ({ message, fields, phrase }, formats) => {
  const worded = phrase ? wordPhrase(phrase, formats) : message;
  return { message: worded, fields: mapFields(fields, (text) => (text === message ? worded : text)) };
};

export const badInput = (fields) => new Refusal(400, 'bad_input', Object.values(fields)[0], fields);

export const signedOut = (message = 'Sign in to continue') => new Refusal(401, 'signed_out', message);

/** Why a device was signed out, on which it also erases what it kept for the person. */
export const ACCOUNT_DELETED = 'This account has been deleted';

export const forbidden = (message = 'You do not have access to this') => new Refusal(403, 'forbidden', message);

// To those who had it on their schedule, a deleted class is a cancelled one. A booking goes only with its class.
const CANCELLED = ['class', 'booking'];

export const notFound = (subject) =>
  new Refusal(
    404,
    'not_found',
    CANCELLED.includes(subject) ? 'That class was cancelled' : `That ${subject} was not found`,
  );

export const noLongerInBox = () => new Refusal(404, 'not_in_box', 'You are no longer in that box');

export const ruleRefusal = (code, message, fields) => new Refusal(409, code, message, fields);

/** The clean value, or a 400 that names each wrong field. */
export const parseInput = (schema, input) => {
  const outcome = schema.safeParse(input);
  if (outcome.success) return outcome.data;
  const fields = {};
  for (const issue of outcome.error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw badInput(fields);
};
