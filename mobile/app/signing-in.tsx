export { ProviderReturnScreen as default } from '@/components/auth/ProviderReturnScreen';
