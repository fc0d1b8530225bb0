import { INVITATION_DAYS, type InvitationState } from '@pathlamp/domain/invitations';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { InvitationLanguage } from '@/components/languages/InvitationLanguage';
import { RowGroup } from '@/components/ui/Card';
import { Answers } from '@/components/ui/Confirm';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useMe, useMembership } from '@/hooks/accounts/useMe';
import {
  useCancelInvitation,
  useInvitationState,
  useMailInvitations,
  useOpenInvitation,
} from '@/hooks/invitations/useInviting';
import { dotted, shortDay } from '@/lib/format';
import { t, translatorFor, useLanguage, useT } from '@/lib/i18n';
import { shareText } from '@/lib/shareText';
import { toast } from '@/lib/toast';

interface InviteProps {
  churchId: string;
  member: MemberDetail;
}

function describe({ expiresAt, mail, mailedAt }: InvitationState) {
  if (!expiresAt) return t('invitations.states.none');
  return dotted(
    mail && t(`invitations.states.${mail}`, { day: mailedAt ? shortDay(mailedAt) : '' }),
    t('invitations.states.open', { day: shortDay(expiresAt) }),
  );
}

function Ways({ churchId, member, hasLink, onDone }: InviteProps & { hasLink: boolean; onDone: () => void }) {
  const t = useT();
  const { userId, displayName: name, contact } = member;
  const church = useMembership(churchId)?.churchName ?? '';
  const { emailVerified } = useMe().user;
  const [open, mail, cancel] = [useOpenInvitation(), useMailInvitations(), useCancelInvitation()];
  const [cancelling, setCancelling] = useState(false);
  const [language, setLanguage] = useState(useLanguage());
  const obstacle = mail.data?.skipped[0]?.reason;

  function finish(news: string) {
    onDone();
    toast(news);
  }

  const share = ({ url }: { url: string }) =>
    void shareText(translatorFor(language)('invitations.message', { name, church, url }));
  // Safari shares only within a tap, which a slow reply outlasts. The second tap needs no reply.
  const shareLink = () =>
    open.data ? share(open.data) : open.mutate({ churchId, userId }, { onSuccess: share });
  const mailLink = () =>
    mail.mutate(
      { churchId, userIds: [userId], language },
      { onSuccess: ({ queued }) => queued > 0 && finish(t('invitations.states.waiting')) },
    );

  if (cancelling) {
    return (
      <>
        <Notice tone="idle" title={t('invitations.cancelQuestion')} message={t('invitations.cancelHelp')} />
        <Answers
          destructive
          confirmLabel={t('invitations.cancel')}
          busy={cancel.isPending}
          error={cancel.error}
          onClose={() => setCancelling(false)}
          onConfirm={() =>
            cancel.mutate({ churchId, userId }, { onSuccess: () => finish(t('invitations.cancelled')) })
          }
        />
      </>
    );
  }
  return (
    <>
      <Text tone="soft">{t('invitations.help', { days: INVITATION_DAYS })}</Text>
      <InvitationLanguage value={[language]} onChange={([chosen]) => setLanguage(chosen)} />
      <RowGroup className="border border-line">
        <Row
          icon={Share}
          title={t('invitations.share')}
          trailing={open.isPending ? <Spinner /> : null}
          onPress={shareLink}
        />
        <Row
          icon={Mail}
          title={t('invitations.mail')}
          detail={
            contact?.email ? t('invitations.mailTo', { email: contact.email }) : t('invitations.needsEmail')
          }
          trailing={mail.isPending ? <Spinner /> : null}
          onPress={contact?.email ? mailLink : undefined}
        />
        {hasLink && (
          <Row
            icon={Unlink}
            tone="danger"
            title={t('invitations.cancel')}
            trailing={null}
            onPress={() => setCancelling(true)}
          />
        )}
      </RowGroup>
      {open.data && (
        <Text variant="meta" selectable className="text-center">
          {open.data.url}
        </Text>
      )}
      {obstacle && <Notice tone="idle" message={t(`invitations.obstacles.${obstacle}`)} />}
      <ErrorNotice error={open.error ?? mail.error} />
      {Boolean(contact?.email) && !emailVerified && <VerifyEmailNotice reason="toInvite" />}
    </>
  );
}

/** How a person's invitation stands, and the ways to send it. */
export function InviteRow(props: InviteProps) {
  const t = useT();
  const [inviting, setInviting] = useState(false);
  const state = useInvitationState(props.churchId, props.member.userId).data;
  const close = () => setInviting(false);
  return (
    <>
      <Row
        icon={Send}
        tone="gold-ink"
        title={t('invitations.row')}
        detail={state && describe(state)}
        onPress={() => setInviting(true)}
      />
      <Sheet
        open={inviting}
        title={t('invitations.title', { name: props.member.displayName })}
        onClose={close}
      >
        <Ways {...props} hasLink={Boolean(state?.expiresAt)} onDone={close} />
      </Sheet>
    </>
  );
}
