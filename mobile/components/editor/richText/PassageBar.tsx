import type { Editor } from '@tiptap/react';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type SyntheticEvent, useRef, useState } from 'react';
import type { QuotePassage } from '@/hooks/bibles/useQuotation';
import { useT } from '@/lib/i18n';
import { insertScripture } from './scripture';
import { Tool } from './Tool';

interface PassageBarProps {
  editor: Editor;
  quote: QuotePassage;
  onClose: () => void;
}

export function PassageBar({ editor, quote, onClose }: PassageBarProps) {
  const t = useT();
  const field = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState('');
  const [looking, setLooking] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  function close() {
    editor.commands.focus();
    onClose();
  }

  async function insert(event: SyntheticEvent) {
    event.preventDefault();
    if (looking) return;
    setLooking(true);
    const found = await quote(typed);
    // The bar was closed meanwhile.
    if (!field.current) return;
    setLooking(false);
    if ('refusal' in found) return setRefusal(found.refusal);
    editor.commands.command(insertScripture(found.html));
    close();
  }

  return (
    <form
      className="writer-link"
      aria-busy={looking}
      onSubmit={(event) => void insert(event)}
      onKeyDown={({ key }) => key === 'Escape' && close()}
    >
      <input
        ref={field}
        autoFocus
        autoCorrect="off"
        enterKeyHint="done"
        aria-label={t('bibles.insert.field')}
        aria-invalid={Boolean(refusal)}
        placeholder={t('bibles.insert.example')}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Tool type="submit" icon={Check} label={t('bibles.insert.apply')} disabled={looking} />
      <Tool icon={X} label={t('common.cancel')} onClick={close} />
      {refusal && <p role="alert">{refusal}</p>}
    </form>
  );
}
