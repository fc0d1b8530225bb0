import { type PaceChoice, PACES } from '@pathlamp/domain/pace';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSavePace } from '@/hooks/pace/usePace';
import { useToday } from '@/hooks/ui/useToday';
import { dotted, namedDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { StartField } from './StartField';

export const paceOptions = () => PACES.map((value) => ({ value, label: t(`pace.every.${value}`) }));

export function describePace({ every, startsOn }: PaceChoice) {
  if (!every) return t('pace.none');
  return dotted(t(`pace.every.${every}`), startsOn && t('pace.from', { day: namedDay(startsOn) }));
}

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
  const chosen = { every, startsOn: dated ? day : null };
  const replaces = { every: stored.every, startsOn: stored.startsOn };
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
      <SharedSheetActions present={describePace(stored)} chosen={describePace(chosen)} error={save.error}>
        <Button
          label={t('pace.save')}
          busy={save.isPending}
          onPress={() => save.mutate({ courseId, ...chosen, replaces }, thenClose(onClose))}
        />
      </SharedSheetActions>
    </Sheet>
  );
}
