import type { Group } from '@pathlamp/domain/groups';
import { type CoursePace, paceChoiceOf } from '@pathlamp/domain/pace';
import { useState } from 'react';
import { View } from 'react-native';
import { describeGroup, GroupSearch } from '@/components/groups/GroupSearch';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { useSavePace } from '@/hooks/pace/usePace';
import { useToday } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';
import { describePace, paceOptions, thenClose } from './PaceSheet';
import { StartField } from './StartField';

interface Pacing {
  courseId: string;
  pace: CoursePace;
  onClose: () => void;
}

export function GroupStartForm({ courseId, pace, groupId, onClose }: Pacing & { groupId: string }) {
  const t = useT();
  const today = useToday();
  const replaces = paceChoiceOf(pace, groupId);
  const [every, setEvery] = useState(replaces.every ?? pace.every ?? 'week');
  const [startsOn, setStartsOn] = useState(replaces.startsOn ?? today);
  const [save, remove] = [useSavePace(courseId), useSavePace(courseId)];
  return (
    <>
      <Chips label={t('pace.title')} options={paceOptions()} value={every} onChange={setEvery} />
      <StartField value={startsOn} onChange={setStartsOn} />
      <SharedSheetActions
        present={describePace(replaces)}
        chosen={describePace({ every, startsOn })}
        error={save.error ?? remove.error}
      >
        <Button
          label={t('pace.save')}
          busy={save.isPending}
          onPress={() => save.mutate({ courseId, groupId, every, startsOn, replaces }, thenClose(onClose))}
        />
        {replaces.every && (
          <Button
            label={t('pace.groups.remove')}
            look="plain"
            busy={remove.isPending}
            onPress={() => remove.mutate({ courseId, groupId, every: null, replaces }, thenClose(onClose))}
          />
        )}
      </SharedSheetActions>
    </>
  );
}

/** Sets a group's own start for a course. Given several groups, it first asks which. */
export function GroupStartSheet({ groups, ...pacing }: Pacing & { groups: Group[] }) {
  const t = useT();
  const [group, setGroup] = useState(groups.length === 1 ? groups[0] : undefined);
  return (
    <Sheet open title={group?.name ?? t('pace.groups.which')} onClose={pacing.onClose}>
      {group ? (
        <GroupStartForm {...pacing} groupId={group.id} />
      ) : (
        <GroupSearch groups={groups}>
          {(shown) => (
            <View className="-mx-4">
              {shown.map((each) => (
                <Row
                  key={each.id}
                  title={each.name}
                  detail={describeGroup(each)}
                  onPress={() => setGroup(each)}
                />
              ))}
            </View>
          )}
        </GroupSearch>
      )}
    </Sheet>
  );
}
