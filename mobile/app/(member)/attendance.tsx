export { AttendanceScreen as default } from '@/components/groups/AttendanceScreen';
