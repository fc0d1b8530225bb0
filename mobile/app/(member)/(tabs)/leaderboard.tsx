export { LeaderboardScreen as default } from '@/components/leaderboard/LeaderboardScreen';
