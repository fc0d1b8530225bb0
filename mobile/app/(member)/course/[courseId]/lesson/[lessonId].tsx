export { PlayerScreen as default } from '@/components/player/PlayerScreen';
