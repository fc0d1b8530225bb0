import { type Editor, useEditorState } from '@tiptap/react';
import { useT } from '@/lib/i18n';

/** Where one line can't hold them, each set keeps together. */
const COMMAND_SETS = [
  ['addRowAfter', 'addColumnAfter', 'toggleHeaderRow'],
  ['deleteRow', 'deleteColumn', 'deleteTable'],
] as const;

/** Shows while the caret is in a table. */
export function TableBar({ editor }: { editor: Editor }) {
  const t = useT();
  if (!useEditorState({ editor, selector: () => editor.isActive('table') })) return null;
  return (
    <div role="group" aria-label={t('editor.table.tools')} className="writer-tools writer-foot">
      {COMMAND_SETS.map((commands) => (
        <div key={commands[0]} className="writer-set">
          {commands.map((command) => (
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
      ))}
    </div>
  );
}
