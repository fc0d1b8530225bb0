import { MEMBER_STATUSES, type PersonStatus } from '@pathlamp/domain/tracking';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chips';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Sheet } from '@/components/ui/Sheet';
import { useDashboard } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import type { FilterProps } from './CourseFilter';

/** The statuses side by side or, `folded`, as one chip that opens them. */
export function StatusFilter({ churchId, filter, onChange, folded }: FilterProps & { folded: boolean }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const chosen = filter.joined === 'false' ? 'not-joined' : filter.status;
  const anyNotJoined = Boolean(useDashboard({ churchId, groupId: filter.groupId }).data?.notJoined);
  const statuses: PersonStatus[] =
    anyNotJoined || chosen === 'not-joined' ? [...MEMBER_STATUSES, 'not-joined'] : [...MEMBER_STATUSES];
  const options = [
    { value: undefined, label: t('tracking.filters.all') },
    ...statuses.map((value) => ({ value, label: t(`tracking.statuses.${value}`) })),
  ];
  const title = t('tracking.filters.status');

  function choose(status: PersonStatus | undefined) {
    setOpen(false);
    onChange(
      status === 'not-joined' ? { status: undefined, joined: 'false' } : { status, joined: undefined },
    );
  }

  if (!folded) return <Chips label={title} options={options} value={chosen} onChange={choose} />;
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        label={chosen ? t(`tracking.statuses.${chosen}`) : title}
        chosen={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <RowGroup role="radiogroup" aria-label={title} className="border border-line">
          {options.map(({ value, label }) => (
            <ChoiceRow key={label} title={label} chosen={value === chosen} onPress={() => choose(value)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
