export { CourseListScreen as default } from '@/components/editor/CourseListScreen';
