import { type PaceChoice, PACES } from '@pathlamp/domain/pace';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useSavePace } from '@/hooks/pace/usePace';
import { useToday } from '@/hooks/ui/useToday';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { StartField } from './StartField';

export const paceOptions = () => PACES.map((value) => ({ value, label: t(`pace.every.${value}`) }));

export const thenClose = (onClose: () => void) => ({
  onSuccess() {
    onClose();
    toast(t('pace.saved'));
  },
});

export function PaceSheet({
  courseId,
  stored,
  onClose,
}: {
  courseId: string;
  stored: PaceChoice;
  onClose: () => void;
}) {
  const t = useT();
  const today = useToday();
  const [every, setEvery] = useState(stored.every);
  const [dated, setDated] = useState(stored.startsOn !== null);
  const [day, setDay] = useState(stored.startsOn ?? today);
  const save = useSavePace(courseId);
  return (
    <Sheet open title={t('pace.title')} onClose={onClose}>
      <Chips
        label={t('pace.title')}
        options={[...paceOptions(), { value: null, label: t('pace.none') }]}
        value={every}
        onChange={setEvery}
      />
      <Text variant="small" tone="soft">
        {t(every ? 'pace.guides' : 'pace.noneHelp')}
      </Text>
      {every && (
        <Chips
          label={t('pace.start')}
          options={[
            { value: false, label: t('pace.fromOwnStart') },
            { value: true, label: t('pace.fromDate') },
          ]}
          value={dated}
          onChange={setDated}
        />
      )}
      {every && dated && <StartField value={day} onChange={setDay} />}
      <SheetActions error={save.error}>
        <Button
          label={t('pace.save')}
          busy={save.isPending}
          onPress={() => save.mutate({ courseId, every, startsOn: dated ? day : null }, thenClose(onClose))}
        />
      </SheetActions>
    </Sheet>
  );
}
