import type { LogoRef } from '@pathlamp/domain/logos';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChurchLogo } from '@/components/logos/ChurchLogo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LampMark } from '@/components/ui/LampMark';
import { type Loadable, Pending } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { NamesakeNotice } from './ChurchMark';

export const goHome = () => router.dismissTo('/');

/** A longer name is set smaller, so that a small phone still shows the question. */
const SHORT_NAME = 24;

interface Invited {
  churchId: string;
  churchName: string;
  churchCity: string | null;
  churchLogo: LogoRef | null;
  groupName?: string | null;
}

interface InvitationFrameProps<Invite> {
  preview: Loadable<Invite>;
  /** What to do about a link that leads nowhere. */
  unknownHelp: string;
  children: (invite: Invite) => ReactNode;
}

function Invitation<Invite extends Invited>({
  preview,
  unknownHelp,
  children,
}: InvitationFrameProps<Invite>) {
  const t = useT();
  const { data: invite, error } = preview;
  if (!invite) {
    return (
      <Card>
        {isRefusal(error, 404) ? (
          <EmptyState icon={KeyRound} title={error.message} message={unknownHelp} />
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
        <Text
          variant={invite.churchName.length > SHORT_NAME ? 'heading' : 'title'}
          tone="white"
          heading={1}
          className="text-center"
        >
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
        {children(invite)}
      </Card>
    </>
  );
}

/** The screen that an invitation's link opens. It names the church above the answer. */
export function InvitationFrame<Invite extends Invited>(props: InvitationFrameProps<Invite>) {
  const t = useT();
  const logo = props.preview.data?.churchLogo;
  return (
    <NightScreen title={t('churches.invitation.title')}>
      <View className="items-center">
        {logo ? <ChurchLogo logo={logo} height={56} /> : <LampMark size={56} />}
      </View>
      <Invitation {...props} />
      <ThemeScope palette="dark">
        <Button label={t('common.goHome')} look="plain" onPress={goHome} />
      </ThemeScope>
    </NightScreen>
  );
}
