export { AddPeopleScreen as default } from '@/components/groups/AddPeopleScreen';
