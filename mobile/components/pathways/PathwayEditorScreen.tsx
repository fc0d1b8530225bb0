import type { Membership } from '@pathlamp/domain/churches';
import type { Pathway } from '@pathlamp/domain/pathways';
import { useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { AUDIENCE_OPTIONS, AudienceRow, AudienceSection } from '@/components/groups/AudienceSection';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { Pending } from '@/components/ui/Loaded';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { usePathway } from '@/hooks/pathways';
import { t } from '@/locales';
import { StepsField } from './StepsField';
import { usePathwayForm } from './usePathwayForm';

type Form = ReturnType<typeof usePathwayForm>;

function RemoveButton({ pathway, remove }: { pathway: Pathway; remove: Form['remove'] }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('groups.pathway.remove')} onPress={() => setAsking(true)} />
      <Confirm
        open={asking && !remove.isSuccess}
        title={t('groups.removeTitle', { name: pathway.title })}
        onClose={() => setAsking(false)}
        message={t('groups.pathway.removeHelp')}
        confirmLabel={t('groups.delete')}
        destructive
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ pathwayId: pathway.id })}
      />
    </>
  );
}

function Fields({ churchId, control }: { churchId: string; control: Form['control'] }) {
  return (
    <>
      <Card className="p-4">
        <FormField
          control={control}
          name="title"
          label={t('groups.pathway.name')}
          placeholder={t('groups.pathway.namePlaceholder')}
        />
      </Card>
      <Controller
        control={control}
        name="steps"
        render={({ field, fieldState: { error } }) => (
          <Section title={t('groups.pathway.steps')} icon={Route}>
            <StepsField churchId={churchId} steps={field.value} onChange={field.onChange} />
            <Text variant="meta" {...(error && { role: 'alert', tone: 'danger' })}>
              {error?.message ??
                t(field.value.length > 0 ? 'groups.pathway.arrangeHelp' : 'groups.pathway.stepsHelp')}
            </Text>
          </Section>
        )}
      />
      <Controller
        control={control}
        name="assignment"
        render={({ field }) => (
          <AudienceSection>
            <AudienceRow
              churchId={churchId}
              options={AUDIENCE_OPTIONS}
              value={field.value}
              submitLabel={t('groups.done')}
              onSubmit={(assignment, close) => {
                field.onChange(assignment);
                close();
              }}
            />
            <Text variant="meta">{t('groups.pathway.audienceHelp')}</Text>
          </AudienceSection>
        )}
      />
    </>
  );
}

function PathwayEditor({ churchId, stored }: { churchId: string; stored?: Pathway }) {
  const form = usePathwayForm(churchId, stored);
  return (
    <Screen
      title={t(stored ? 'groups.pathway.edit' : 'groups.pathway.new')}
      parent={stored ? `/pathways/${stored.id}` : '/lead'}
      action={stored && <RemoveButton pathway={stored} remove={form.remove} />}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={t(form.overtaken ? 'groups.pathway.overwrite' : 'common.save')}
            busy={form.saving}
            onPress={form.save}
          />
        </>
      }
    >
      <OfflineNotice message={t('groups.connectToSave')} />
      <Fields churchId={churchId} control={form.control} />
      <LeaveQuestion loss={form.unsaved ? t('groups.unsaved') : undefined} />
    </Screen>
  );
}

function NewPathway({ church }: { church: Membership }) {
  return <PathwayEditor churchId={church.churchId} />;
}

export function NewPathwayScreen() {
  return <LeadersOnly screen={NewPathway} />;
}

export function EditPathwayScreen() {
  const pathway = usePathway(useLocalSearchParams<{ pathwayId: string }>().pathwayId);
  if (pathway.data) return <PathwayEditor churchId={pathway.data.churchId} stored={pathway.data} />;
  return (
    <Screen title={t('groups.pathway.edit')} parent="/lead">
      <Pending query={pathway} />
    </Screen>
  );
}
