export { PrivacyScreen as default } from '@/components/legal/LegalScreens';
