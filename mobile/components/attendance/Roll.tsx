import { MAX_PRESENT } from '@pathlamp/domain/attendance';
import type { Person } from '@pathlamp/domain/groups';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RemoveGuestQuestion } from '@/components/people/RemoveGuest';
import { PeopleList } from '@/components/tracking/PeopleList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { ListWithPanel } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { type OpenMeeting, useRoll } from '@/hooks/attendance/useAttendance';
import { offerUndo } from '@/hooks/client/offerUndo';
import { useNewGuestIds } from '@/hooks/people/usePeople';
import type { Scope } from '@/hooks/tracking/useTracking';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { AddGuestButton } from './MeetingActions';

const SEARCH_FROM = 16;

/** Everyone who might have come, each saved as they are ticked. Its children stand above or beside them. */
export function Roll({
  scope,
  meeting,
  children,
}: {
  scope: Scope;
  meeting: OpenMeeting;
  children: ReactNode;
}) {
  const t = useT();
  const [search, setSearch] = useState('');
  const { present, change, unsentGuests } = meeting;
  const roll = useRoll(scope, search, meeting.data?.people);
  const newGuestIds = useNewGuestIds(scope);
  const [removing, setRemoving] = useState<Person>();
  const absent = (roll.data ?? []).flatMap(({ userId }) => (present.includes(userId) ? [] : userId));
  const offersAll = !search && !roll.hasNextPage && absent.length <= MAX_PRESENT;

  async function tickAll() {
    if (await change({ add: absent }))
      offerUndo(t('attendance.ticked', { count: absent.length }), () => change({ remove: absent }));
  }

  const header = (occasion: ReactNode) => (
    <View className="gap-4 pb-3">
      {occasion}
      {roll.leftOut.length > 0 && (
        <Notice
          tone="idle"
          message={t('common.notMembers', { count: roll.leftOut.length, names: formatList(roll.leftOut) })}
        />
      )}
      <View className={occasion ? 'mt-2' : 'mt-0'}>
        <Section title={t('attendance.whoWasThere')} icon={Users}>
          <View className="flex-row flex-wrap gap-2">
            <AddGuestButton meeting={meeting} inGroup={Boolean(scope.groupId)} />
            {offersAll && (
              <Button
                label={t('attendance.everyone')}
                icon={ListChecks}
                look="secondary"
                compact
                className="grow"
                disabled={absent.length === 0}
                onPress={tickAll}
              />
            )}
          </View>
          {meeting.sending === 'kept' && unsentGuests.length > 0 && (
            <Notice message={t('attendance.guest.waiting', { names: formatList(unsentGuests) })} />
          )}
          {(roll.size >= SEARCH_FROM || search !== '') && (
            <SearchField label={t('groups.searchPeople')} value={search} onChange={setSearch} />
          )}
        </Section>
      </View>
    </View>
  );

  return (
    <>
      <ListWithPanel panel={<View className="gap-4">{children}</View>}>
        {(occasion) => (
          <PeopleList
            query={roll}
            header={header(occasion)}
            empty={
              search ? (
                <EmptyState icon={SearchX} title={t('groups.noMatch')} message={t('groups.noMatchHelp')} />
              ) : (
                <EmptyState icon={Users} title={t('groups.noMembers')} message={t('groups.noMembersHelp')} />
              )
            }
            row={({ userId, displayName }) => (
              <ChoiceRow
                multiple
                leading={<Avatar name={displayName} />}
                title={displayName}
                chosen={present.includes(userId)}
                action={
                  newGuestIds.includes(userId) && (
                    <IconButton
                      icon={UserMinus}
                      label={t('people.removeGuest.label', { name: displayName })}
                      tone="soft"
                      onPress={() => setRemoving({ userId, displayName })}
                    />
                  )
                }
                onPress={() =>
                  void change(present.includes(userId) ? { remove: [userId] } : { add: [userId] })
                }
              />
            )}
          />
        )}
      </ListWithPanel>
      {removing && (
        <RemoveGuestQuestion
          churchId={scope.churchId}
          guest={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
