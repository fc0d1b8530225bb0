import { leads, type Membership, oversees } from '@pathlamp/domain/churches';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useMembership, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

export function NotALeader({ church }: { church: Membership | undefined }) {
  const t = useT();
  return (
    <Screen title={church?.churchName ?? t('common.tabs.lead')}>
      {church?.leadsGroup ? (
        <EmptyState
          icon={Lock}
          title={t('tracking.churchLeadersOnly')}
          message={t('tracking.churchLeadersOnlyHelp')}
        >
          <Button label={t('tracking.goToLead')} onPress={() => router.dismissTo('/lead')} />
        </EmptyState>
      ) : (
        <EmptyState icon={Lock} title={t('tracking.leadersOnly')} message={t('tracking.leadersOnlyHelp')}>
          <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}

interface LeadersOnlyProps {
  screen: ComponentType<{ church: Membership }>;
  /** Also admits someone who leads only a group. */
  orGroupLeaders?: boolean;
}

/** Shows a screen about the church that its address names, or else the selected one. */
export function LeadersOnly({ screen: Content, orGroupLeaders }: LeadersOnlyProps) {
  const selected = useSelectedChurch();
  const { churchId = selected?.churchId } = useLocalSearchParams<{ churchId?: string }>();
  const church = useMembership(churchId);
  const admitted = church && (orGroupLeaders ? oversees(church) : leads(church.role));
  return admitted ? <Content key={churchId} church={church} /> : <NotALeader church={church} />;
}
