import { workoutFormInput } from '@kettlehour/rules/inputs/workouts';
import { ActionButton, isGone, SubmitButton, Text } from '../../../components';
import { useWorkout } from '../../../src/hooks/classes';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useConfirm } from '../../../src/hooks/questions';
import { useSetDayWorkout, useWorkoutWrites } from '../../../src/hooks/timetable';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import Page from '../../common/Page';
import Benchmarks from './Benchmarks';
import WorkoutFields from './WorkoutFields';
import { workoutValues } from './workoutValues';

/**
 * Edits `workout`, if possible for its `date` alone, or makes a new one. `putOn` is the body of a day's workouts, with a
 * null where the new one goes.
 */
const WorkoutFormScreen = ({ route: { params } }) => {
  const t = useWords();
  const formats = useFormats();
  const { date, putOn } = params;
  const { data: workout, error } = useWorkout(params.workout);
  const confirm = useConfirm(workout?.title, isGone(error));
  const { preview, save, saveForDay, remove } = useWorkoutWrites(workout?.id);
  const setDayWorkout = useSetDayWorkout();

  const create = async (fields) => {
    const saved = await save.send(fields);
    if (!putOn) return;
    await setDayWorkout.run({ ...putOn, workoutIds: putOn.workoutIds.map((id) => id ?? saved.id), parts: [saved] });
  };

  const answers = { yes: t('admin.impact.changeYes'), no: t('admin.impact.no') };

  const mayChangeEverywhere = ({ results: count, days }, isAgain) => {
    const reached = [
      date && days > 1 && t('admin.workoutForm.everyDayMessage', { count: days - 1 }),
      count > 0 && t('admin.workoutForm.changeMessage', { count }),
    ].filter(Boolean);
    const question = (isAgain && 'changeAgainTitle') || (date && days > 1 ? 'everyDayTitle' : 'changeTitle');
    return (
      reached.length === 0 ||
      confirm({
        title: t(`admin.workoutForm.${question}`, { title: workout.title, count }),
        message: reached.join(' '),
        ...answers,
      })
    );
  };

  const change = async (changes) => {
    const { days, scoredDates } = date ? await preview.send({}) : {};
    const needsCopy = days > 1 && !scoredDates.includes(date);
    if (!needsCopy) return writeIfAgreed({ preview, write: save }, changes, mayChangeEverywhere);
    const agreed = await confirm({
      title: t('admin.workoutForm.onlyDayTitle', { title: workout.title }),
      message: t('admin.workoutForm.onlyDayMessage', { count: days - 1 }),
      kind: 'main',
      ...answers,
    });
    return agreed && saveForDay.send({ ...changes, date });
  };

  const form = useEditForm(workoutFormInput, workoutValues(workout), {
    isNew: !workout,
    save: workout ? change : create,
    onDone: () => leave(),
  });
  const leave = useLeaveGuard(form);

  const handleDelete = async () => {
    const question = {
      title: t('admin.workoutForm.deleteTitle', { title: workout.title }),
      message: t('admin.workoutForm.deleteMessage'),
      yes: t('common.delete'),
    };
    if ((await confirm(question)) && (await remove.run())) leave();
  };

  return (
    <Page
      title={t(workout ? 'admin.workoutForm.edit' : 'admin.workouts.add')}
      footer={
        <>
          {putOn && !workout && (
            <Text variant="detail" tone="inkSoft" center>
              {t('admin.workoutForm.goesOn', { type: putOn.type, day: formats.shortDay(putOn.date) })}
            </Text>
          )}
          <SubmitButton form={form} title={t(workout ? 'common.save' : 'admin.workoutForm.create')} />
        </>
      }
    >
      {!workout && <Benchmarks form={form} />}
      <WorkoutFields form={form} />
      {workout && !putOn && (
        <ActionButton
          small
          kind="danger"
          title={t('admin.workoutForm.delete')}
          busy={remove.busy}
          onPress={handleDelete}
        />
      )}
    </Page>
  );
};

export default WorkoutFormScreen;
