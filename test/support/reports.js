import { addDays } from '@kettlehour/rules/time';
import { at, createClass } from './classes.js';
import { MONTHLY } from './memberships.js';

export const YEARLY = { ...MONTHLY, name: 'Yearly', priceMinor: 139000, durationDays: 365 };

export const readReport = ({ box, admin }, month) =>
  admin.get(`/boxes/${box.id}/month-report${month ? `?month=${month}` : ''}`);

/** `[active, joined, lapsed]` */
export const memberCounts = async (gym, month) => {
  const { active, joined, lapsed } = (await readReport(gym, month)).current;
  return [active, joined, lapsed];
};

export const readSlipping = async ({ box, admin }) => (await admin.get(`/boxes/${box.id}/slipping`)).items;

export const contactedPath = ({ box }, person) => `/boxes/${box.id}/members/${person.id}/contacted`;

/** Sets the clock to noon on `date`, and checks `people` in to a class then. */
export const train = async (gym, clock, date, people) => {
  clock.set(at('11:55', date));
  const session = await createClass(gym, { start: at('12:00', date) });
  clock.set(session.start);
  for (const { id } of people) await gym.admin.post(`/classes/${session.id}/walk-ins`, { userId: id });
  return session;
};

/** Two classes in each of the twelve weeks from the Monday `first`. `whoComes(week, isSecond)` gives their people. */
export const trainTwelveWeeks = async (gym, clock, first, whoComes) => {
  for (let week = 0; week < 12; week += 1) {
    for (const day of [0, 3]) await train(gym, clock, addDays(first, 7 * week + day), whoComes(week, day > 0));
  }
  clock.set(at('05:00', addDays(first, 84)));
};
