import { translate } from '@pathlamp/locales/message';
import { useState } from 'react';
import type * as z from 'zod';
import { useClient } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';

const unsent = new WeakMap<object, Record<string, string>>();

/** A text box whose words outlast its screen until they are sent. They are held in memory, and never on the device. */
export function useUnsentWords(subject: string, rule: z.ZodType<string, string>) {
  const t = useT();
  const client = useClient();
  const [value, setValue] = useState(() => unsent.get(client)?.[subject] ?? '');
  const [checked, setChecked] = useState(false);
  const { data, error } = rule.safeParse(value);
  const problem = checked ? error?.issues[0]?.message : undefined;

  function onChangeText(text: string) {
    unsent.set(client, { ...unsent.get(client), [subject]: text });
    setValue(text);
  }

  return {
    field: { value, onChangeText, error: problem && translate(t, problem) },
    /** Gives the words if they can be sent, and otherwise shows why not. */
    check() {
      setChecked(true);
      return data;
    },
    clear() {
      setChecked(false);
      onChangeText('');
    },
  };
}
