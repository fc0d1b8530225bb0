import type { Group } from '@pathlamp/domain/groups';
import { router } from 'expo-router';

type GroupAddress = Pick<Group, 'id' | 'churchId'>;

export function openAttendance({ id: groupId, churchId }: GroupAddress, day?: string) {
  router.navigate({ pathname: '/attendance', params: { churchId, groupId, day } });
}

export function openGroupPage({ id, churchId }: GroupAddress) {
  router.navigate({ pathname: `/groups/${id}/week`, params: { churchId } });
}
