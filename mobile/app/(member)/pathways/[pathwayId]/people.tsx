export { StepPeopleScreen as default } from '@/components/pathways/StepPeopleScreen';
