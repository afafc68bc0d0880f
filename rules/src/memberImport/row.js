import { memoised } from '../files/memoised.js';
import { headingKey } from '../files/table.js';
import { email, id, line, phone, whole } from '../inputs/fields.js';
import { MAX_CLASSES, pauseInput, planInput } from '../inputs/memberships.js';
import { END_BEFORE_START } from '../memberships.js';
import { QUOTAS } from '../quotas.js';
import { searchable } from '../search.js';
import { contactKey } from './matching.js';
import { planKey } from './plans.js';

// One row of a members file. `cell(field)` gives its text for a field.

const NAME = line('a name', 80);
const PLAN_NAME = line('a plan', 200);
const EMAIL = email();
const PHONE = phone();
const OWN_ID = id();
const BALANCE = whole(0, MAX_CLASSES);

const YES = /^yes$/i;
const NOTHING = /^([-–—?∞]+|n\/?a|none|null|never|ongoing|no (e-?mail|phone|plan|membership|expiry))$/i;

// Programs write a year far ahead for a membership that has no end.
const NO_END = /^(unlimited|indefinite|open([ -]ended)?|no (end|expiration)( date)?)$|\b9999\b/i;

const STATUSES = Object.entries({
  active: /^(activ[eoa]|aktiv|actif|current|paid|upcoming|future)$/,
  cancelled: /^(cancell?ed|terminated|ended|inactiv[eoa]|inaktiv|former|left|exmember|gekundigt|cancelad[oa]|baja)$/,
  expired: /^(expired?|completed?|finished|lapsed|usedup|(up|down)graded|abgelaufen|caducad[oa])$/,
});

const NAME_FIELDS = ['name', 'firstName', 'lastName'];
const PERSON_FIELDS = [...NAME_FIELDS, 'email', 'phone', 'memberSince', 'role', 'clientId', 'ownId'];
const PLAN_FIELDS = ['price', 'currency', 'durationDays', 'durationMonths', 'classCount', 'classesPerWeek'];
const SOLD_FIELDS = [...PLAN_FIELDS, 'plan', 'classTypes', 'oncePerPerson'];

const LONGEST_QUOTE = 60;

const quoted = (text) => `"${[...text.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('')}"`;

/** Beside only a first or only a last name, "Name" is the other half. */
const fullName = (cell) => {
  const [name, firstName, lastName] = NAME_FIELDS.map(cell);
  const isWhole = (firstName && lastName) || name.startsWith(`${firstName} `) || name.endsWith(` ${lastName}`);
  return (isWhole && name) || `${firstName} ${name} ${lastName}`.trim();
};

const readBalance = (text) =>
  /^unlimited$/i.test(text) ? null : BALANCE.safeParse(text.replace(/^(\d+) [\p{L} ]+$/u, '$1')).data;

const readStatus = (text) => {
  const word = headingKey(text);
  return STATUSES.find(([, words]) => words.test(word))?.[0];
};

const readPlanName = (text) => {
  const name = PLAN_NAME.safeParse(text).data;
  return name && { name, key: planKey(name) };
};

const readSold = (cell) =>
  planInput.safeParse({
    ...Object.fromEntries(PLAN_FIELDS.map((field) => [field, cell(field)])),
    name: cell('plan'),
    classTypes: cell('classTypes') && cell('classTypes').split('\n'),
    oncePerPerson: YES.test(cell('oncePerPerson')),
    listed: false,
  }).data;

const readPauses = (text) => {
  const pauses = text
    .split('\n', QUOTAS.pauses.most + 1)
    .map((span) => span.split(' to '))
    .map(([from, to]) => pauseInput.safeParse({ from, to }).data);
  const isSound = pauses.every((pause, index) => pause && !(pause.from <= pauses[index - 1]?.to));
  return isSound && pauses.length <= QUOTAS.pauses.most ? pauses : undefined;
};

/** A cell that cannot be read `strictly` keeps its row out. One that is read `loosely` is only left out itself. */
const cellReader = (cell) => {
  const faults = {};
  const reader = (note) => (field, read, kind) => {
    const text = cell(field);
    // A plan that our own file describes may have any name.
    if (!text || (NOTHING.test(text) && !cell('currency'))) return undefined;
    const value = read(text);
    if (value === undefined) note(`${quoted(text)} is not ${kind}`);
    return value ?? undefined;
  };
  return {
    faults,
    strictly: reader((fault) => (faults.problem ??= fault)),
    loosely: reader((fault) => (faults.warnings ??= []).push(`${fault}, and is left out`)),
  };
};

const readPerson = (cell, dateOf) => {
  const name = NAME.safeParse(fullName(cell)).data;
  if (!name) return { problem: fullName(cell) ? 'The name is longer than 80 characters' : 'The name is missing' };
  const { faults, strictly, loosely } = cellReader(cell);
  const details = {
    name,
    email: strictly('email', (text) => EMAIL.safeParse(text).data, 'an e-mail address'),
    phone: loosely('phone', (text) => PHONE.safeParse(text).data, 'a phone number'),
    memberSince: loosely('memberSince', dateOf, 'a date'),
    guest: /^guest$/i.test(cell('role')),
  };
  const nameKey = searchable(name);
  return {
    details,
    nameKey,
    contact: contactKey(nameKey, details.email),
    clientId: cell('clientId').slice(0, LONGEST_QUOTE).toWellFormed(),
    ownId: cell('ownId') && OWN_ID.safeParse(cell('ownId')).data,
    ...faults,
  };
};

/**
 * Gives a function from a row's `cell` to its `person`, its `membership` or whether the person `hasLeft`, and its
 * `warnings`; or else to the `problem` that keeps it out.
 */
export const rowReader = (dateOf) => {
  const byCells = (fields, read) => {
    const once = memoised((_, cell) => read(cell, dateOf));
    return (cell) => once(fields.map(cell).join('\0'), cell);
  };
  const [personOf, soldOf] = [byCells(PERSON_FIELDS, readPerson), byCells(SOLD_FIELDS, readSold)];
  const [planOf, balanceOf, statusOf] = [readPlanName, readBalance, readStatus].map(memoised);

  const endOf = (text) => dateOf(text) ?? (NO_END.test(text) ? null : undefined);

  return (cell) => {
    const person = personOf(cell);
    const { faults, strictly, loosely } = cellReader(cell);
    const plan = strictly('plan', planOf, "a plan's name") ?? { name: '', key: '' };
    const [start, end] = [strictly('start', dateOf, 'a date'), strictly('end', endOf, 'a date')];
    const membership = {
      plan: plan.name,
      planKey: plan.key,
      importKey: [plan.key, start, end].join(' '),
      start,
      end,
      cancelledOn: strictly('cancelledOn', dateOf, 'a date'),
      classesLeft: strictly('classesLeft', balanceOf, `a number of classes from 0 to ${MAX_CLASSES}`),
      status: loosely('status', statusOf, 'a status that can be carried over'),
      pauses: strictly('pauses', readPauses, 'a pause like 2027-03-01 to 2027-03-14'),
      sold: cell('currency') ? strictly('plan', () => soldOf(cell), 'a plan with a price and a length') : undefined,
    };
    const problem = person.problem ?? faults.problem ?? (end < start ? END_BEFORE_START : undefined);
    if (problem) return { problem };
    const holdsOne = plan.name || end || membership.classesLeft > 0;
    const warnings = [...(person.warnings ?? []), ...(faults.warnings ?? [])];
    if (holdsOne) return { person, membership, warnings };
    const hasLeft = ['cancelled', 'expired'].includes(membership.status) || YES.test(cell('lapsed'));
    return { person, hasLeft, warnings };
  };
};
