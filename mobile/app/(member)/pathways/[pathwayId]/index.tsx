export { PathwayScreen as default } from '@/components/pathways/PathwayScreen';
