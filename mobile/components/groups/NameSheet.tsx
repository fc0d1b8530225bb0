import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import type { SheetProps } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';

interface NameFormProps {
  rule: z.ZodString;
  label: string;
  placeholder?: string;
  hint?: string;
  initial?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  busy?: boolean;
  error?: unknown;
}

function NameForm({ rule, initial = '', submitLabel, onSubmit, busy, error, ...field }: NameFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: rule })),
    defaultValues: { name: initial },
  });
  const submit = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <FormField
        {...field}
        control={control}
        name="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={error} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}

/** Asks for the name of a group or a step. */
export function NameSheet({ open, title, onClose, ...form }: NameFormProps & Omit<SheetProps, 'children'>) {
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}
