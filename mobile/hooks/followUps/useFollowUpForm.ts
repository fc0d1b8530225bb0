import { zodResolver } from '@hookform/resolvers/zod';
import { followUpFields } from '@pathlamp/domain/followUps';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useClient } from '@/hooks/client/useServices';
import type { UserClient } from '@/services/client';

// In memory only, since notes are never stored on a device.
const unsentNotes = new WeakMap<UserClient, Map<string, string>>();
const BLANK = { note: '' };

/** A note about one member outlasts its form, which goes when a tablet is turned or someone else is opened. */
export function useFollowUpForm(subject: string | undefined) {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(followUpFields),
    defaultValues: { ...BLANK, note: (subject && unsentNotes.get(client)?.get(subject)) ?? '' },
  });
  const note = useWatch({ control: form.control, name: 'note' }) ?? '';
  useEffect(() => {
    if (subject)
      unsentNotes.set(client, (unsentNotes.get(client) ?? new Map<string, string>()).set(subject, note));
  }, [client, subject, note]);
  return { ...form, note, clear: () => form.reset(BLANK) };
}
