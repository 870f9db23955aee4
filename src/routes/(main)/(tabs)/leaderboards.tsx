export { LeaderboardsScreen as default } from '@/screens/leaderboards';
