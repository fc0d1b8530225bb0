import type { Membership } from '@pathlamp/domain/churches';
import type { Roster } from '@pathlamp/domain/roster';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { AddPersonSheet } from '@/components/people/AddPersonSheet';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { releaseFile } from '@/services/roster/heldFile';
import type { RosterFile } from '@/services/roster/sendRoster';
import { ImportHistory } from './ImportHistory';
import { RosterPreview } from './RosterPreview';
import { RosterSource } from './RosterSource';

function AddPeople({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  const [file, setFile] = useState<RosterFile>();
  const [imported, setImported] = useState<Roster['totals']>();
  const [adding, setAdding] = useState(false);
  const [pasted, setPasted] = useState('');
  useEffect(() => file && (() => releaseFile(file)), [file]);

  function close(totals?: Roster['totals']) {
    setImported(totals);
    if (totals) setPasted('');
    setFile(undefined);
  }

  if (file) return <RosterPreview churchId={churchId} file={file} onClose={close} />;
  return (
    <Screen title={t('people.title')} parent="/lead" broad>
      {imported && (
        <Card role="status">
          <EmptyState
            icon={CircleCheck}
            title={t('roster.summary', { added: imported.add, updated: imported.update })}
            message={t('roster.doneHelp')}
          >
            <Button
              label={t('roster.seePeople')}
              onPress={() =>
                router.push({ pathname: '/lead/members', params: { churchId, joined: 'false' } })
              }
            />
          </EmptyState>
        </Card>
      )}
      <Columns>
        <Column>
          <Section title={t('people.addOne')} icon={UserPlus}>
            <Card className="gap-4 p-4">
              <Text tone="soft">{t('people.addOneHelp')}</Text>
              <Button
                label={t('people.addOne')}
                icon={UserPlus}
                look="secondary"
                onPress={() => setAdding(true)}
              />
            </Card>
          </Section>
        </Column>
        <Column>
          <RosterSource pasted={pasted} onPaste={setPasted} onChosen={setFile} />
        </Column>
      </Columns>
      <ImportHistory churchId={churchId} onUndone={close} />
      {adding && <AddPersonSheet churchId={churchId} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function RosterScreen() {
  return <LeadersOnly screen={AddPeople} />;
}
