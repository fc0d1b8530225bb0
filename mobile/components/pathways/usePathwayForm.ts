import { zodResolver } from '@hookform/resolvers/zod';
import type { Assignment } from '@pathlamp/domain/assignments';
import { type Pathway, pathwayFields, type StepInput } from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { toast } from '@/components/ui/Toasts';
import { useCreatePathway, useRemovePathway, useUpdatePathway } from '@/hooks/pathways';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales';
import { Refused } from '@/services/errors';

const BLANK = {
  title: '',
  steps: [],
  audience: 'everyone',
  groupIds: [],
  dueOn: null,
  version: 1,
} satisfies Partial<Pathway>;

const draft = z.object({
  title: pathwayFields.shape.title,
  steps: z
    .custom<Pathway['steps']>()
    .transform((steps): StepInput[] => steps)
    .pipe(pathwayFields.shape.steps),
  assignment: z.custom<Assignment>(),
});

/** The editor's form, for a stored pathway or a new one. */
export function usePathwayForm(churchId: string, stored?: Pathway) {
  // A later read must not lend its version to what was typed over this one.
  const [{ title, steps, audience, groupIds, dueOn, version }] = useState(stored ?? BLANK);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(draft),
    defaultValues: { title, steps, assignment: { audience, groupIds, dueOn } },
  });
  const [create, update, remove] = [useCreatePathway(), useUpdatePathway(), useRemovePathway()];
  const overtaken = update.error instanceof Refused && update.error.code === 'stale_version';

  const save = handleSubmit(({ assignment, ...fields }) => {
    const pathway = { ...fields, ...assignment };
    const announce = { onSuccess: () => toast(t('groups.pathway.saved')) };
    if (stored)
      update.mutate({ ...pathway, pathwayId: stored.id, version: overtaken ? undefined : version }, announce);
    else create.mutate({ ...pathway, churchId }, announce);
  });

  // The screen closes a render after the write, by when nothing counts as unsaved.
  const [createdId, updatedId, removed] = [create.data?.id, update.data?.id, remove.isSuccess];
  useEffect(() => {
    if (createdId) router.replace(`/pathways/${createdId}`);
    if (updatedId) goBack(`/pathways/${updatedId}`);
    if (removed) router.dismissTo('/lead');
  }, [createdId, updatedId, removed]);

  return {
    control,
    save,
    remove,
    overtaken,
    saving: create.isPending || update.isPending,
    error: create.error ?? update.error,
    unsaved: formState.isDirty && !createdId && !updatedId && !removed,
  };
}
