import Church from 'lucide-react-native/icons/church';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { AddChurch } from '@/components/churches/MyChurches';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useT } from '@/lib/i18n';

export function JoinInvitation() {
  const t = useT();
  const [joining, setJoining] = useState(false);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-5">
      <EmptyState icon={Church} title={t('leaderboard.noChurch')} message={t('leaderboard.noChurchHelp')}>
        <Button label={t('churches.join')} icon={KeyRound} onPress={() => setJoining(true)} />
      </EmptyState>
      <Sheet open={joining} title={t('churches.add')} onClose={() => setJoining(false)}>
        <AddChurch onDone={() => setJoining(false)} />
      </Sheet>
    </ScrollView>
  );
}
