import type { MemberFilter } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';

export function openMembers(filter: MemberFilter) {
  router.push({ pathname: '/lead/members', params: filter });
}

export function openMember(userId: string) {
  router.navigate(`/lead/members/${userId}`);
}
