import CommunityScreen from '../../screens/member/community/CommunityScreen';
import HallOfFameScreen from '../../screens/member/community/HallOfFameScreen';
import LeaderboardScreen from '../../screens/member/results/LeaderboardScreen';
import ResultEntryScreen from '../../screens/member/results/ResultEntryScreen';

export const screens = {
  Community: CommunityScreen,
  HallOfFame: HallOfFameScreen,
  Leaderboard: LeaderboardScreen,
  ResultEntry: ResultEntryScreen,
};
