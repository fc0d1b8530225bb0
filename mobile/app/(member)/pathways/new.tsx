export { NewPathwayScreen as default } from '@/components/pathways/PathwayEditorScreen';
