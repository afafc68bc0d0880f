import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, toast, ToggleRow } from '../../../components';
import { reportFailure } from '../../../src/hooks/server';
import { useChangeClass, useSetDayWorkout } from '../../../src/hooks/timetable';
import { useConfirmedWrite } from '../../common/classes/useConfirmedWrite';
import WorkoutPicker from '../../common/classes/WorkoutPicker';

const ClassWorkoutSheet = ({ desk: { session }, onClose }) => {
  const { t } = useTranslation();
  const [wholeDay, setWholeDay] = useState(false);
  const tell = ({ workoutTitle: title }) =>
    toast.success(t(`coach.workout.${title ? 'chosen' : 'cleared'}`, { title }));
  const change = useConfirmedWrite('change', useChangeClass(session.id, tell));
  const setDayWorkout = useSetDayWorkout();
  const { type, start, timeZone } = session;

  const putOnClass = (workout) =>
    change({ scope: 'this', workoutId: workout?.id ?? null }).catch((error) =>
      reportFailure(error, () => putOnClass(workout)),
    );

  const handlePick = (workout) => {
    onClose();
    return wholeDay ? setDayWorkout.run({ date: dateIn(start, timeZone), type, workout }) : putOnClass(workout);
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
