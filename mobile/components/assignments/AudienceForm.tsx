import type { Assignment, CourseAudience } from '@pathlamp/domain/assignments';
import type { Group } from '@pathlamp/domain/groups';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { GroupSearch } from '@/components/groups/GroupSearch';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { DayPicker } from '@/components/ui/DayPicker';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { dotted, formatDay, formatList, isoDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

const YEARS_AHEAD = 5;

function DueDate({ value, onChange }: { value: string | null; onChange: (day: string | null) => void }) {
  const t = useT();
  const today = new Date();
  return (
    <View className="overflow-hidden rounded-card border-2 border-line">
      <ToggleRow
        icon={Calendar}
        title={t('assignments.dueDate')}
        detail={value ? formatDay(value) : t('assignments.noDueDate')}
        value={value !== null}
        onChange={(due) => onChange(due ? isoDay(addMonths(today, 1)) : null)}
      />
      {value !== null && (
        <View className="px-5 pb-3">
          <DayPicker
            label={t('assignments.dueDate')}
            value={value}
            earliest={isoDay(today)}
            latest={isoDay(addYears(today, YEARS_AHEAD))}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}

export interface AudienceFormProps<Audience> {
  options: { audience: Audience; detail: string }[];
  value: Assignment<Audience>;
  groups: Group[];
  submitLabel: string;
  onSubmit: (assignment: Assignment<Audience>) => void;
  busy?: boolean;
  error?: unknown;
}

export function AudienceForm<Audience extends CourseAudience>(props: AudienceFormProps<Audience>) {
  const t = useT();
  const { options, value, groups, submitLabel, onSubmit, busy, error } = props;
  const [draft, setDraft] = useState(value);
  const { groupIds } = draft;
  const change = (fields: Partial<typeof draft>) => setDraft({ ...draft, ...fields });
  const toggle = (id: string) =>
    change({
      groupIds: groupIds.includes(id) ? groupIds.filter((other) => other !== id) : [...groupIds, id],
    });
  const offered = options.filter(
    ({ audience }) => audience !== 'groups' || groups.length > 0 || value.audience === 'groups',
  );
  const wasChosen = ({ id }: Group) => Number(value.groupIds.includes(id));
  const chosen = draft.audience === 'optional' ? { ...draft, dueOn: null } : draft;

  function inFull({ audience, groupIds, dueOn }: Assignment<CourseAudience>) {
    const names = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
    return dotted(
      audience === 'groups' ? formatList(names) || t('assignments.nobody') : t(`assignments.${audience}`),
      dueOn && t('groups.due', { day: formatDay(dueOn) }),
    );
  }

  return (
    <>
      <View className="gap-2.5">
        {offered.map(({ audience, detail }) => (
          <ChoiceCard
            key={audience}
            title={t(`assignments.${audience}`)}
            detail={detail}
            chosen={draft.audience === audience}
            onPress={() => change({ audience })}
          >
            {audience === 'groups' && (
              <GroupSearch groups={[...groups].sort((a, b) => wasChosen(b) - wasChosen(a))}>
                {(shown) => (
                  <View className="flex-row flex-wrap gap-2">
                    {shown.map(({ id, name }) => (
                      <Chip key={id} label={name} chosen={groupIds.includes(id)} onPress={() => toggle(id)} />
                    ))}
                  </View>
                )}
              </GroupSearch>
            )}
          </ChoiceCard>
        ))}
      </View>
      {draft.audience !== 'optional' && (
        <DueDate value={draft.dueOn} onChange={(dueOn) => change({ dueOn })} />
      )}
      <SharedSheetActions present={inFull(value)} chosen={inFull(chosen)} error={error}>
        <Button
          label={submitLabel}
          busy={busy}
          disabled={draft.audience === 'groups' && groupIds.length === 0}
          onPress={() => onSubmit(chosen)}
        />
      </SharedSheetActions>
    </>
  );
}
