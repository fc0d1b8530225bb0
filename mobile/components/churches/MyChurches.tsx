import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { ChurchChoice, useChurchChoice } from './ChurchChoice';
import { ChurchList } from './ChurchSwitcher';
import { ContactSharingRow } from './ContactSharingRow';
import { LeaveChurchRow } from './LeaveChurchRow';

export function AddChurch({ onDone }: { onDone: () => void }) {
  const t = useT();
  const choice = useChurchChoice('join');
  const submit = () =>
    choice.submit((next) => {
      onDone();
      if (next) router.navigate(next);
    });
  return (
    <>
      <ChurchChoice choice={choice} onSubmit={submit} />
      <SheetActions>
        <Button label={t('onboarding.continue')} busy={choice.busy} onPress={submit} />
      </SheetActions>
    </>
  );
}

export function MyChurches() {
  const t = useT();
  const church = useSelectedChurch();
  const [adding, setAdding] = useState(false);
  return (
    <Section title={t('churches.yourChurches')} icon={Church}>
      <ChurchList />
      <RowGroup>
        <Row icon={Plus} title={t('churches.add')} onPress={() => setAdding(true)} />
        {church && <ContactSharingRow church={church} />}
        {church && <LeaveChurchRow key={church.churchId} church={church} />}
      </RowGroup>
      <Sheet open={adding} title={t('churches.add')} onClose={() => setAdding(false)}>
        <AddChurch onDone={() => setAdding(false)} />
      </Sheet>
    </Section>
  );
}
