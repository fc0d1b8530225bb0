export { DownloadsScreen as default } from '@/components/offline/DownloadsScreen';
