import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { Chip } from '@/components/ui/Chips';
import { useHandedCallCount } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import { CourseFilter, type FilterProps } from './CourseFilter';
import { StatusFilter } from './StatusFilter';

const FILTERS = ['status', 'followUp', 'courseId', 'groupId'] as const;

/** `folded` is one line that scrolls. It starts with the filters that the screen opened with, so that they show. */
export function MemberFilters({ folded, ...props }: FilterProps & { folded: boolean }) {
  const t = useT();
  const { churchId, filter, onChange } = props;
  const [order] = useState(() => [...new Set([...FILTERS.filter((name) => filter[name]), ...FILTERS])]);
  const handed = useHandedCallCount({ churchId, groupId: filter.groupId });
  const followUps =
    handed > 0 || filter.followUp === 'mine' ? (['due', 'mine'] as const) : (['due'] as const);
  const controls = {
    status: <StatusFilter {...props} folded={folded} />,
    courseId: <CourseFilter {...props} />,
    groupId: (
      <GroupFilter
        churchId={churchId}
        groupId={filter.groupId}
        onChange={(groupId) => onChange({ groupId })}
      />
    ),
    followUp: followUps.map((followUp) => (
      <Chip
        key={followUp}
        label={t(followUp === 'due' ? 'tracking.filters.due' : 'calls.mine')}
        chosen={filter.followUp === followUp}
        onPress={() => onChange({ followUp: filter.followUp === followUp ? undefined : followUp })}
      />
    )),
  };
  const chips = (folded ? order : FILTERS).map((name) => <Fragment key={name}>{controls[name]}</Fragment>);
  if (!folded) return <View className="shrink flex-row flex-wrap gap-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {chips}
    </ScrollView>
  );
}
