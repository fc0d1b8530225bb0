import type { RosterChoices, RosterPerson } from '@pathlamp/domain/roster';
import { useState } from 'react';
import { PersonFields, usePersonForm } from '@/components/people/PersonFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';

interface MendSheetProps {
  person: RosterPerson;
  choices: RosterChoices;
  onChoose: (change: RosterChoices) => void;
  onClose: () => void;
}

/** Types over one person's rows of the file, or leaves them out. */
export function MendSheet({ person, choices, onChoose, onClose }: MendSheetProps) {
  const t = useT();
  const { rows, reason, outcome } = person;
  const { mends = [], leftOutRows = [] } = choices;
  const form = usePersonForm(person);
  const [groups, setGroups] = useState(person.groups.join('; '));
  const othersLeftOut = leftOutRows.filter((row) => !rows.includes(row));
  const isLeftOut = othersLeftOut.length < leftOutRows.length;

  function choose(change: RosterChoices) {
    onClose();
    onChoose(change);
  }

  const save = form.handleSubmit(({ displayName: name, email, phone }) => {
    const mended = rows.map((row) => ({ row, name, email: email ?? '', phone: phone ?? '', groups }));
    choose({
      mends: [...mends.filter(({ row }) => !rows.includes(row)), ...mended],
      leftOutRows: othersLeftOut,
    });
  });

  return (
    <Sheet open title={t('roster.row', { number: rows[0] ?? 0 })} onClose={onClose}>
      {reason ? <Notice tone={outcome === 'problem' ? 'idle' : 'steady'} message={reason} /> : null}
      <PersonFields form={form} onSubmit={save} />
      <TextField
        label={t('roster.mend.groups')}
        hint={t('roster.mend.groupsHint')}
        value={groups}
        onChangeText={setGroups}
        onSubmitEditing={() => void save()}
      />
      <SheetActions>
        <Button label={t('common.save')} onPress={() => save()} />
        <Button
          label={t(isLeftOut ? 'roster.mend.putBack' : 'roster.mend.leaveOut')}
          look="plain"
          compact
          onPress={() => choose({ leftOutRows: isLeftOut ? othersLeftOut : [...leftOutRows, ...rows] })}
        />
      </SheetActions>
    </Sheet>
  );
}
