export { CourseEditorScreen as default } from '@/components/editor/CourseEditorScreen';
