import type { Member } from '@pathlamp/domain/tracking';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import { Remark } from '@/components/tracking/Remark';
import { useClient } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';

/** Says who has a member's call, if it has been handed to anyone. */
export function useCallHolder({ call }: Member) {
  const t = useT();
  const { userId } = useClient();
  if (!call) return undefined;
  if (call.leaderId === userId) return t('calls.withYou');
  return call.leaderName ? t('calls.with', { name: call.leaderName }) : t('calls.withAnyone');
}

export function CallRemark({ member }: { member: Member }) {
  const holder = useCallHolder(member);
  return holder ? <Remark icon={PhoneForwarded} tone="steady" text={holder} /> : null;
}
