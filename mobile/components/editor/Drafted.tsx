import { Fragment, type ReactNode } from 'react';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { type StoredDraft, useStoredDraft } from '@/hooks/drafts';

interface DraftedProps<Values> {
  name: string;
  title: string;
  children: (stored: StoredDraft<Values>) => ReactNode;
}

/** Opens a form once its draft has been read from the device. */
export function Drafted<Values>({ name, title, children }: DraftedProps<Values>) {
  const stored = useStoredDraft<Values>(name);
  if (stored.data) return <Fragment key={name}>{children(stored.data)}</Fragment>;
  return (
    <Screen title={title}>
      <Pending query={stored} />
    </Screen>
  );
}
