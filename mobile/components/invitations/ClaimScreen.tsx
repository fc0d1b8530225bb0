import type { PersonalInvitation } from '@pathlamp/domain/invitations';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { ContactConsent, useContactForm } from '@/components/churches/ContactConsent';
import { goHome, InvitationFrame } from '@/components/churches/InvitationFrame';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useAcceptInvitation, usePersonalInvitation } from '@/hooks/invitations/useClaiming';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { setDestination } from '@/stores/session';
import { ClaimQuestion } from './ClaimQuestion';

function Answer({ code, invitation }: { code: string; invitation: PersonalInvitation }) {
  const t = useT();
  const { outcome, displayName, churchName } = invitation;
  const form = useContactForm();
  const accept = useAcceptInvitation();
  const signOut = useSignOut();
  if (outcome === 'removed') return <Notice tone="idle" message={t('churches.invitation.removed')} />;

  function onSuccess() {
    goHome();
    toast(
      outcome === 'already-in'
        ? t('invitations.claim.done')
        : t('churches.invitation.welcome', { name: churchName }),
    );
  }

  function switchAccount() {
    setDestination(`/join/${code}`);
    return signOut();
  }

  const agree = form.handleSubmit((contact) => accept.mutate({ code, ...contact }, { onSuccess }));
  return (
    <>
      <ClaimQuestion name={displayName} church={churchName} />
      {outcome === 'joins-church' && <ContactConsent form={form} />}
      <ErrorNotice error={accept.error} />
      <View className="gap-2">
        {outcome === 'has-record' ? (
          <Notice tone="idle" message={t('invitations.errors.hasRecord')} />
        ) : (
          <Button label={t('invitations.claim.yes')} busy={accept.isPending} onPress={() => agree()} />
        )}
        <Button label={t('invitations.claim.otherAccount')} look="plain" onPress={switchAccount} />
      </View>
    </>
  );
}

/** Where a person's own link leads. */
export function ClaimScreen() {
  const t = useT();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <InvitationFrame preview={usePersonalInvitation(code)} unknownHelp={t('invitations.claim.goneHelp')}>
      {(invitation) => <Answer key={code} code={code} invitation={invitation} />}
    </InvitationFrame>
  );
}
