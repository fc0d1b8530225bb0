export { CourseScreen as default } from '@/components/courses/CourseScreen';
