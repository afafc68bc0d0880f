import { resultRefusal } from '@kettlehour/rules/afterClass';
import { useNow } from '../../../src/hooks/clock';
import { useLeaderboard } from '../../../src/hooks/results';
import PartActions from '../../common/classes/PartActions';
import MyResult from '../results/MyResult';
import ResultPrompt from '../results/ResultPrompt';

/** The foot of a part that I am booked for: my result, or the way to log one. */
const PartResult = ({ part }) => {
  const now = useNow();
  const { board, unsynced } = useLeaderboard(part.id, part);
  const isRefused = unsynced?.state === 'refused';
  const isOpen = !resultRefusal({ session: part, status: part.myBooking.status, now });
  return (
    <>
      {isRefused && <ResultPrompt session={part} unsynced={unsynced} />}
      {board?.mine && <MyResult session={part} board={board} unsynced={unsynced} />}
      <PartActions part={part} mayLog={isOpen && !isRefused && !board?.mine} />
    </>
  );
};

export default PartResult;
