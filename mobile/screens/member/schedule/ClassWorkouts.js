import { partOf } from '@kettlehour/rules/parts';
import { isScored } from '@kettlehour/rules/scores';
import { Panel, PanelRow } from '../../../components';
import { useBoxOf } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import PartCard from '../../common/classes/PartCard';
import ClassResultCard from '../results/ClassResultCard';
import WorkoutBest from '../results/WorkoutBest';
import PartResult from './PartResult';

/** A card for each part. My result follows a class's only workout, and sits in the card of one among several. */
const ClassWorkouts = ({ session }) => {
  'use memo';
  const t = useWords();
  const { division } = useBoxOf(session);
  const { parts, myBooking } = session;
  if (parts.length === 0) {
    return (
      <Panel>
        <PanelRow
          icon="dumbbell"
          tone="inkSoft"
          title={t('schedule.class.noWorkout')}
          detail={t('schedule.class.noWorkoutHint')}
        />
      </Panel>
    );
  }

  const isSingle = parts.length === 1;
  const isMine = (workout) => Boolean(myBooking) && isScored(workout);
  const renderPart = (workout) => {
    const part = partOf(session, workout.id);
    return (
      <PartCard
        key={workout.id}
        part={part}
        division={division}
        actions={isMine(workout) && !isSingle && <PartResult part={part} />}
      >
        <WorkoutBest workout={workout} sessionId={part.id} />
      </PartCard>
    );
  };

  return (
    <>
      {parts.map(renderPart)}
      {isSingle && isMine(session.workout) && <ClassResultCard session={partOf(session)} />}
    </>
  );
};

export default ClassWorkouts;
