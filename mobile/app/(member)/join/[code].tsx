export { JoinScreen as default } from '@/components/churches/JoinScreen';
