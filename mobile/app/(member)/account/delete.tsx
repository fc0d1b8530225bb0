export { DeleteAccountScreen as default } from '@/components/accounts/DeleteAccountScreen';
