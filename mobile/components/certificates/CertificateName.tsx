import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { View } from 'react-native';
import { OwnNameSheet } from '@/components/accounts/OwnNameSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

/** Shows the name that the certificate will carry, with a way to change it. */
export function CertificateName() {
  const t = useT();
  const name = useMe().user.displayName ?? '';
  const [editing, setEditing] = useState(false);
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-2">
      <Ornament>
        <Icon as={Award} tone="gold-ink" size={16} />
      </Ornament>
      <Text variant="meta" className="shrink text-center">
        {t('certificates.name.line', { name })}
      </Text>
      <Button
        label={t('certificates.name.change')}
        aria-label={t('certificates.name.changeLabel')}
        look="plain"
        compact
        onPress={() => setEditing(true)}
      />
      <OwnNameSheet
        open={editing}
        title={t('certificates.name.title')}
        offlineMessage={t('certificates.name.offline')}
        onClose={() => setEditing(false)}
      />
    </View>
  );
}
