export { LeadScreen as default } from '@/components/tracking/LeadScreen';
