export { CourseInsightScreen as default } from '@/components/tracking/CourseInsightScreen';
