export { RemovedMembersScreen as default } from '@/components/churches/RemovedMembersScreen';
