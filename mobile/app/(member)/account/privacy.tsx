import { learnerScreen } from '@/components/shell/screensOnDemand';

// The public page again, here beside the rail.
export default learnerScreen('PrivacyScreen');
