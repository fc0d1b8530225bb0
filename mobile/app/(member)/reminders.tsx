import { learnerScreen } from '@/components/shell/screensOnDemand';

export default learnerScreen('RemindersScreen');
