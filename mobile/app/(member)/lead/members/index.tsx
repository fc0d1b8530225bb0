export { MembersScreen as default } from '@/components/tracking/MembersScreen';
