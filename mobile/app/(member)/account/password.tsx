export { PasswordScreen as default } from '@/components/accounts/PasswordScreen';
