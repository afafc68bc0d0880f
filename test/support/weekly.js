import { addDays } from '@kettlehour/rules/time';
import { MONDAY, readSchedule } from './classes.js';
import { MONTHLY } from './memberships.js';

export const YEARLY = { ...MONTHLY, name: 'Unlimited Yearly', durationDays: 365 };

/** The date so many days after the test clock's first. */
export const day = (count) => addDays(MONDAY, count);

/** The first class on a date. */
export const classOn = async (gym, date) => (await readSchedule(gym, gym.admin, date))[0];

export const bookWeekly = (person, session, weekdays) =>
  person.post(`/classes/${session.id}/weekly-booking`, weekdays && { weekdays });

export const weeklyOf = async (person) => (await person.get('/weekly-bookings')).items;

/** A person's classes of the first nine weeks. */
export const classesOf = async (gym, person) =>
  (await readSchedule(gym, person, MONDAY, day(61))).filter(({ myBooking }) => myBooking);

/** The same in UTC, as "03-08 18:00" for a seat and otherwise as "03-08 18:00 waitlisted". */
export const weeksOf = async (gym, person) =>
  (await classesOf(gym, person)).map(({ start, myBooking: { status } }) =>
    `${start.slice(5, 10)} ${start.slice(11, 16)} ${status === 'booked' ? '' : status}`.trim(),
  );
