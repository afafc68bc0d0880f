import { z } from 'zod';
import { MAX_PARTS, namesParts } from '../parts.js';
import { daysBetween, instantAt } from '../time.js';
import { date, flag, id, impactToken, instant, line, oneOf, optional, timeOfDay, whole } from './fields.js';

export const MAX_CAPACITY = 100;
const MAX_SCHEDULE_DAYS = 62;
const MAX_DAILY_TIMES = 24;

const sortedOnce = (values) => [...new Set(values)].sort();

export const classType = line('a class type', 60);

const shared = {
  type: classType,
  coachId: id('a coach'),
  durationMin: whole(1, 1440),
  capacity: whole(1, MAX_CAPACITY),
};

export const weekdays = () =>
  z
    .array(whole(1, 7), 'Choose at least one day')
    .min(1, 'Choose at least one day')
    .max(7, 'Choose at most 7 days')
    .overwrite(sortedOnce);

const pattern = {
  weekdays: weekdays(),
  times: z
    .array(timeOfDay(), 'Add at least one time')
    .min(1, 'Add at least one time')
    .max(MAX_DAILY_TIMES, `Add at most ${MAX_DAILY_TIMES} times`)
    .overwrite(sortedOnce),
  until: optional(date()),
};

const parts = {
  workoutId: optional(id('a workout')),
  workoutIds: z
    .array(id('a workout'), 'Send a list of workouts')
    .max(MAX_PARTS, `Choose at most ${MAX_PARTS} workouts`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each workout only once')
    .optional(),
};

const classFields = z.object({ ...shared, ...parts, start: instant() });

const refuseDuplicates = flag().optional();

export const classInput = classFields.extend({ refuseDuplicates });

export const seriesInput = z
  .object({ ...shared, ...pattern, from: date(), skipPast: flag().optional(), refuseDuplicates })
  .refine(({ from, until }) => !until || until >= from, {
    path: ['until'],
    error: 'Choose a last date on or after the first',
  });

export const classScopeInput = z.object({
  scope: oneOf(['this', 'following'], 'which classes').default('this'),
  only: optional(oneOf(['time', 'weekday_time'], 'which classes')),
  impactToken,
});

export const classChangeInput = classFields
  .extend({ ...pattern, seenIds: parts.workoutIds })
  .partial()
  .extend(classScopeInput.shape);

// On a form, `start` is a time of day.
const oneClassForm = classFields.extend({ date: date(), start: timeOfDay() });
const followingForm = z.object({ ...shared, ...pattern, start: timeOfDay() });
const narrowedForm = followingForm.omit({ weekdays: true, times: true });

/**
 * The class form, which gives the body of a call. `scope` is `weekly` or `once` for new classes, and `this` or
 * `following` for an edit. The following classes start from the edited one's own `classDate`.
 */
export const classFormInput = ({ scope, only }, timeZone, classDate) => {
  if (scope === 'weekly') return seriesInput;
  const laterClassesForm = only ? narrowedForm : followingForm;
  return (scope === 'following' ? laterClassesForm : oneClassForm).transform(({ date: day = classDate, ...body }) => ({
    ...body,
    start: instantAt(day, body.start, timeZone),
  }));
};

export const scheduleInput = z
  .object({ from: date(), to: date() })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: 'Choose a last date on or after the first' })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_SCHEDULE_DAYS, {
    path: ['to'],
    error: `Choose at most ${MAX_SCHEDULE_DAYS} days`,
  });

export const dayWorkoutInput = z
  .object({ date: date(), type: classType, ...parts, seenIds: parts.workoutIds, refusePodiumMoves: flag().optional() })
  .refine(namesParts, { path: ['workoutId'], error: 'Choose a workout' });
