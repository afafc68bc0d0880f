import { workoutFormInput } from '@kettlehour/rules/inputs/workouts';
import { useTranslation } from 'react-i18next';
import { ActionButton, isGone, SubmitButton, Text } from '../../../components';
import { useWorkout } from '../../../src/hooks/classes';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useConfirm } from '../../../src/hooks/questions';
import { useSetDayWorkout, useWorkoutWrites } from '../../../src/hooks/timetable';
import { formatShortDay } from '../../../src/utils/dateText';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import Page from '../../common/Page';
import Benchmarks from './Benchmarks';
import WorkoutFields from './WorkoutFields';
import { workoutValues } from './workoutValues';

/**
 * Edits `workout`, or makes a new one. With `putOn`, the body of a day's workouts, it is for that day alone: what is
 * saved takes the place of `workout` among them, or of a null.
 */
const WorkoutFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { putOn } = params;
  const { data: workout = params.workout, error } = useWorkout(params.workout?.id);
  const confirm = useConfirm(workout?.title, isGone(error));
  const { preview, save, remove } = useWorkoutWrites(workout?.id);
  const { save: add } = useWorkoutWrites();
  const setDayWorkout = useSetDayWorkout();

  const create = async (fields) => {
    const saved = await add.send(fields);
    if (!putOn) return;
    const swap = (id) => (id === (workout?.id ?? null) ? saved.id : id);
    const { workoutIds, workoutId } = putOn;
    await setDayWorkout.run({
      ...putOn,
      workoutIds: workoutIds.map(swap),
      workoutId: workoutId && swap(workoutId),
      parts: [saved],
    });
  };

  const mayReachResults = ({ results: count }, isAgain) =>
    count === 0 ||
    confirm({
      title: t(`admin.workoutForm.${isAgain ? 'changeAgainTitle' : 'changeTitle'}`, { title: workout.title, count }),
      message: t('admin.workoutForm.changeMessage', { count }),
      yes: t('admin.impact.changeYes'),
      no: t('admin.impact.no'),
    });

  const change = async (changes) => {
    const count = putOn ? (await preview.send({})).days - 1 : 0;
    if (count < 1) return writeIfAgreed({ preview, write: save }, changes, mayReachResults);
    const agreed = await confirm({
      title: t('admin.workoutForm.onlyDayTitle', { title: workout.title }),
      message: t('admin.workoutForm.onlyDayMessage', { count }),
      yes: t('admin.impact.changeYes'),
      no: t('admin.impact.no'),
      kind: 'main',
    });
    return agreed && create({ ...workout, ...changes });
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
              {t('admin.workoutForm.goesOn', { type: putOn.type, day: formatShortDay(putOn.date) })}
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
