import { DIVISIONS } from '@kettlehour/rules/divisions';
import { searchKey } from '@kettlehour/rules/typed';
import { chance, demoId } from './chance.js';

const FIRST_NAMES = {
  women: `Maya Dana Priya Kirra Eva Ana Zoë Sofia Amara Chloé Ingrid Leila Hana Grace Clara Niamh Isla Mei Freya Rosa
    Aoife Bianca Erin Alexandra Lucia Greta Petra Tahlia Sienna`,
  men: `Jon Alex Tomas Mateo Ben Owen Liam Kenji Felix Ravi Marcus Declan Theo Yusuf Łukasz Diego Callum Idris Viktor
    Hugo Kofi Nikolai Paul Omar Colm Lachlan Jack Wiremu`,
};

const divisionOf = (name) =>
  DIVISIONS.find((division) => FIRST_NAMES[division].split(/\s+/).includes(name.split(' ')[0])) ?? null;

// `keenness` weighs how often someone trains. `plan` names what they buy again and again.
const person = (name, traits) => ({
  id: demoId('person', name),
  name,
  email: `${searchKey(name.split(' ')[0])}@example.com`,
  role: 'member',
  plan: 'monthly',
  keenness: 0.4 + 2 * chance('keenness', name) ** 2,
  joinedDaysAgo: 95 + Math.floor(chance('joined', name) * 500),
  optedIn: chance('opt-in', name) < 0.85,
  division: divisionOf(name),
  ...traits,
});

const coach = (name, specialty, bio, role = 'coach') =>
  person(name, { role, specialty, bio, plan: 'staff', keenness: 0.4, joinedDaysAgo: 700, optedIn: true });

const group = (names, traits) => names.split(/,\s+/).map((name) => person(name, traits));

export const MAYA = person('Maya Lindqvist', { optedIn: true, joinedDaysAgo: 400 });
export const JON = person('Jon Petrov', { optedIn: true, plan: 'pass', keenness: 0.1, joinedDaysAgo: 200 });
export const SOFIA = person('Sofia Duarte', { optedIn: true, plan: 'weekly', keenness: 0.15 });
export const COLM = person('Colm Healy', { awayDays: 18 });
export const NOOR = person('Noor Haddad', { optedIn: false, plan: null, joinedDaysAgo: 0 });

export const ALEX = coach(
  'Alex Byrne',
  'Strength',
  'Opened Northside with six barbells and a borrowed rower. Still writes the strength cycles.',
  'admin',
);
export const DANA = coach(
  'Dana Reyes',
  'Gymnastics',
  'Former national-team gymnast. Nine years of getting adults their first pull-up.',
);
export const TOMAS = coach(
  'Tomas Berg',
  'Olympic lifting',
  'Competed at 89 kg for a decade. Will film your snatch and find the one thing to fix.',
);
export const PRIYA = coach(
  'Priya Nair',
  'Conditioning',
  'Physiotherapist and ex-rower. Teaches pacing, so that round five looks like round one.',
);
export const KIRRA = coach(
  'Kirra Walsh',
  'Endurance',
  'Surf lifesaver turned box owner. Likes long workouts and early starts.',
  'admin',
);
export const MATEO = coach(
  'Mateo Silva',
  'Kettlebells',
  'Came for one class, stayed to coach. Patient with beginners, strict about depth.',
);

const TRAVELLERS = [MAYA, ...group('Eva Sandoval, Ben Ibrahim, Ana Costa')];

export const NORTHSIDE_PEOPLE = [
  ALEX,
  DANA,
  TOMAS,
  PRIYA,
  JON,
  SOFIA,
  COLM,
  NOOR,
  ...TRAVELLERS,
  ...group(`Owen Kelly, Zoë Marchetti, Liam O'Connor, Kenji Mori, Amara Okeke, Felix Wagner, Chloé Martin,
    Ravi Menon, Ingrid Solberg, Marcus Bell, Leila Farouk, Declan Moore, Hana Novak, Theo Papadakis, Grace Whelan,
    Yusuf Demir, Clara Jensen, Sam Adeyemi, Niamh Doyle, Łukasz Zieliński, Isla Fraser, Diego Herrera, Mei Chen,
    Callum Reid, Freya Nilsen, Idris Bello, Rosa Jiménez, Viktor Horvat, Aoife Brennan, Hugo Laurent, Tara Singh,
    Bianca Rossi, Kofi Mensah, Erin Gallagher, Nikolai Orlov, Alexandra Featherstone-Murray`),
  ...group('Paul Keane, Lucia Ferrari, Omar Rahman, Greta Lange, Sean Tierney, Yuna Park', {
    plan: 'pass',
    keenness: 0.2,
  }),
  person('Emil Dahl', { plan: 'openGym' }),
  ...group('Petra Varga, Jamal Wright', { awayDays: 18 }),
  ...group('Ruby Nolan, Arjun Rao', { joinedDaysAgo: 0, awayDays: 1, keenness: 1.5, optedIn: false }),
];

export const HARBOUR_PEOPLE = [
  KIRRA,
  MATEO,
  ...TRAVELLERS,
  ...group('Lachlan Hughes, Tahlia Nguyen, Jack Moretti, Sienna Clarke, Wiremu Parata, Matilda Ross, Harvey Lim'),
];
