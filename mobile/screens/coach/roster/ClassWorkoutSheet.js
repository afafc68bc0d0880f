import { changedFields } from '@kettlehour/rules/edits';
import { changeToParts, namesParts } from '@kettlehour/rules/parts';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Panel, toast, ToggleRow } from '../../../components';
import { reportFailure } from '../../../src/hooks/server';
import { useChangeClass, useSetDayWorkout } from '../../../src/hooks/timetable';
import { useWords } from '../../../src/i18n/words';
import { partsTitle } from '../../../src/utils/classText';
import PartsSheet from '../../common/classes/PartsSheet';
import { useConfirmedWrite } from '../../common/classes/useConfirmedWrite';
import { useDesk } from './DeskContext';

const ClassWorkoutSheet = ({ onClose }) => {
  const { session } = useDesk();
  const t = useWords();
  const [wholeDay, setWholeDay] = useState(false);
  const tell = ({ parts }) =>
    toast.success(t(`coach.workout.${parts.length > 0 ? 'chosen' : 'cleared'}`, { title: partsTitle(parts) }));
  const change = useConfirmedWrite('change', useChangeClass(session.id, tell));
  const setDayWorkout = useSetDayWorkout();
  const { type, start, timeZone } = session;

  const putOnClass = (choice) =>
    change({ scope: 'this', seenIds: session.workoutIds, ...changeToParts(session, choice) }).catch((error) =>
      reportFailure(error, () => putOnClass(choice)),
    );

  const handleSave = (choice) => {
    if (wholeDay) return setDayWorkout.run({ date: dateIn(start, timeZone), type, ...choice });
    return namesParts(changedFields(session, choice)) ? putOnClass(choice) : true;
  };

  return (
    <PartsSheet parts={session.parts} mainId={session.workoutId} onSave={handleSave} onClose={onClose}>
      <Panel>
        <ToggleRow title={t('coach.workout.wholeDay', { type })} value={wholeDay} onChange={setWholeDay} />
      </Panel>
    </PartsSheet>
  );
};

export default ClassWorkoutSheet;
