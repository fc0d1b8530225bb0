import type { AccountDetails } from '@pathlamp/domain/accounts';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Church from 'lucide-react-native/icons/church';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccountDetails, useDeleteAccount } from '@/hooks/accounts/useAccountSettings';
import { useMe, useSelectChurch } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { Unreachable } from '@/services/api/errors';
import { DownloadDataRow } from './DownloadDataRow';
import { ProofGate } from './ProofGate';

function SoleAdminNotice({ churchId, churchName, hasOtherMembers }: AccountDetails['soleAdminOf'][number]) {
  const t = useT();
  const selectChurch = useSelectChurch();
  const outcome = hasOtherMembers ? 'handOver' : 'closes';

  function chooseAdmin() {
    selectChurch(churchId);
    router.push('/lead/settings');
  }

  return (
    <Notice
      tone="idle"
      icon={Church}
      title={t(`accounts.deletion.${outcome}`, { churchName })}
      message={t(`accounts.deletion.${outcome}Help`)}
    >
      {hasOtherMembers && (
        <Button
          label={t('accounts.deletion.chooseAdmin')}
          look="plain"
          compact
          className="max-w-full"
          onPress={chooseAdmin}
        />
      )}
    </Notice>
  );
}

export function DeleteAccountScreen() {
  const t = useT();
  const { email, displayName } = useMe().user;
  const soleAdminOf = useAccountDetails().data?.soleAdminOf ?? [];
  const [understood, setUnderstood] = useState(false);
  const remove = useDeleteAccount();
  return (
    <Screen title={t('accounts.deletion.title')} parent="/account">
      <OfflineNotice message={t('accounts.needsConnection')} />
      <View className="gap-2">
        <Text variant="hero">{t('accounts.deletion.headline')}</Text>
        <Text tone="soft">{t('accounts.deletion.intro', { account: email ?? displayName ?? '' })}</Text>
      </View>
      {soleAdminOf.map((church) => (
        <SoleAdminNotice key={church.churchId} {...church} />
      ))}
      <Section title={t('accounts.deletion.erased')} icon={Trash}>
        <Bullets points={t('accounts.deletion.erasedPoints', { returnObjects: true })} />
      </Section>
      <Section title={t('accounts.deletion.kept')} icon={Archive}>
        <Bullets points={t('accounts.deletion.keptPoints', { returnObjects: true })} />
      </Section>
      <Card>
        <DownloadDataRow />
      </Card>
      <View className="gap-3">
        <Card>
          <ChoiceRow
            multiple
            title={t('accounts.deletion.understood')}
            chosen={understood}
            onPress={() => setUnderstood(!understood)}
          />
        </Card>
        {remove.error instanceof Unreachable ? (
          <Notice tone="idle" message={t('accounts.deletion.unanswered')} />
        ) : (
          <ProofGate write={remove} />
        )}
        <Button
          label={t('accounts.deletion.title')}
          icon={Trash}
          look="danger"
          disabled={!understood}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
      </View>
    </Screen>
  );
}
