import type { CertificateCheck } from '@pathlamp/domain/certificates';
import type { LogoRef } from '@pathlamp/domain/logos';
import { router, useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { LogoPlate } from '@/components/logos/ChurchLogo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { LampMark } from '@/components/ui/LampMark';
import { ErrorState } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useCertificateCheck, useCheckedLogo } from '@/hooks/certificates/useCertificates';
import { dotted, formatDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { isRetryable } from '@/services/api/errors';

function CheckedLogo({ logo }: { logo: LogoRef }) {
  return <LogoPlate aspect={logo.aspect} image={useCheckedLogo(logo).data?.image} height={48} />;
}

function Face({
  holderName,
  courseTitle,
  churchLogo,
  churchName,
  churchCity,
  issuedOn,
  serial,
}: CertificateCheck) {
  const t = useT();
  return (
    <ThemeScope palette="light" className="rounded-card bg-gold-wash p-2.5">
      <View className="items-center gap-2 rounded-input border border-gold px-4 py-6">
        {churchLogo ? <CheckedLogo logo={churchLogo} /> : <LampMark size={44} tone="gold-ink" />}
        <Text variant="label" tone="gold-ink" className="text-center">
          {t('certificates.heading')}
        </Text>
        <Text variant="hero" tone="accent" heading={2} className="mt-3 text-center">
          {holderName}
        </Text>
        <View className="my-1 h-px w-1/2 bg-gold" />
        <Text variant="small" tone="soft" className="text-center">
          {t('certificates.hasCompleted')}
        </Text>
        <Text variant="heading" className="text-center">
          {courseTitle}
        </Text>
        {churchName ? (
          <Text tone="soft" className="text-center">
            {dotted(churchName, churchCity)}
          </Text>
        ) : null}
        <Text variant="control" className="mt-4 text-center">
          {formatDay(issuedOn)}
        </Text>
        <Text variant="meta" tone="soft" selectable className="-mt-1 text-center">
          {t('certificates.serial', { serial })}
        </Text>
      </View>
    </ThemeScope>
  );
}

function Verdict({ serial }: { serial: string }) {
  const t = useT();
  const { data, error, isFetching, refetch } = useCertificateCheck(serial);
  if (error && !isRetryable(error)) {
    return (
      <Card role="alert">
        <EmptyState
          icon={SearchX}
          title={t('certificates.unknown')}
          message={t('certificates.unknownHelp')}
        />
      </Card>
    );
  }
  if (!data) {
    if (isFetching) return <Spinner tone="gold" large />;
    return (
      <Card>
        <ErrorState error={error} onRetry={() => refetch()} />
      </Card>
    );
  }
  return (
    <>
      <View className="items-center gap-1.5">
        <Icon as={BadgeCheck} tone="gold" size={44} weight={1.6} />
        <Text variant="hero" tone="white" heading={1} className="text-center">
          {t('certificates.genuine')}
        </Text>
        <Text tone="mist" className="text-center">
          {t('certificates.genuineHelp')}
        </Text>
      </View>
      <Face {...data} />
      {data.correctedOn ? (
        <Text variant="small" tone="mist" className="text-center">
          {t('certificates.correctedOn', { day: formatDay(data.correctedOn) })}
        </Text>
      ) : null}
    </>
  );
}

/** Where a certificate's QR code leads. It needs no account. */
export function CertificateCheckScreen() {
  const t = useT();
  const { serial } = useLocalSearchParams<{ serial: string }>();
  return (
    <NightScreen title={t('certificates.check')}>
      <Verdict serial={serial} />
      <Button label={t('certificates.openApp')} look="glass" onPress={() => router.replace('/')} />
    </NightScreen>
  );
}
