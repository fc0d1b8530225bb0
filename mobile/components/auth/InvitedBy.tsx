import { View } from 'react-native';
import { LogoPlate } from '@/components/logos/ChurchLogo';
import { LampMark } from '@/components/ui/LampMark';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { useInvitingChurch } from '@/hooks/invitations/useInvitingChurch';
import { useFontScale } from '@/hooks/ui/useTheme';
import { INVITING_IDS } from '@/lib/earlyInvitation';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';

const MARK_HEIGHT = 56;

/** Heads the way in for someone who came by an invitation. Its height never changes, so the form stays put when the name arrives. */
export function InvitedBy({ code }: { code: string }) {
  const t = useT();
  const { data: church, error } = useInvitingChurch(code);
  const { heading, label, meta } = TYPE_SCALE;
  const wordsHeight = (label.leading + 2 * heading.leading + meta.leading) * useFontScale();
  return (
    <View className="-mx-2 -mb-3 justify-center" style={{ minHeight: MARK_HEIGHT + wordsHeight + 16 }}>
      <View id={INVITING_IDS.logo} className="mb-3 items-center" style={{ height: MARK_HEIGHT }}>
        {church?.logo ? <LogoPlate {...church.logo} height={MARK_HEIGHT} /> : <LampMark size={MARK_HEIGHT} />}
      </View>
      {isRefusal(error, 404) ? (
        <View className="mx-2 mb-3">
          <Notice tone="idle" message={t('auth.invited.dead')} />
        </View>
      ) : (
        <View className="gap-0.5">
          <Text variant="label" tone="gold" className="text-center">
            {t('auth.invited.to')}
          </Text>
          <Text
            id={INVITING_IDS.name}
            variant="heading"
            tone="white"
            heading={1}
            numberOfLines={2}
            className="text-center"
          >
            {church?.name ?? t('auth.invited.unnamed')}
          </Text>
          <Text variant="meta" tone="mist" className="text-center">
            {t('auth.invited.why')}
          </Text>
        </View>
      )}
    </View>
  );
}
