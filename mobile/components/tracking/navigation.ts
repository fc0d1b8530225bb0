import type { MemberFilter } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';

export type Listing = MemberFilter & { churchId: string };

export function openMembers(listing: Listing) {
  router.push({ pathname: '/lead/members', params: listing });
}

export function openMember(churchId: string, userId: string) {
  router.navigate({ pathname: `/lead/members/${userId}`, params: { churchId } });
}
