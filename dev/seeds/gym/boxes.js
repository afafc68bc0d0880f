import { demoId } from './chance.js';
import { DANA, HARBOUR_PEOPLE, KIRRA, MATEO, NORTHSIDE_PEOPLE, PRIYA, TOMAS } from './people.js';

export const HISTORY_DAYS = 91;

// The first box keeps the developer's own time, so its "now" is theirs.
const HOME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

const TERMS = [
  'Booking\nBook in the app before you come. If you cannot make it, cancel before the class starts so that the next person on the waitlist gets your spot.',
  'Arriving\nBe on the floor five minutes early. A coach may turn you away once the warm-up is over.',
  'Health\nTell your coach about any injury, illness or pregnancy before class. You train at your own risk.',
  'Paying\nPlans are paid at the front desk and cannot be passed to someone else.',
].join('\n\n');

/** `demand` is the usual share of the seats that members want; above 1 there is a waitlist. */
const series = (type, coach, weekdays, time, capacity, demand) => ({
  id: demoId('series', type, coach.name, weekdays, time),
  type,
  coachId: coach.id,
  weekdays,
  times: [time],
  durationMin: 60,
  capacity,
  demand,
});

const plans = (boxName, currency, [monthly, pass, yearly, dropIn, weekly, openGym]) => {
  const plan = (name, price, fields) => ({
    id: demoId('plan', boxName, name),
    name,
    priceMinor: price * 100,
    currency,
    ...fields,
  });
  return {
    monthly: plan('Unlimited Monthly', monthly, { durationMonths: 1, terms: 'Every class and open gym for a month.' }),
    weekly: plan('3× a Week', weekly, { durationMonths: 1, classesPerWeek: 3 }),
    openGym: plan('Open Gym', openGym, { durationMonths: 1, classTypes: ['Open Gym'] }),
    trial: plan('Trial Week', 0, { durationDays: 7, oncePerPerson: true }),
    staff: plan('Staff', 0, { durationMonths: 12, listed: false }),
    pass: plan('10-Class Pass', pass, {
      durationDays: 60,
      classCount: 10,
      terms: 'Ten classes, to be used within 60 days.',
    }),
    yearly: plan('Unlimited Yearly', yearly, { durationMonths: 12, terms: 'Every class for a year, paid up front.' }),
    dropIn: plan('Drop-In', dropIn, { classCount: 1, terms: 'One class, whenever it suits you.' }),
  };
};

const box = (details, parts) => ({
  id: demoId('box', details.name),
  timeZone: details.timeZone,
  details: { ...details, termsText: TERMS },
  ...parts,
});

export const NORTHSIDE = box(
  {
    name: 'Northside Barbell',
    timeZone: HOME_ZONE,
    address: '14 Foundry Lane, Dublin 7',
    phone: '+353 20 910 0142',
    email: 'hello@northside.example.com',
    website: 'https://northside.example.com',
    lat: 53.3561,
    lng: -6.2794,
    joinCode: 'NRTH2345',
  },
  {
    people: NORTHSIDE_PEOPLE,
    plans: plans('Northside', 'EUR', [139, 150, 1390, 20, 109, 59]),
    timetable: [
      series('WOD', DANA, WEEKDAYS, '06:00', 16, 0.55),
      series('WOD', DANA, WEEKDAYS, '07:00', 16, 0.75),
      series('Olympic Lifting', TOMAS, WEEKDAYS, '12:15', 8, 1.4),
      series('WOD', PRIYA, WEEKDAYS, '18:00', 16, 0.65),
      series('Gymnastics', PRIYA, WEEKDAYS, '19:15', 12, 0.35),
      series('Open Gym', TOMAS, WEEKDAYS, '20:30', 20, 0.12),
      series('WOD', DANA, WEEKEND, '09:00', 16, 0.75),
      series('Olympic Lifting', TOMAS, WEEKEND, '10:15', 8, 1.4),
      series('WOD', PRIYA, WEEKEND, '11:30', 16, 0.5),
      series('Open Gym', TOMAS, WEEKEND, '16:00', 20, 0.2),
    ],
  },
);

export const HARBOUR = box(
  {
    name: 'Harbour Strength',
    timeZone: HOME_ZONE === 'Australia/Sydney' ? 'Australia/Perth' : 'Australia/Sydney',
    address: '8 Slipway Road, Balmain NSW 2041',
    phone: '+61 2 5550 0188',
    email: 'hello@harbour.example.com',
    website: 'https://harbour.example.com',
    lat: -33.8568,
    lng: 151.1794,
    joinCode: 'HARW6789',
    bookingWindowDays: 14,
  },
  {
    people: HARBOUR_PEOPLE,
    plans: plans('Harbour', 'AUD', [240, 260, 2400, 30, 190, 100]),
    timetable: [
      series('WOD', KIRRA, [...WEEKDAYS, ...WEEKEND], '06:30', 10, 0.45),
      series('WOD', MATEO, WEEKDAYS, '17:30', 10, 0.35),
      series('Kettlebells', MATEO, [2, 4], '18:45', 4, 1.3),
    ],
  },
);

export const BOXES = [NORTHSIDE, HARBOUR];
