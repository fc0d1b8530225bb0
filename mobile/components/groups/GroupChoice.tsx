import type { Group } from '@pathlamp/domain/groups';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { useT } from '@/lib/i18n';
import { describeGroup, GroupSearch } from './GroupSearch';

interface GroupChoiceProps {
  groups: Group[];
  chosenIds: string[];
  onChange: (groupIds: string[]) => void;
  multiple?: boolean;
}

export function GroupChoice({ groups, chosenIds, onChange, multiple }: GroupChoiceProps) {
  const t = useT();
  function choose(id: string) {
    if (!multiple) onChange([id]);
    else onChange(chosenIds.includes(id) ? chosenIds.filter((each) => each !== id) : [...chosenIds, id]);
  }
  return (
    <GroupSearch groups={groups}>
      {(shown) => (
        <RowGroup
          role={multiple ? 'group' : 'radiogroup'}
          aria-label={t('groups.groups')}
          className="border border-line"
        >
          {shown.map((group) => (
            <ChoiceRow
              key={group.id}
              multiple={multiple}
              title={group.name}
              detail={describeGroup(group)}
              chosen={chosenIds.includes(group.id)}
              onPress={() => choose(group.id)}
            />
          ))}
        </RowGroup>
      )}
    </GroupSearch>
  );
}
