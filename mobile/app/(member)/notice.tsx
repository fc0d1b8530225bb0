export { NoticeScreen as default } from '@/components/notices/NoticeScreen';
