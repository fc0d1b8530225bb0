export { DraftsScreen as default } from '@/components/editor/drafts/DraftsScreen';
