import DayBoardScreen from '../../screens/member/boards/DayBoardScreen';
import RecordsScreen from '../../screens/member/boards/RecordsScreen';
import CommunityScreen from '../../screens/member/community/CommunityScreen';
import HallOfFameScreen from '../../screens/member/community/HallOfFameScreen';
import LeaderboardScreen from '../../screens/member/results/LeaderboardScreen';
import ResultEntryScreen from '../../screens/member/results/ResultEntryScreen';

export const screens = {
  Community: CommunityScreen,
  DayBoard: DayBoardScreen,
  Records: RecordsScreen,
  HallOfFame: HallOfFameScreen,
  Leaderboard: LeaderboardScreen,
  ResultEntry: ResultEntryScreen,
};
