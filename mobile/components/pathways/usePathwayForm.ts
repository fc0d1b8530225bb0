import { zodResolver } from '@hookform/resolvers/zod';
import { amongGroups, type Assignment } from '@pathlamp/domain/assignments';
import { groupsApi } from '@pathlamp/domain/groups';
import {
  type Pathway,
  pathwayFields,
  type PathwayOverview,
  pathwaysApi,
  stepList,
} from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import * as z from 'zod';
import type { Describe } from '@/components/editor/ConflictSheet';
import { describeAudience } from '@/components/groups/AudienceSection';
import { changesBetween, useDraftForm } from '@/hooks/draftForm';
import type { Saved, StoredDraft } from '@/hooks/drafts';
import { useGroups } from '@/hooks/groups';
import { useCreatePathway, useUpdatePathway } from '@/hooks/pathways';
import { useAccount } from '@/hooks/services';
import { dotted, formatDay } from '@/lib/format';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { t } from '@/locales';
import { refresh } from '@/services/account/queries';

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

function savedOf({
  title,
  steps,
  audience,
  groupIds,
  dueOn,
  version,
}: PathwayOverview): Saved<PathwayValues> {
  return {
    version,
    values: {
      title,
      steps: steps.map(({ standing, ...step }) => step),
      assignment: { audience, groupIds, dueOn },
    },
  };
}

export interface PathwayEditing {
  churchId: string;
  /** Absent for a new one. */
  pathway?: PathwayOverview;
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
  const { queryClient } = useAccount();

  function onSuccess({ id }: Pathway) {
    toast(t('groups.pathway.saved'));
    if (pathway) goBack(`/pathways/${id}`);
    else router.replace(`/pathways/${id}`);
  }

  function send(valid: PathwayValues, version: number) {
    const audience = amongGroups(valid.assignment, groups);
    if (!pathway)
      return create.mutate({ title: valid.title, steps: valid.steps, ...audience, churchId }, { onSuccess });
    const { assignment, ...changes } = changesBetween(draft.base.values, valid);
    update.mutate(
      { ...changes, ...(assignment && audience), pathwayId: pathway.id, version },
      { onSuccess, onError: () => void refresh(queryClient, [pathwaysApi.get, groupsApi.list]) },
    );
  }

  const describe: Describe<PathwayValues> = ({ title, steps, assignment }) => ({
    title: [t('groups.pathway.name'), title],
    steps: [t('groups.pathway.steps'), dotted(...steps.map((step) => step.title))],
    assignment: [
      t('groups.audience.title'),
      dotted(describeAudience(assignment, groups), assignment.dueOn && formatDay(assignment.dueOn)),
    ],
  });

  const save = (version: number) => draft.form.handleSubmit((valid) => send(valid, version))();
  return { draft, save, describe, saving: pathway ? update : create };
}
