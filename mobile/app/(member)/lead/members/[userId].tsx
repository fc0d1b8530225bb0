export { MemberScreen as default } from '@/components/tracking/MemberScreen';
