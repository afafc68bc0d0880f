import { partOf } from '@kettlehour/rules/parts';
import PartActions from '../../common/classes/PartActions';
import PartCard from '../../common/classes/PartCard';
import WorkoutText from '../../common/classes/WorkoutText';

/** The whole class as its athletes read it. */
const Briefing = ({ session }) =>
  session.parts.map((workout) => {
    const part = partOf(session, workout.id);
    return (
      <PartCard key={workout.id} part={part}>
        <WorkoutText workout={workout} />
        <PartActions part={part} />
      </PartCard>
    );
  });

export default Briefing;
