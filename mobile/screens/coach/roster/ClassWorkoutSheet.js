import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, toast, ToggleRow } from '../../../components';
import { useUpdateClass } from '../../../src/hooks/roster';
import { useSetDayWorkout } from '../../../src/hooks/timetable';
import WorkoutPicker from '../../common/classes/WorkoutPicker';

const ClassWorkoutSheet = ({ desk: { session }, onClose }) => {
  const { t } = useTranslation();
  const [wholeDay, setWholeDay] = useState(false);
  const tune = useUpdateClass(session.id);
  const setDayWorkout = useSetDayWorkout();
  const { type, start, timeZone } = session;

  const handlePick = async (workout) => {
    onClose();
    if (wholeDay) await setDayWorkout.run({ date: dateIn(start, timeZone), type, workout });
    else if (await tune.run({ workoutId: workout?.id ?? null })) {
      toast.success(workout ? t('coach.workout.chosen', { title: workout.title }) : t('coach.workout.cleared'));
    }
  };

  return (
    <WorkoutPicker chosenId={session.workoutId} onPick={handlePick} onClose={onClose}>
      <Panel>
        <ToggleRow title={t('coach.workout.wholeDay', { type })} value={wholeDay} onChange={setWholeDay} />
      </Panel>
    </WorkoutPicker>
  );
};

export default ClassWorkoutSheet;
