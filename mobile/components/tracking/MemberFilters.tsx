import { MEMBER_STATUSES } from '@pathlamp/domain/tracking';
import { View } from 'react-native';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { Chip, Chips } from '@/components/ui/Chips';
import { t, useT } from '@/lib/i18n';
import { CourseFilter, type FilterProps } from './CourseFilter';

const statusOptions = () => [
  { value: undefined, label: t('tracking.filters.all') },
  ...MEMBER_STATUSES.map((value) => ({ value, label: t(`tracking.statuses.${value}`) })),
];

export function MemberFilters(props: FilterProps) {
  const t = useT();
  const { churchId, filter, onChange } = props;
  return (
    <View className="gap-2">
      <View className="-mx-5">
        <Chips
          scrolls
          label={t('tracking.filters.status')}
          options={statusOptions()}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={t('tracking.filters.due')}
          chosen={Boolean(filter.followUp)}
          onPress={() => onChange({ followUp: filter.followUp ? undefined : 'due' })}
        />
        <CourseFilter {...props} />
        <GroupFilter
          churchId={churchId}
          groupId={filter.groupId}
          onChange={(groupId) => onChange({ groupId })}
        />
      </View>
    </View>
  );
}
