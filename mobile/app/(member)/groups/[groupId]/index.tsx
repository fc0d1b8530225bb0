export { GroupScreen as default } from '@/components/groups/GroupScreen';
