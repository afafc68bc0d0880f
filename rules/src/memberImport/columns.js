import { headingKey } from '../files/table.js';

/** The headings of our own members file. Those from `price` to `oncePerPerson` describe a plan as it was sold. */
export const OWN_HEADINGS = {
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  memberSince: 'Member since',
  plan: 'Plan',
  start: 'Start',
  end: 'End',
  classesLeft: 'Classes left',
  pauses: 'Paused days',
  role: 'Role',
  lapsed: 'Lapsed',
  price: 'Plan price',
  currency: 'Plan currency',
  durationDays: 'Plan days',
  durationMonths: 'Plan months',
  classCount: 'Plan classes',
  classesPerWeek: 'Plan classes a week',
  classTypes: 'Plan class types',
  oncePerPerson: 'Plan once per person',
  ownId: 'Member ID',
};

// Where a file has several headings of one field, the earliest here is taken.
const USUAL_HEADINGS = {
  name: `customer name, client name, member name, athlete name, full name, name, member, client, customer, athlete,
    nombre completo, nombre, nom, nome, naam, namn, navn`,
  firstName: 'first name, given name, forename, first, vorname, prénom, voornaam, förnamn, fornavn',
  lastName: `last name, surname, family name, last, nachname, apellidos, apellido, nom de famille, cognome, sobrenome,
    achternaam, efternamn, etternavn, efternavn`,
  email: `customer email, client email, member email, email, email address, mail, e-mail-adresse, e-mailadres,
    correo electrónico, correo, courriel, e-post`,
  phone: `mobile phone, mobile, mobile number, cell phone, cell, phone, phone number, customer phone, client phone,
    telephone, tel, handy, mobil, móvil, telefon, teléfono, telefone, telefoon, home phone`,
  memberSince: `member since, client since, customer since, joined, join date, date joined, joined on, since,
    mitglied seit, fecha de alta, membre depuis, lid sinds`,
  plan: `plan, plan name, membership name, membership, membership plan, membership type, package, subscription,
    pricing option, pass, tarif, tarifa, mitgliedschaft, abo, abonnement, abbonamento, plano, medlemskap`,
  start: `start date, start, starts, started, membership start, plan start, valid from, first day, from, beginn,
    startdatum, fecha de inicio, inicio, début`,
  end: `end date, end, ends, expiration date, expiry date, expiration, expiry, expires, expires on, membership end,
    plan end, valid until, valid to, paid until, last day, until, to, ende, enddatum, gültig bis, fecha de fin, fin,
    einddatum, slutdatum`,
  classesLeft: `classes left, classes remaining, remaining classes, sessions left, sessions remaining,
    remaining sessions, visits left, visits remaining, remaining visits, credits left, credits remaining, credits,
    class balance, remaining, clases restantes, séances restantes`,
  status: 'membership status, status, estado, statut',
  cancelledOn: 'cancelled date, canceled date, cancellation date, cancelled on, canceled on',
};

export const ASSIGNABLE = Object.keys(USUAL_HEADINGS);

const KEYS = Object.entries({
  ...OWN_HEADINGS,
  ...USUAL_HEADINGS,
  clientId: 'client id, customer id, member id, member number, id',
}).map(([field, headings]) => [field, headings.split(',').map(headingKey)]);

export const MEMBER_HEADINGS = KEYS.flatMap(([, keys]) => keys);

/** Each field's column, counted from 0, or null. */
export const recogniseColumns = (headings) => {
  const found = headings.map(headingKey);
  const columnOf = (keys) => keys.map((key) => found.indexOf(key)).find((index) => index >= 0) ?? null;
  return Object.fromEntries(KEYS.map(([field, keys]) => [field, columnOf(keys)]));
};

export const hasNames = ({ name, firstName, lastName }) => (name ?? firstName ?? lastName) !== null;
