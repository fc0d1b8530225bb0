import { MAIL_OBSTACLES, type MailOutcome } from '@pathlamp/domain/invitations';
import type { Member } from '@pathlamp/domain/tracking';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useMailInvitations } from '@/hooks/invitations/useInviting';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';

function Outcome({ outcome: { queued, skipped }, people }: { outcome: MailOutcome; people: Member[] }) {
  const t = useT();
  const reasons = new Map(skipped.map(({ userId, reason }) => [userId, reason]));
  return (
    <>
      <Notice
        tone={queued > 0 ? 'done' : 'steady'}
        icon={Send}
        message={t('invitations.many.queued', { count: queued })}
      />
      {MAIL_OBSTACLES.map((reason) => {
        const names = people.flatMap(({ userId, displayName }) =>
          reasons.get(userId) === reason ? displayName : [],
        );
        return (
          names.length > 0 && (
            <Notice
              key={reason}
              tone="idle"
              title={t(`invitations.obstacles.${reason}`)}
              message={formatList(names)}
            />
          )
        );
      })}
    </>
  );
}

interface InviteManySheetProps {
  churchId: string;
  members: Member[];
  onClose: () => void;
  onDone: () => void;
}

export function InviteManySheet({ churchId, members, onClose, onDone }: InviteManySheetProps) {
  const t = useT();
  const [people] = useState(members.filter(({ joined }) => !joined));
  const mail = useMailInvitations();
  return (
    <Sheet open title={t('invitations.many.title')} onClose={mail.data ? onDone : onClose}>
      {mail.data ? (
        <Outcome outcome={mail.data} people={people} />
      ) : (
        <>
          <Text tone="soft">{t('invitations.many.help', { count: people.length })}</Text>
          <Text variant="meta">{t('invitations.many.limits')}</Text>
          <VerifyEmailNotice reason="toInvite" />
          <SheetActions error={mail.error}>
            <Button
              label={t('invitations.many.send')}
              icon={Send}
              busy={mail.isPending}
              onPress={() => mail.mutate({ churchId, userIds: people.map(({ userId }) => userId) })}
            />
          </SheetActions>
        </>
      )}
    </Sheet>
  );
}
