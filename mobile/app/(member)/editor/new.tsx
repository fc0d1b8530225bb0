export { NewCourseScreen as default } from '@/components/editor/NewCourseScreen';
