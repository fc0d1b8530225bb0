import { leads, type Membership, oversees } from '@pathlamp/domain/churches';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSelectedChurch } from '@/hooks/me';
import { t } from '@/locales';

interface LeadersOnlyProps {
  screen: ComponentType<{ church: Membership }>;
  /** Also admits someone who leads only a group. */
  orGroupLeaders?: boolean;
}

/** Shows a screen about the selected church, and starts it afresh when another is selected. */
export function LeadersOnly({ screen: Content, orGroupLeaders }: LeadersOnlyProps) {
  const church = useSelectedChurch();
  if (church && (orGroupLeaders ? oversees(church) : leads(church.role))) {
    return <Content key={church.churchId} church={church} />;
  }
  return (
    <Screen title={church?.churchName ?? t('common.tabs.lead')}>
      <EmptyState icon={Lock} title={t('tracking.leadersOnly')} message={t('tracking.leadersOnlyHelp')}>
        <Button label={t('common.goHome')} onPress={() => router.navigate('/')} />
      </EmptyState>
    </Screen>
  );
}
