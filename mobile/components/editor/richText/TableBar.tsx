import { type Editor, useEditorState } from '@tiptap/react';
import { useT } from '@/lib/i18n';

const COMMANDS = [
  'addRowAfter',
  'addColumnAfter',
  'toggleHeaderRow',
  'deleteRow',
  'deleteColumn',
  'deleteTable',
] as const;

/** Shows while the caret is in a table. */
export function TableBar({ editor }: { editor: Editor }) {
  const t = useT();
  if (!useEditorState({ editor, selector: () => editor.isActive('table') })) return null;
  return (
    <div role="group" aria-label={t('editor.table.tools')} className="writer-tools writer-foot">
      {COMMANDS.map((command) => (
        <button
          key={command}
          type="button"
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => editor.chain().focus()[command]().run()}
        >
          {t(`editor.table.${command}`)}
        </button>
      ))}
    </div>
  );
}
