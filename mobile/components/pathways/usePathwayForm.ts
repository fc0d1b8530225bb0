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
import * as z from '@pathlamp/domain/zod';
import { router } from 'expo-router';
import { describeAudience } from '@/components/assignments/AudienceSection';
import type { Describe } from '@/components/editor/ConflictSheet';
import { useClient } from '@/hooks/client/useServices';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import type { Saved, StoredDraft } from '@/hooks/editor/useDrafts';
import { useGroups } from '@/hooks/groups/useGroups';
import { useCreatePathway, useUpdatePathway } from '@/hooks/pathways/usePathways';
import { dotted, formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { lackedBy } from '@/lib/paragraphs';
import { toast } from '@/lib/toast';
import { refresh } from '@/services/client/queries';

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

const titlesOf = (steps: Pathway['steps']) => steps.map(({ title }) => title);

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
  const [create, update] = [useCreatePathway(draft), useUpdatePathway(draft)];
  const { queryClient } = useClient();

  function onSuccess({ id }: Pathway) {
    toast(t('pathways.saved'));
    if (pathway) goBack(`/pathways/${id}`);
    else router.replace(`/pathways/${id}`);
  }

  function send(valid: PathwayValues, version: number) {
    const audience = amongGroups(valid.assignment, groups);
    const { assignment, ...changes } = draft.beginSave(valid);
    if (!pathway)
      return create.mutate({ title: valid.title, steps: valid.steps, ...audience, churchId }, { onSuccess });
    update.mutate(
      { ...changes, ...(assignment && audience), pathwayId: pathway.id, version },
      { onSuccess, onError: () => void refresh(queryClient, [pathwaysApi.get, groupsApi.list]) },
    );
  }

  const describe: Describe<PathwayValues> = ({ title, steps, assignment }, before) => ({
    title: [t('pathways.name'), title],
    steps: [
      t('pathways.steps'),
      dotted(...titlesOf(steps)),
      lackedBy(titlesOf(steps), titlesOf(before.steps)),
    ],
    assignment: [
      t('assignments.title'),
      dotted(describeAudience(assignment, groups), assignment.dueOn && formatDay(assignment.dueOn)),
    ],
  });

  const save = (version: number) => draft.form.handleSubmit((valid) => send(valid, version))();
  return { draft, save, describe, saving: pathway ? update : create };
}
