import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Community: onDemand(() => import('../../screens/member/community/CommunityScreen')),
  DayBoard: onDemand(() => import('../../screens/member/boards/DayBoardScreen')),
  Records: onDemand(() => import('../../screens/member/boards/RecordsScreen')),
  HallOfFame: onDemand(() => import('../../screens/member/community/HallOfFameScreen')),
  Leaderboard: onDemand(() => import('../../screens/member/results/LeaderboardScreen')),
  ResultEntry: onDemand(() => import('../../screens/member/results/ResultEntryScreen')),
};
