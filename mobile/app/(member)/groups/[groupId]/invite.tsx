export { GroupInviteScreen as default } from '@/components/groups/GroupInviteScreen';
