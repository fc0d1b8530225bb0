import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { SearchField } from '@/components/ui/SearchField';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { useTimeZones } from '@/hooks/timeZones/useTimeZones';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { deviceTimeZone, placeOf } from '@/lib/timeZone';
import { toast } from '@/lib/toast';
import { matchingZones } from './matchingZones';

const MOST_SHOWN = 8;

interface TimeZoneSheetProps {
  churchId: string;
  timeZone: string | null;
  onClose: () => void;
}

export function TimeZoneSheet({ churchId, timeZone, onClose }: TimeZoneSheetProps) {
  const t = useT();
  const [device] = useState(deviceTimeZone);
  const [chosen, setChosen] = useState(timeZone ?? device);
  const [search, setSearch] = useState('');
  const zones = useTimeZones();
  const update = useUpdateChurch();

  function onSuccess() {
    onClose();
    toast(t('timeZones.saved'));
  }

  const choices = (names: string[]) =>
    names.length === 0 ? (
      <Text tone="soft">{t('timeZones.noMatch')}</Text>
    ) : (
      <View role="radiogroup" aria-label={t('timeZones.title')} className="gap-2.5">
        {names.slice(0, MOST_SHOWN).map((name) => (
          <ChoiceCard
            key={name}
            title={placeOf(name)}
            detail={
              name === device ? t('timeZones.thisDevice') : dotted(...name.replace(/_/g, ' ').split('/'))
            }
            chosen={name === chosen}
            onPress={() => setChosen(name)}
          />
        ))}
      </View>
    );

  return (
    <Sheet open title={t('timeZones.title')} onClose={onClose}>
      <SearchField label={t('timeZones.search')} value={search} onChange={setSearch} />
      {search.trim() ? (
        <Loaded query={zones} skeletonCards={1}>
          {({ items }) => choices(matchingZones(items, search))}
        </Loaded>
      ) : (
        choices([...new Set([timeZone, device ?? 'UTC', chosen].flatMap((name) => name ?? []))])
      )}
      <SharedSheetActions
        present={timeZone ? placeOf(timeZone) : ''}
        chosen={chosen ? placeOf(chosen) : ''}
        error={update.error}
      >
        <Button
          label={chosen ? t('timeZones.ask.use', { place: placeOf(chosen) }) : t('timeZones.ask.choose')}
          disabled={!chosen}
          busy={update.isPending}
          onPress={() => update.mutate({ churchId, timeZone: chosen, replaces: { timeZone } }, { onSuccess })}
        />
      </SharedSheetActions>
    </Sheet>
  );
}
