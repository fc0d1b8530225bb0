import { translate } from '@pathlamp/locales/message';
import { useState } from 'react';
import type * as z from 'zod';
import { useClient } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';
import { unsentWords } from '@/services/code/unsentWords';

/** A text box whose words outlast its screen until they are sent. */
export function useUnsentWords(subject: string, rule: z.ZodType<string, string>) {
  const t = useT();
  const key = `${useClient().userId}/${subject}` as const;
  const [value, setValue] = useState(() => unsentWords.get(key) ?? '');
  const [checked, setChecked] = useState(false);
  const { data, error } = rule.safeParse(value);
  const problem = checked ? error?.issues[0]?.message : undefined;

  function onChangeText(text: string) {
    unsentWords.set(key, text);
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
