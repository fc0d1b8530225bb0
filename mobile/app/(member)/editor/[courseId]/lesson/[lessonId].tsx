export { LessonEditorScreen as default } from '@/components/editor/LessonEditorScreen';
