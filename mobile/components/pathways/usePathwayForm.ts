import { zodResolver } from '@hookform/resolvers/zod';
import { amongGroups, type Assignment } from '@pathlamp/domain/assignments';
import { type Pathway, pathwayFields, stepList } from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import * as z from 'zod';
import { useDraftForm } from '@/hooks/draftForm';
import type { Saved, StoredDraft } from '@/hooks/drafts';
import { useGroups } from '@/hooks/groups';
import { useCreatePathway, useUpdatePathway } from '@/hooks/pathways';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { t } from '@/locales';
import { isRefusal } from '@/services/errors';

const fields = z.object({
  title: pathwayFields.shape.title,
  steps: stepList(z.custom<Pathway['steps'][number]>()),
  assignment: z.custom<Assignment>(),
});
export type PathwayValues = z.output<typeof fields>;

const BLANK: Saved<PathwayValues> = {
  version: 0,
  values: { title: '', steps: [], assignment: { audience: 'everyone', groupIds: [], dueOn: null } },
};

function savedOf({ title, steps, audience, groupIds, dueOn, version }: Pathway): Saved<PathwayValues> {
  return { version, values: { title, steps, assignment: { audience, groupIds, dueOn } } };
}

export interface PathwayEditing {
  churchId: string;
  /** Absent for a new one. */
  pathway?: Pathway;
  stored: StoredDraft<PathwayValues>;
}

export function usePathwayForm({ churchId, pathway, stored }: PathwayEditing) {
  const draft = useDraftForm({
    resolver: zodResolver(fields),
    saved: pathway ? savedOf(pathway) : BLANK,
    stored,
  });
  const groups = useGroups(churchId).data?.items;
  const [create, update] = [useCreatePathway(draft.markSaved), useUpdatePathway(draft.markSaved)];
  const overtaken = isRefusal(update.error, 'stale_version');

  function onSuccess({ id }: Pathway) {
    toast(t('groups.pathway.saved'));
    if (pathway) goBack(`/pathways/${id}`);
    else router.replace(`/pathways/${id}`);
  }

  const onSave = draft.form.handleSubmit(({ assignment, ...values }) => {
    const changes = { ...values, ...amongGroups(assignment, groups) };
    const version = overtaken ? undefined : draft.base.version;
    if (pathway) update.mutate({ ...changes, pathwayId: pathway.id, version }, { onSuccess });
    else create.mutate({ ...changes, churchId }, { onSuccess });
  });

  return { draft, onSave, overtaken, saving: pathway ? update : create };
}
