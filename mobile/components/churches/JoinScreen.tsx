import type { InvitePreview } from '@pathlamp/domain/churches';
import { isPersonalCode } from '@pathlamp/domain/invitations';
import { useLocalSearchParams } from 'expo-router';
import { learnerScreen } from '@/components/shell/screensOnDemand';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useSelectChurch } from '@/hooks/accounts/useMe';
import { useInvitePreview, useJoinChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { ContactConsent, useContactForm } from './ContactConsent';
import { goHome, InvitationFrame } from './InvitationFrame';

const ClaimScreen = learnerScreen('ClaimScreen');

function Answer({ code, invite }: { code: string; invite: InvitePreview }) {
  const t = useT();
  const { outcome, churchId, churchName, groupName } = invite;
  const form = useContactForm();
  const join = useJoinChurch();
  const selectChurch = useSelectChurch();
  const name = (outcome === 'joins-group' && groupName) || churchName;

  function enter() {
    selectChurch(churchId);
    goHome();
  }

  function onSuccess() {
    goHome();
    toast(t('churches.invitation.welcome', { name }));
  }

  if (outcome === 'removed') return <Notice tone="idle" message={t('churches.invitation.removed')} />;
  if (outcome === 'already-in') {
    return (
      <>
        <Notice tone="done" message={t('churches.invitation.alreadyIn')} />
        <Button label={t('onboarding.continue')} onPress={enter} />
      </>
    );
  }
  const accept = form.handleSubmit((contact) => join.mutate({ code, ...contact }, { onSuccess }));
  return (
    <>
      {outcome === 'joins-group' ? (
        <Notice message={t('churches.invitation.groupSees')} />
      ) : (
        <ContactConsent form={form} />
      )}
      <ErrorNotice error={join.error} />
      <Button
        label={t('churches.invitation.join', { name })}
        busy={join.isPending}
        onPress={() => accept()}
      />
    </>
  );
}

function ChurchInvitation({ code }: { code: string }) {
  const t = useT();
  return (
    <InvitationFrame preview={useInvitePreview(code)} unknownHelp={t('churches.invitation.unknownHelp')}>
      {(invite) => <Answer code={code} invite={invite} />}
    </InvitationFrame>
  );
}

/** Where an invite link or QR code leads. It names the church before anyone joins it. */
export function JoinScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return isPersonalCode(code) ? <ClaimScreen /> : <ChurchInvitation key={code} code={code} />;
}
