export { BlockedScreen as default } from '@/components/moderation/BlockedScreen';
