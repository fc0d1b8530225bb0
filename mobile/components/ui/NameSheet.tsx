import { zodResolver } from '@hookform/resolvers/zod';
import * as z from '@pathlamp/domain/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Button } from './Button';
import type { SheetProps } from './Dialog';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
import { FormField } from './TextField';

interface NameFormProps extends Pick<TextInputProps, 'placeholder' | 'autoComplete' | 'autoCapitalize'> {
  rule: z.ZodString;
  label: string;
  hint?: string;
  initial?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  busy?: boolean;
  error?: unknown;
}

export function NameForm({
  rule,
  initial = '',
  submitLabel,
  onSubmit,
  busy,
  error,
  ...field
}: NameFormProps) {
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
      <SheetActions error={error}>
        <Button label={submitLabel} busy={busy} onPress={submit} />
      </SheetActions>
    </>
  );
}

type NameSheetProps = NameFormProps & Omit<SheetProps, 'children'> & { children?: ReactNode };

/** Asks for one name. Its children stand above the field. */
export function NameSheet({ open, title, onClose, children, ...form }: NameSheetProps) {
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      {children}
      <NameForm {...form} />
    </Sheet>
  );
}
