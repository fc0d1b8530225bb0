import { leaderScreen } from '@/components/shell/screensOnDemand';

export default leaderScreen('PathwayScreen');
