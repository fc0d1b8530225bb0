import { linkFrom } from '@pathlamp/domain/lessons/links';
import type { ChainedCommands, Editor } from '@tiptap/react';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { type SyntheticEvent, useState } from 'react';
import { useT } from '@/lib/i18n';
import { Tool } from './Tool';

export function LinkBar({ editor, onClose }: { editor: Editor; onClose: () => void }) {
  const t = useT();
  const { href: present } = editor.getAttributes('link') as { href?: string };
  const [typed, setTyped] = useState(present ?? '');
  const [refused, setRefused] = useState(false);

  function finish(change = (chain: ChainedCommands) => chain) {
    change(editor.chain().focus().extendMarkRange('link')).run();
    onClose();
  }

  function apply(event: SyntheticEvent) {
    event.preventDefault();
    const href = linkFrom(typed);
    if (!href) return setRefused(true);
    const asText = { type: 'text', text: typed.trim(), marks: [{ type: 'link', attrs: { href } }] };
    const hasWords = present !== undefined || !editor.state.selection.empty;
    finish((chain) => (hasWords ? chain.setLink({ href }) : chain.insertContent(asText).unsetMark('link')));
  }

  return (
    <form className="writer-link" onSubmit={apply} onKeyDown={({ key }) => key === 'Escape' && finish()}>
      <input
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect="off"
        aria-label={t('editor.link.address')}
        aria-invalid={refused}
        placeholder={t('editor.link.address')}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Tool type="submit" icon={Check} label={t('editor.link.apply')} />
      {present ? (
        <Tool
          icon={Unlink}
          label={t('editor.link.remove')}
          onClick={() => finish((chain) => chain.unsetLink())}
        />
      ) : (
        <Tool icon={X} label={t('common.cancel')} onClick={() => finish()} />
      )}
      {refused && <p role="alert">{t('editor.link.invalid')}</p>}
    </form>
  );
}
