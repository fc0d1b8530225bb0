import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Church from 'lucide-react-native/icons/church';
import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe, useSelectChurch, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function ChurchList({ onChosen }: { onChosen?: () => void }) {
  const t = useT();
  const { memberships } = useMe();
  const selected = useSelectedChurch();
  const selectChurch = useSelectChurch();
  if (memberships.length === 0) return null;
  return (
    <RowGroup role="radiogroup" aria-label={t('churches.switch')}>
      {memberships.map(({ churchId, churchName, churchCity, role }) => (
        <ChoiceRow
          key={churchId}
          icon={Church}
          title={churchName}
          detail={dotted(t(`churches.roles.${role}`), churchCity)}
          chosen={churchId === selected?.churchId}
          onPress={() => {
            selectChurch(churchId);
            onChosen?.();
          }}
        />
      ))}
    </RowGroup>
  );
}

/** Names the selected church on a dark header, and offers the others to someone who has several. */
export function ChurchSwitcher() {
  const t = useT();
  const switchable = useMe().memberships.length > 1;
  const name = useSelectedChurch()?.churchName ?? t('home.independent');
  const [open, setOpen] = useState(false);
  const lines = useIsCramped() ? 1 : 2;
  const label = (
    <View className="flex-row items-center gap-2">
      <Icon as={Church} tone="gold" size={16} />
      <Text variant="meta" tone="mist" numberOfLines={lines} className="shrink">
        {name}
      </Text>
      {switchable && <Icon as={ChevronDown} tone="mist" size={16} />}
    </View>
  );
  if (!switchable) return label;
  return (
    <>
      <Touchable
        aria-label={t('churches.switchFrom', { name })}
        className="-my-3 min-h-11 max-w-full justify-center self-start py-3"
        onPress={() => setOpen(true)}
      >
        {label}
      </Touchable>
      <Sheet open={open} title={t('churches.switch')} onClose={() => setOpen(false)}>
        <ChurchList onChosen={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
