import type { InvitePreview } from '@pathlamp/domain/churches';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LampMark } from '@/components/ui/LampMark';
import { Pending } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useSelectChurch } from '@/hooks/accounts/useMe';
import { useInvitePreview, useJoinChurch } from '@/hooks/churches/useChurches';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';
import { NamesakeNotice } from './ChurchMark';
import { ContactConsent, useContactForm } from './ContactConsent';

const goHome = () => router.dismissTo('/');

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

function Invitation({ code }: { code: string }) {
  const t = useT();
  const preview = useInvitePreview(code);
  const { data: invite, error } = preview;
  if (!invite) {
    const unknown = isRefusal(error, 404);
    return (
      <Card>
        {unknown ? (
          <EmptyState icon={KeyRound} title={error.message} message={t('churches.invitation.unknownHelp')} />
        ) : (
          <Pending query={preview} skeletonCards={1} />
        )}
      </Card>
    );
  }
  const place = dotted(
    invite.churchCity,
    invite.groupName && t('churches.invitation.group', { name: invite.groupName }),
  );
  return (
    <>
      <View className="items-center gap-1">
        <Text variant="label" tone="gold">
          {t('churches.invitation.title')}
        </Text>
        <Text variant="title" tone="white" heading={1} className="text-center">
          {invite.churchName}
        </Text>
        {place ? (
          <Text tone="mist" className="text-center">
            {place}
          </Text>
        ) : null}
      </View>
      <Card className="gap-4 p-4">
        <NamesakeNotice church={invite} />
        <Answer code={code} invite={invite} />
      </Card>
    </>
  );
}

/** Where an invite link or QR code leads. It names the church before anyone joins it. */
export function JoinScreen() {
  const t = useT();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <NightScreen title={t('churches.invitation.title')}>
      <View className="items-center">
        <LampMark size={56} />
      </View>
      <Invitation key={code} code={code} />
      <ThemeScope palette="dark">
        <Button label={t('common.goHome')} look="plain" onPress={goHome} />
      </ThemeScope>
    </NightScreen>
  );
}
