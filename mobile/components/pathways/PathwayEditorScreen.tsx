import { leads, type Membership } from '@pathlamp/domain/churches';
import type { Pathway } from '@pathlamp/domain/pathways';
import { translate } from '@pathlamp/locales/message';
import { router, useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { audienceOptions, AudienceRow, AudienceSection } from '@/components/assignments/AudienceSection';
import { ConflictSheet } from '@/components/editor/ConflictSheet';
import { DraftLoader } from '@/components/editor/DraftLoader';
import { DraftsRow } from '@/components/editor/drafts/DraftsRow';
import { SaveBar } from '@/components/editor/SaveBar';
import { LeadersOnly, NotALeader } from '@/components/tracking/LeadersOnly';
import { Card } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useMembership } from '@/hooks/accounts/useMe';
import type { DraftForm } from '@/hooks/editor/useDraftForm';
import { draftNames } from '@/hooks/editor/useDrafts';
import { usePathway, useRemovePathway } from '@/hooks/pathways/usePathways';
import { useT } from '@/lib/i18n';
import { ReachWarnings } from './ReachWarnings';
import { StepsField } from './StepsField';
import { type PathwayEditing, type PathwayValues, usePathwayForm } from './usePathwayForm';

function RemoveButton({ pathway, onRemoved }: { pathway: Pathway; onRemoved: () => void }) {
  const t = useT();
  const remove = useRemovePathway();
  function onSuccess() {
    onRemoved();
    router.dismissTo('/lead');
  }
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('pathways.remove')} onPress={() => setAsking(true)} />
      <Confirm
        open={asking && !remove.isSuccess}
        title={t('groups.removeTitle', { name: pathway.title })}
        onClose={() => setAsking(false)}
        message={t('pathways.removeHelp')}
        confirmLabel={t('groups.delete')}
        destructive
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ pathwayId: pathway.id, version: pathway.version }, { onSuccess })}
      />
    </>
  );
}

function Fields({ churchId, pathway, draft }: PathwayEditing & { draft: DraftForm<PathwayValues> }) {
  const t = useT();
  const { control } = draft.form;
  return (
    <Columns>
      <Column>
        <Card className="p-4">
          <FormField
            control={control}
            name="title"
            label={t('pathways.name')}
            placeholder={t('pathways.namePlaceholder')}
          />
        </Card>
        <Controller
          control={control}
          name="steps"
          render={({ field, fieldState: { error } }) => (
            <Section title={t('pathways.steps')} icon={Route}>
              <StepsField churchId={churchId} steps={field.value} onChange={field.onChange} />
              <Text variant="meta" {...(error && { role: 'alert', tone: 'danger' })}>
                {error?.message
                  ? translate(t, error.message)
                  : t(field.value.length > 0 ? 'pathways.arrangeHelp' : 'pathways.stepsHelp')}
              </Text>
            </Section>
          )}
        />
      </Column>
      <Column>
        <Controller
          control={control}
          name="assignment"
          render={({ field }) => (
            <AudienceSection>
              <AudienceRow
                churchId={churchId}
                options={audienceOptions()}
                value={field.value}
                submitLabel={t('groups.done')}
                onSubmit={(assignment, close) => {
                  field.onChange(assignment);
                  close();
                }}
              />
              <ReachWarnings churchId={churchId} pathway={pathway} values={draft.values} />
              <Text variant="meta">{t('pathways.audienceHelp')}</Text>
            </AudienceSection>
          )}
        />
      </Column>
    </Columns>
  );
}

function PathwayEditor(editing: PathwayEditing) {
  const t = useT();
  const { pathway } = editing;
  const { save, describe, ...form } = usePathwayForm(editing);
  return (
    <Screen
      title={t(pathway ? 'pathways.edit' : 'pathways.new')}
      parent={pathway ? `/pathways/${pathway.id}` : '/lead'}
      action={pathway && <RemoveButton pathway={pathway} onRemoved={form.draft.discard} />}
      broad
      footer={<SaveBar {...form} isNew={!pathway} onSave={() => save(form.draft.base.version)} />}
    >
      <OfflineNotice message={t('editor.draft.offline')} />
      <Fields {...editing} draft={form.draft} />
      <ConflictSheet {...form} describe={describe} onOverwrite={save} />
    </Screen>
  );
}

function NewPathway({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  return (
    <DraftLoader<PathwayValues> name={draftNames.newPathway(churchId)} title={t('pathways.new')}>
      {(stored) => <PathwayEditor churchId={churchId} stored={stored} />}
    </DraftLoader>
  );
}

export function NewPathwayScreen() {
  return <LeadersOnly screen={NewPathway} />;
}

export function EditPathwayScreen() {
  const t = useT();
  const query = usePathway(useLocalSearchParams<{ pathwayId: string }>().pathwayId);
  const pathway = query.data;
  const church = useMembership(pathway?.churchId);
  if (pathway && !leads(church?.role)) return <NotALeader church={church} />;
  if (pathway) {
    return (
      <DraftLoader<PathwayValues> name={draftNames.pathway(pathway.id)} title={t('pathways.edit')}>
        {(stored) => <PathwayEditor churchId={pathway.churchId} pathway={pathway} stored={stored} />}
      </DraftLoader>
    );
  }
  return (
    <Screen title={t('pathways.edit')} parent="/lead">
      <Pending query={query} />
      {!query.isFetching && <DraftsRow />}
    </Screen>
  );
}
