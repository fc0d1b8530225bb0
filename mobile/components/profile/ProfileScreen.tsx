import { clsx } from 'clsx';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { CertificateList } from '@/components/certificates/CertificateList';
import { MyChurches } from '@/components/churches/MyChurches';
import { WaitingMarker } from '@/components/offline/SyncStatus';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { OfflineNotice } from '@/components/ui/Notice';
import { ScreenChrome } from '@/components/ui/ScreenChrome';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/accounts/useMe';
import { useChurchPoints, useHome } from '@/hooks/home/useHome';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { ProfileSettings } from './ProfileSettings';

function IdentityCard() {
  const t = useT();
  const { displayName, email } = useMe().user;
  const churchPoints = useChurchPoints();
  const home = useHome().data;
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3.5 p-4">
        <Avatar name={displayName ?? ''} size={60} gold />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          {email ? <Text variant="meta">{email}</Text> : null}
        </View>
      </View>
      <FigureStrip
        onCard
        figures={[
          { icon: Star, label: t('profile.totalPoints'), value: home?.points },
          churchPoints !== undefined
            ? { icon: Church, label: t('profile.churchPoints'), value: churchPoints }
            : { icon: BookOpen, label: t('home.inProgress'), value: home?.continueLearning.length },
          {
            icon: Award,
            label: t('home.certificates', { count: home?.certificateCount ?? 0 }),
            value: home?.certificateCount,
          },
        ]}
      />
    </RowGroup>
  );
}

export function ProfileScreen() {
  const t = useT();
  const wide = useIsWide();
  const column = clsx('gap-6', wide && 'flex-1');
  return (
    <View className="flex-1" style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScreenChrome title={t('common.tabs.profile')} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-page gap-5 self-center p-5">
          <Text variant="title" heading={1}>
            {t('common.tabs.profile')}
          </Text>
          <OfflineNotice message={t('offline.keepLearning')} />
          <IdentityCard />
          <WaitingMarker />
          <VerifyEmailNotice />
          <View className={clsx('gap-6', wide && 'flex-row')}>
            <View className={column}>
              <CertificateList />
              <MyChurches />
            </View>
            <View className={column}>
              <ProfileSettings />
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
