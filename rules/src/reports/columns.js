import { isOwed } from '../booking/seats.js';
import { pauseLength } from '../pauses.js';
import { priceAmount } from '../prices.js';
import { valueIn } from '../progress/units.js';
import { phaseOf } from '../renewals.js';
import { formatScore } from '../scores.js';
import { SCORE_TYPES } from '../scoreTypes.js';
import { amountOf, formatSets, topSetOf } from '../sets.js';
import { dateIn, timeIn } from '../time.js';

// The columns of a box's exports, each a heading and how its cell follows from a row. Figures stay numbers.

export const headingsOf = (columns) => columns.map(([heading]) => heading);

export const cellsOf = (columns, row) => columns.map(([, cellOf]) => cellOf(row));

export const rowsOfClass = ({ start, type, coach, rows }, timeZone) => {
  const session = { date: dateIn(start, timeZone), time: timeIn(start, timeZone), type, coach };
  return rows.map((row) => Object.assign(row, { session }));
};

export const rowOfMembership = (membership, now, timeZone) => ({
  ...membership,
  phase: phaseOf(membership, dateIn(now, timeZone)),
  soldOn: membership.soldAt && dateIn(membership.soldAt, timeZone),
});

const CLASS = [
  ['Date', ({ session }) => session.date],
  ['Time', ({ session }) => session.time],
  ['Class', ({ session }) => session.type],
  ['Coach', ({ session }) => session.coach],
];

const PERSON = [
  ['Name', ({ name }) => name ?? 'Former member'],
  ['E-mail', ({ email }) => email],
];

// Tells namesakes apart.
const PERSON_ID = ['Member ID', ({ userId }) => userId];

const PHASES = {
  active: 'Active',
  expiring: 'Active',
  upcoming: 'Upcoming',
  paused: 'Paused',
  used_up: 'Used up',
  expired: 'Expired',
  ended: 'Ended',
};

export const MEMBERSHIPS = [
  ...PERSON,
  ['Plan', ({ plan }) => plan],
  ['Status', ({ phase }) => PHASES[phase]],
  ['Start', ({ start }) => start],
  ['End', ({ end }) => end],
  ['Ended early', ({ endedOn }) => endedOn],
  ['Days paused', ({ pauses }) => pauses.reduce((days, pause) => days + pauseLength(pause), 0)],
  ['Classes bought', ({ classCount }) => classCount],
  ['Classes left', ({ classesLeft }) => classesLeft],
  ['Sold on', ({ soldOn }) => soldOn],
  ['Price', priceAmount],
  ['Currency', ({ currency }) => currency],
  PERSON_ID,
];

const STATUSES = { checked_in: 'Attended', absent: 'Absent', booked: 'Not checked in' };

const hasAttended = ({ status }) => status === 'checked_in';

const debtText = (booking) => {
  if (isOwed(booking)) return 'Owing';
  return hasAttended(booking) && booking.debt === 'waived' ? 'Waived' : null;
};

export const ATTENDANCE = [
  ...CLASS,
  ...PERSON,
  ['Status', ({ status }) => STATUSES[status]],
  ['Visits', (booking) => Number(hasAttended(booking))],
  ['Plan', (booking) => (hasAttended(booking) ? booking.plan : null)],
  ['Unpaid', debtText],
  PERSON_ID,
];

/** A spreadsheet takes "5:07" for five hours, and "0:05:07" for what it is. */
const withHours = (seconds) => {
  const rest = new Date(Math.round(seconds * 1000)).toISOString().slice(13, 21);
  return Math.floor(seconds / 3600) + rest.replace('.0', '');
};

const topSet = ({ sets }) => topSetOf(sets ?? []);

const topLoadIn = (unit) => (score) => topSet(score) && valueIn(amountOf(topSet(score)), unit);

export const RESULTS = [
  ...CLASS,
  ...PERSON,
  ['Part', ({ part }) => part],
  ['Workout', ({ title }) => title],
  ['Scored by', ({ scoreType }) => SCORE_TYPES[scoreType].title],
  ['Score', (score) => (score.scoreSec == null ? formatScore(score) : withHours(score.scoreSec))],
  ['Rx', ({ rx }) => (rx ? 'Rx' : 'Scaled')],
  ['Seconds', ({ scoreSec }) => scoreSec],
  ['Rounds', ({ rounds }) => rounds],
  ['Reps', (score) => score.reps ?? topSet(score)?.reps],
  ['Load (kg)', topLoadIn('kg')],
  ['Load (lb)', topLoadIn('lb')],
  ['Calories', ({ calories }) => calories],
  ['Distance (m)', ({ meters }) => meters],
  ['Sets', ({ sets }) => sets && formatSets(sets)],
  ['Note', ({ note }) => note],
  PERSON_ID,
];
