import { MAIL_OBSTACLES, type MailOutcome } from '@pathlamp/domain/invitations';
import type { Member } from '@pathlamp/domain/tracking';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { InvitationLanguage } from '@/components/languages/InvitationLanguage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useMailInvitations } from '@/hooks/invitations/useInviting';
import { formatList } from '@/lib/format';
import { useLanguage, useT } from '@/lib/i18n';

function Outcome({
  outcome: { queued, skipped, more },
  people,
}: {
  outcome: MailOutcome;
  people: Member[] | undefined;
}) {
  const t = useT();
  return (
    <>
      <Notice
        tone={queued > 0 ? 'done' : 'steady'}
        icon={Send}
        message={t('invitations.many.queued', { count: queued })}
      />
      {MAIL_OBSTACLES.map((reason) => {
        const ids = skipped.flatMap((each) => (each.reason === reason ? each.userId : []));
        if (ids.length === 0) return null;
        const names = people?.flatMap(({ userId, displayName }) => (ids.includes(userId) ? displayName : []));
        const who = names ? formatList(names) : t('groups.peopleCount', { count: ids.length });
        return <Notice key={reason} tone="idle" title={who} message={t(`invitations.obstacles.${reason}`)} />;
      })}
      {more && <Notice message={t('invitations.many.more')} />}
    </>
  );
}

interface InviteManySheetProps {
  churchId: string;
  /** Without a selection, everyone who has yet to be invited. */
  members?: Member[];
  onClose: () => void;
  onDone: () => void;
}

export function InviteManySheet({ churchId, members, onClose, onDone }: InviteManySheetProps) {
  const t = useT();
  const [people] = useState(members?.filter(({ joined }) => !joined));
  const [language, setLanguage] = useState(useLanguage());
  const mail = useMailInvitations();
  return (
    <Sheet open title={t('invitations.many.title')} onClose={mail.data ? onDone : onClose}>
      {mail.data ? (
        <Outcome outcome={mail.data} people={people} />
      ) : (
        <>
          <Text tone="soft">
            {people
              ? t('invitations.many.help', { count: people.length })
              : t('invitations.many.everyoneHelp')}
          </Text>
          <InvitationLanguage value={[language]} onChange={([chosen]) => setLanguage(chosen)} />
          <Text variant="meta">{t('invitations.many.limits')}</Text>
          <VerifyEmailNotice reason="toInvite" />
          <SheetActions error={mail.error}>
            <Button
              label={t('invitations.many.send')}
              icon={Send}
              busy={mail.isPending}
              onPress={() =>
                mail.mutate({
                  churchId,
                  language,
                  userIds: people?.map(({ userId }) => userId) ?? 'uninvited',
                })
              }
            />
          </SheetActions>
        </>
      )}
    </Sheet>
  );
}

export function InviteEveryoneButton({ churchId }: { churchId: string }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        label={t('invitations.many.everyone')}
        icon={Send}
        look="secondary"
        onPress={() => setOpen(true)}
      />
      {open && <InviteManySheet churchId={churchId} onClose={close} onDone={close} />}
    </>
  );
}
