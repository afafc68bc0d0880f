import { headingKey } from '../files/table.js';
import { email, id, line, phone, whole } from '../inputs/fields.js';
import { END_BEFORE_START, MAX_CLASSES, pauseInput, planInput } from '../inputs/memberships.js';
import { QUOTAS } from '../quotas.js';

// One row of a members file. Its `cells` are texts by field.

const NAME = line('a name', 80);
const PLAN_NAME = line('a plan', 200);
const EMAIL = email();
const PHONE = phone();
const OWN_ID = id();
const BALANCE = whole(0, MAX_CLASSES);

const NOTHING = /^([-–—?∞]+|n\/?a|none|null|never|ongoing|no (e-?mail|phone|plan|membership|expiry))$/i;

const STATUSES = Object.entries({
  active: /^(activ[eoa]|aktiv|actif|current|paid|upcoming|future)$/,
  cancelled: /^(cancell?ed|terminated|ended|inactiv[eoa]|inaktiv|former|left|exmember|gekundigt|cancelad[oa]|baja)$/,
  expired: /^(expired?|completed?|finished|lapsed|usedup|abgelaufen|caducad[oa])$/,
});

const LONGEST_QUOTE = 60;

const quoted = (text) => `"${[...text.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('')}"`;

/** Beside only a first or only a last name, "Name" is the other half. */
const fullName = ({ name, firstName, lastName }) => {
  const isWhole = (firstName && lastName) || name.startsWith(`${firstName} `) || name.endsWith(` ${lastName}`);
  return (isWhole && name) || `${firstName} ${name} ${lastName}`.trim();
};

const readBalance = (text) =>
  /^unlimited$/i.test(text) ? null : BALANCE.safeParse(text.replace(/^(\d+) [\p{L} ]+$/u, '$1')).data;

const readStatus = (text) => {
  const word = headingKey(text);
  return STATUSES.find(([, words]) => words.test(word))?.[0];
};

const readSold = ({ plan, classTypes, oncePerPerson, ...cells }) => {
  const rules = { classTypes: classTypes && classTypes.split('\n'), oncePerPerson: /^yes$/i.test(oncePerPerson) };
  return planInput.safeParse({ ...cells, ...rules, name: plan, listed: false }).data;
};

const readPauses = (text) => {
  const pauses = text
    .split('\n', QUOTAS.pauses.most + 1)
    .map((span) => span.split(' to '))
    .map(([from, to]) => pauseInput.safeParse({ from, to }).data);
  const isSound = pauses.every((pause, index) => pause && !(pause.from <= pauses[index - 1]?.to));
  return isSound && pauses.length <= QUOTAS.pauses.most ? pauses : undefined;
};

/** The row's `person`, its `membership` if it has one, and `warnings`; or else the `problem` that keeps it out. */
export const readRow = (cells, dateOf) => {
  const problems = [];
  const warnings = [];
  const reader = (faults, ending) => (field, read, kind) => {
    const text = cells[field];
    if (!text || (NOTHING.test(text) && !cells.currency)) return undefined;
    const value = read(text);
    if (value === undefined) faults.push(`${quoted(text)} is not ${kind}${ending}`);
    return value ?? undefined;
  };
  const strictly = reader(problems, '');
  const loosely = reader(warnings, ', and is left out');

  const name = fullName(cells);
  const person = {
    name: NAME.safeParse(name).data,
    email: strictly('email', (text) => EMAIL.safeParse(text).data, 'an e-mail address'),
    phone: loosely('phone', (text) => PHONE.safeParse(text).data, 'a phone number'),
    memberSince: loosely('memberSince', dateOf, 'a date'),
    guest: /^guest$/i.test(cells.role),
    clientId: cells.clientId.slice(0, LONGEST_QUOTE),
    ownId: cells.ownId && OWN_ID.safeParse(cells.ownId).data,
  };
  const membership = {
    plan: strictly('plan', (text) => PLAN_NAME.safeParse(text).data, "a plan's name") ?? '',
    start: strictly('start', dateOf, 'a date'),
    end: strictly('end', dateOf, 'a date'),
    cancelledOn: strictly('cancelledOn', dateOf, 'a date'),
    classesLeft: strictly('classesLeft', readBalance, `a number of classes from 0 to ${MAX_CLASSES}`),
    status: loosely('status', readStatus, 'a status that can be carried over'),
    pauses: strictly('pauses', readPauses, 'a pause like 2027-03-01 to 2027-03-14'),
    sold: cells.currency ? strictly('plan', () => readSold(cells), 'a plan with a price and a length') : undefined,
  };

  if (!person.name) return { problem: name ? 'The name is longer than 80 characters' : 'The name is missing' };
  if (membership.end < membership.start) problems.push(END_BEFORE_START);
  if (problems.length > 0) return { problem: problems[0] };
  const holdsOne = membership.plan || membership.end || membership.classesLeft > 0;
  return { person, membership: holdsOne ? membership : undefined, warnings };
};
