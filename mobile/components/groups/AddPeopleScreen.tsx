import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PeopleSearch } from '@/components/tracking/PeopleSearch';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCandidates, useGroupMemberToggles } from '@/hooks/groups/useGroups';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

export function AddPeopleScreen() {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const [search, setSearch] = useState('');
  const admissionOf = useGroupMemberToggles(groupId);
  const parent = `/groups/${groupId}`;
  return (
    <Screen
      title={t('groups.addPeople')}
      parent={parent}
      scrolls={false}
      footer={<Button label={t('groups.done')} onPress={() => goBack(parent)} />}
    >
      <PeopleSearch
        query={useCandidates(groupId, search)}
        search={search}
        onSearch={setSearch}
        empty={{ title: t('groups.allAdded'), message: t('groups.allAddedHelp') }}
        row={({ userId, displayName }) => {
          const admission = admissionOf(userId, false);
          return (
            <ChoiceRow
              {...admission}
              multiple
              leading={<Avatar name={displayName} />}
              title={displayName}
              detail={admission.chosen ? t('groups.added') : null}
            />
          );
        }}
      >
        <Text variant="small" tone="soft">
          {t('groups.addHelp')}
        </Text>
      </PeopleSearch>
    </Screen>
  );
}
