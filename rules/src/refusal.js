/** A "no" whose message is fit to show. `fields` maps an input's path to its own message. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const badInput = (fields) => new Refusal(400, 'bad_input', Object.values(fields)[0], fields);

export const signedOut = (message = 'Sign in to continue') => new Refusal(401, 'signed_out', message);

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
