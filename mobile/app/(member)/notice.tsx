export { NoticeScreen as default } from '@/components/groups/NoticeScreen';
