import type { LogoRef } from '@pathlamp/domain/logos';
import type { Translate } from '@pathlamp/locales/message';
import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InvitationLanguage, type InvitationLanguages } from '@/components/languages/InvitationLanguage';
import { ChurchLogo } from '@/components/logos/ChurchLogo';
import { InviteSheetButton } from '@/components/reports/InviteSheetButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/client/useServices';
import { translatorFor, useLanguage, useT } from '@/lib/i18n';
import { links } from '@/lib/links';
import { copyText, shareText } from '@/lib/shareText';
import { toast } from '@/lib/toast';

interface Invite {
  logo: LogoRef | null | undefined;
  name: string;
  link: string;
  code: string;
  heading: string;
  help: string;
}

/** Fills the screen, for a projector or a picture to put on a slide. */
function Slide({ logo, name, link, code, heading, help, onClose }: Invite & { onClose: () => void }) {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const size = Math.min(width * 0.72, height * 0.5);
  return (
    <View className="flex-1 bg-night" style={{ paddingTop: top, paddingBottom: bottom }}>
      <IconButton
        icon={X}
        label={t('common.close')}
        tone="white"
        className="mr-2.5 mt-2.5 self-end"
        onPress={onClose}
      />
      <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-5 px-5 pb-12">
        {logo && <ChurchLogo logo={logo} height={56} />}
        <Text variant="title" tone="white" heading={2} className="text-center">
          {heading}
        </Text>
        <QrCode link={link} label={t('churches.invite.qr', { name })} size={size} />
        <Text
          variant="title"
          tone="gold"
          allowFontScaling={false}
          style={{ fontSize: size / 7.5, lineHeight: size / 6, letterSpacing: size / 80 }}
        >
          {code}
        </Text>
        <Text tone="mist" className="text-center">
          {help}
        </Text>
      </ScrollView>
    </View>
  );
}

interface InviteCardProps {
  churchName: string;
  inviteCode: string;
  groupName?: string;
  logo: Invite['logo'];
  /** The read that the code came from. Someone else may renew the code while it shows. */
  source: { refetch: (options?: { throwOnError: boolean }) => Promise<{ data?: { inviteCode: string } }> };
  /** More actions, under the card's own. */
  children?: ReactNode;
}

export function InviteCard({ children, source, logo, ...invitation }: InviteCardProps) {
  const t = useT();
  const { churchName, inviteCode, groupName } = invitation;
  const [enlarged, setEnlarged] = useState(false);
  const [languages, setLanguages] = useState<InvitationLanguages>([useLanguage()]);
  const { origin } = useServices();
  const address = origin.replace(/^https?:\/\//, '');
  const link = links.invite(origin, inviteCode);
  const code = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
  const nameIn = (say: Translate) =>
    groupName ? say('churches.invite.groupAt', { group: groupName, church: churchName }) : churchName;
  const inEach = (write: (say: Translate) => string) => languages.map(translatorFor).map(write);
  const message = inEach((say) => say('churches.invite.message', { name: nameIn(say), link, code })).join(
    '\n\n',
  );
  const invite = {
    logo,
    name: nameIn(t),
    link,
    code,
    heading: inEach((say) => say('churches.invitation.join', { name: nameIn(say) })).join('\n'),
    help: inEach((say) => say('churches.invite.scan', { address })).join('\n'),
  };
  const action = { look: 'secondary', compact: true, className: 'grow' } as const;

  async function readInvite() {
    const { data } = await source.refetch({ throwOnError: true });
    return { ...invitation, languages, inviteCode: data?.inviteCode ?? inviteCode };
  }

  /** A browser copies or shares only straight after a tap, so the code is checked afterwards. */
  async function handOut(sending: Promise<void>) {
    const [{ data }] = await Promise.all([source.refetch(), sending]);
    if (data && data.inviteCode !== inviteCode) toast(t('churches.invite.overtaken'), 'error');
  }

  function enlarge() {
    setEnlarged(true);
    return source.refetch();
  }
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2 p-4">
      <QrCode link={invite.link} label={t('churches.invite.qr', invite)} size={156} />
      <View className="max-w-full grow basis-72 gap-2">
        <View className="mb-2 items-center">
          <Text variant="meta">{t('churches.code')}</Text>
          <Text variant="title" selectable className="text-center" style={{ letterSpacing: 3 }}>
            {invite.code}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...action}
            label={t('churches.invite.copy')}
            icon={Copy}
            onPress={() => handOut(copyText(inviteCode))}
          />
          <Button
            {...action}
            look="primary"
            label={t('churches.invite.share')}
            icon={Share}
            onPress={() => handOut(shareText(message))}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button {...action} label={t('churches.invite.enlarge')} icon={Maximize} onPress={enlarge} />
          <View className="grow">
            <InviteSheetButton readInvite={readInvite} logo={logo} />
          </View>
        </View>
        <View className="mt-2">
          <InvitationLanguage pairs value={languages} onChange={setLanguages} />
        </View>
        {children}
      </View>
      <Overlay open={enlarged} title={t('churches.invite.qr', invite)} onClose={() => setEnlarged(false)}>
        <Slide {...invite} onClose={() => setEnlarged(false)} />
      </Overlay>
    </Card>
  );
}
