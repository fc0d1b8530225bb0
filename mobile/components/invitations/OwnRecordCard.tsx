import type { Membership } from '@pathlamp/domain/churches';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { TapGuard } from '@/components/ui/TapGuard';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useAnswerOwnRecord, useOwnRecord } from '@/hooks/invitations/useClaiming';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { ClaimQuestion } from './ClaimQuestion';

function Offer({ church: { churchId, churchName } }: { church: Membership }) {
  const t = useT();
  const record = useOwnRecord(churchId);
  const answer = useAnswerOwnRecord();
  if (!record) return null;

  const reply = (isMe: boolean) => ({
    compact: true,
    className: 'grow',
    busy: answer.isPending && answer.variables.isMe === isMe,
    disabled: answer.isPending && answer.variables.isMe !== isMe,
    onPress: () =>
      answer.mutate(
        { churchId, userId: record.userId, isMe },
        { onSuccess: () => isMe && toast(t('invitations.claim.done')) },
      ),
  });
  return (
    <Card className="gap-4 p-4">
      <ClaimQuestion name={record.displayName} church={churchName} />
      <ErrorNotice error={answer.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...reply(true)} label={t('invitations.claim.yes')} />
        <Button {...reply(false)} label={t('invitations.claim.no')} look="secondary" />
      </View>
      <TapGuard />
    </Card>
  );
}

/** On Home, while the church has one record with the viewer's verified address. */
export function OwnRecordCard() {
  const church = useSelectedChurch();
  return church ? <Offer key={church.churchId} church={church} /> : null;
}
