export { CelebrationScreen as default } from '@/components/courses/CelebrationScreen';
