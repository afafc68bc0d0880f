import { useLeaderboard } from '../../../src/hooks/results';
import MyResult from './MyResult';
import ResultPrompt from './ResultPrompt';

const ClassResultCard = ({ session }) => {
  const { query, board, unsynced } = useLeaderboard(session.id, session);
  if (query.isLoading) return null;
  return (
    <>
      <ResultPrompt session={session} mine={board?.mine} unsynced={unsynced} />
      {board?.mine && <MyResult session={session} board={board} unsynced={unsynced} />}
    </>
  );
};

export default ClassResultCard;
