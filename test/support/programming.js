import { MONDAY } from './classes.js';

export const programDay = ({ box, admin }, date, parts, fields) =>
  admin.put(`/boxes/${box.id}/day-workout`, { date, type: 'WOD', workoutIds: parts.map(({ id }) => id), ...fields });

export const previewCopy = ({ box, admin }, copy) =>
  admin.get(`/boxes/${box.id}/programming/copy-impact?${new URLSearchParams(copy)}`);

export const copyDays = ({ box, admin }, copy) => admin.post(`/boxes/${box.id}/programming/copy`, copy);

/** A week's programming, as "03-01 WOD 07:00,18:00 Back Squat Fran*", where the star marks the main workout. */
export const weekLines = async ({ box, admin }, from = MONDAY) => {
  const { items, workouts } = await admin.get(`/boxes/${box.id}/programming?from=${from}`);
  return items.flatMap(({ date, type, versions }) =>
    versions.map(({ times, workoutIds, workoutId }) => {
      const titleOf = (id) => workouts.find((workout) => workout.id === id).title + (id === workoutId ? '*' : '');
      return [date.slice(5), type, times, ...workoutIds.map(titleOf)].join(' ');
    }),
  );
};
