import { SUBJECTS } from '@kettlehour/rules/events';
import i18n from '../i18n';
import { confirm, toast } from '../stores/messages';
import { partsTitle } from '../utils/classText';
import { useMe } from './me';
import { useWrite } from './server';

export const SHOWING_CLASSES = [SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.roster, SUBJECTS.calendar, SUBJECTS.admin];
const tell = (outcome, values) => toast.success(i18n.t(`admin.${outcome}`, values));

const tellCreated = ({ classes = 1 }, { weekdays = [], times = [] }) => {
  const weekly = weekdays.length * times.length;
  // The dates may be too few for any class to repeat.
  if (weekly > 0 && classes > weekly) tell('classForm.createdWeek', { count: weekly });
  else tell('classForm.created', { count: classes });
};

/** Takes the body of a new class or of a new series. */
export const useCreateClasses = () => {
  const { box } = useMe();
  return useWrite(({ admin }, body) => (body.weekdays ? admin.createSeries : admin.createClass)(box.id, body), {
    refreshes: SHOWING_CLASSES,
    onDone: tellCreated,
  });
};

/** `preview` takes the same changes as `write`, and only gives their impact. */
export const useChangeClass = (sessionId, onDone = () => tell('classForm.saved')) => ({
  preview: useWrite((api, changes) => api.admin.changeImpact(sessionId, changes)),
  write: useWrite((api, changes) => api.classes.change(sessionId, changes), {
    refreshes: SHOWING_CLASSES,
    onDone,
  }),
});

/** Both take `{scope, only?}`. */
export const useDeleteClass = (sessionId) => ({
  preview: useWrite((api, reach) => api.admin.deleteImpact(sessionId, reach)),
  write: useWrite((api, reach) => api.admin.deleteClass(sessionId, reach), {
    refreshes: SHOWING_CLASSES,
    onDone: ({ classes }) => tell('classForm.deleted', { count: classes }),
  }),
});

const tellDayWorkout = ({ classes: count, kept }, { parts }) => {
  const title = partsTitle(parts);
  const done = i18n.t(`admin.workouts.${title ? 'putOn' : 'takenOff'}`, { title, count });
  if (kept === 0) return toast.success(done);
  const passedOver = i18n.t('admin.workouts.kept', { count: kept });
  return toast.info(count > 0 ? `${done}. ${passedOver}` : passedOver);
};

const putOnDay = (api, boxId, body) =>
  api.classes.setDayWorkout(boxId, { ...body, refusePodiumMoves: true }).catch(async (error) => {
    if (error.code !== 'podium_moves') throw error;
    const agreed = await confirm({
      title: i18n.t('admin.parts.changeMain'),
      message: error.message,
      yes: i18n.t('admin.impact.changeYes'),
      no: i18n.t('admin.impact.no'),
      kind: 'main',
    });
    return agreed && api.classes.setDayWorkout(boxId, body);
  });

/** Takes `{date, type, workoutIds, workoutId}`, with the `parts` to name once they are on. */
export const useSetDayWorkout = () => {
  const { box } = useMe();
  return useWrite((api, { parts, ...body }) => putOnDay(api, box.id, body), {
    refreshes: SHOWING_CLASSES,
    onDone: (answer, choice) => answer && tellDayWorkout(answer, choice),
  });
};

/** With no `workoutId`, `save` makes a new workout. `saveForDay` also takes the `date` that alone changes. */
export const useWorkoutWrites = (workoutId) => {
  const { box } = useMe();
  const subjects = [SUBJECTS.workouts, ...SHOWING_CLASSES];
  const saving = { refreshes: subjects, onDone: ({ title }) => tell('workoutForm.saved', { title }) };
  return {
    preview: useWrite((api, changes) => api.admin.workoutChangeImpact(workoutId, changes)),
    save: useWrite(
      ({ admin }, fields) => (workoutId ? admin.changeWorkout(workoutId, fields) : admin.createWorkout(box.id, fields)),
      saving,
    ),
    saveForDay: useWrite((api, changes) => api.admin.changeWorkoutForDay(workoutId, changes), saving),
    remove: useWrite((api) => api.admin.deleteWorkout(workoutId), {
      refreshes: subjects,
      onDone: () => tell('workoutForm.deleted'),
    }),
  };
};
