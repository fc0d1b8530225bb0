import { zodResolver } from '@hookform/resolvers/zod';
import { followUpFields } from '@pathlamp/domain/followUps';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useClient } from '@/hooks/client/useServices';
import { unsentWords } from '@/services/code/unsentWords';

const BLANK = { note: '' };

/** A note about one member outlasts its form, which goes when a tablet is turned or someone else is opened. */
export function useFollowUpForm(subject: string | undefined) {
  const { userId } = useClient();
  const form = useForm({
    resolver: zodResolver(followUpFields),
    defaultValues: { ...BLANK, note: (subject && unsentWords.get(`${userId}/${subject}`)) ?? '' },
  });
  const note = useWatch({ control: form.control, name: 'note' }) ?? '';
  useEffect(() => {
    if (subject) unsentWords.set(`${userId}/${subject}`, note);
  }, [userId, subject, note]);
  return { ...form, note, clear: () => form.reset(BLANK) };
}
