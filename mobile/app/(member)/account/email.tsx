export { EmailScreen as default } from '@/components/accounts/EmailScreen';
