import { Fragment, type ReactNode } from 'react';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { type StoredDraft, useStoredDraft } from '@/hooks/editor/useDrafts';

interface DraftLoaderProps<Values> {
  name: string;
  title: string;
  children: (stored: StoredDraft<Values>) => ReactNode;
}

/** Opens a form once its draft has been read from the device. */
export function DraftLoader<Values>({ name, title, children }: DraftLoaderProps<Values>) {
  const stored = useStoredDraft<Values>(name);
  if (stored.data) return <Fragment key={name}>{children(stored.data)}</Fragment>;
  return (
    <Screen title={title}>
      <Pending query={stored} />
    </Screen>
  );
}
