export { EditPathwayScreen as default } from '@/components/pathways/PathwayEditorScreen';
