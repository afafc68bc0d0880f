import { SUBJECTS } from '@kettlehour/rules/events';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { useWrite } from './server';

const refreshes = [SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.roster, SUBJECTS.calendar, SUBJECTS.admin];
const tell = (outcome, values) => toast.success(i18n.t(`admin.${outcome}`, values));

/** Takes the body of a new class or of a new series. */
export const useCreateClasses = () => {
  const { box } = useMe();
  return useWrite(({ admin }, body) => (body.weekdays ? admin.createSeries : admin.createClass)(box.id, body), {
    refreshes,
    onDone: (_answer, { weekdays, times }) =>
      weekdays
        ? tell('classForm.createdWeek', { count: weekdays.length * times.length })
        : tell('classForm.createdOne'),
  });
};

/** `preview` takes the same changes, and only gives their impact. */
export const useChangeClass = (sessionId) => ({
  preview: useWrite((api, changes) => api.admin.changeImpact(sessionId, changes)),
  change: useWrite((api, changes) => api.classes.change(sessionId, changes), {
    refreshes,
    onDone: () => tell('classForm.saved'),
  }),
});

/** `reach` is `{scope, only?}`. */
export const useDeleteClass = (sessionId, reach) => ({
  preview: useWrite((api) => api.admin.deleteImpact(sessionId, reach)),
  remove: useWrite((api) => api.admin.deleteClass(sessionId, reach), {
    refreshes,
    onDone: ({ classes }) => tell('classForm.deleted', { count: classes }),
  }),
});

/** Takes `{date, type, workout}`. A null workout takes that day's off. */
export const useSetDayWorkout = () => {
  const { box } = useMe();
  return useWrite(
    (api, { workout, ...classes }) => api.classes.setDayWorkout(box.id, { ...classes, workoutId: workout?.id ?? null }),
    {
      refreshes,
      onDone: ({ classes: count }, { workout }) =>
        workout ? tell('workouts.putOn', { title: workout.title, count }) : tell('workouts.takenOff'),
    },
  );
};

/** With no `workoutId`, `save` makes a new workout. */
export const useWorkoutWrites = (workoutId) => {
  const { box } = useMe();
  const subjects = [SUBJECTS.workouts, ...refreshes];
  return {
    save: useWrite(
      ({ admin }, fields) => (workoutId ? admin.changeWorkout(workoutId, fields) : admin.createWorkout(box.id, fields)),
      { refreshes: subjects, onDone: ({ title }) => tell('workoutForm.saved', { title }) },
    ),
    remove: useWrite((api) => api.admin.deleteWorkout(workoutId), {
      refreshes: subjects,
      onDone: () => tell('workoutForm.deleted'),
    }),
  };
};
