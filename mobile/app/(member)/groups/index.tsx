export { GroupsScreen as default } from '@/components/groups/GroupsScreen';
