export { RecoveryScreen as default } from '@/components/auth/RecoveryScreen';
