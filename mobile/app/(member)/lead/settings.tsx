export { ChurchSettingsScreen as default } from '@/components/churches/ChurchSettingsScreen';
