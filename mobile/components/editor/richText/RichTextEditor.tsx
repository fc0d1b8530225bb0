'use dom';

import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { tidyRichText } from '@pathlamp/domain/lessons/richText';
import { type Editor, EditorContent, useEditor } from '@tiptap/react';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DomProps } from '@/components/ui/DomView';
import type { PaletteName } from '@/constants/theme';
import { i18n, useT } from '@/lib/i18n';
import { EXTENSIONS } from './extensions';
import { editorCss } from './styles';
import { Toolbar } from './Toolbar';

/** Leaves room to paste a long text and cut it down, within what a device can keep as a draft. */
const MAX_CHARACTERS = 3 * MAX_BODY_BYTES;

export interface RichTextEditorProps {
  html: string;
  /** A new one says that `html` is a different text, and not the echo of what was typed. */
  revision: string;
  locked: boolean;
  language: string;
  palette: PaletteName;
  fontScale: number;
  onChange: (html: string) => void;
  onFocusChange: (focused: boolean) => void;
  onWarning: (message: string) => void;
}

/** Without the empty paragraph that the editor keeps after a list or quotation. */
function htmlOf(editor: Editor) {
  return editor.getHTML().replace(/<p><\/p>$/, '');
}

function Page({ html, onChange, onFocusChange, onWarning }: RichTextEditorProps) {
  const t = useT();
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: html,
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
    editorProps: {
      attributes: {
        class: 'prose',
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': t('editor.text.label'),
      },
      scrollMargin: 24,
      transformPastedHTML(pasted) {
        if (/<img\s/i.test(pasted)) onWarning(t('editor.text.picturesLeftOut'));
        // What was copied within the editor carries notes on where it fits.
        return pasted.includes('data-pm-slice') ? pasted : (tidyRichText(pasted) ?? pasted);
      },
      handlePaste({ state: { doc, selection } }, _event, pasted) {
        const tooLong = doc.content.size - (selection.to - selection.from) + pasted.size > MAX_CHARACTERS;
        if (tooLong) onWarning(t('editor.text.pasteTooLong'));
        return tooLong;
      },
    },
  });
  // The editor spells some markup its own way, which must not count as a change.
  const [untouched] = useState(() => htmlOf(editor));
  const report = useEffectEvent(() => {
    const current = htmlOf(editor);
    onChange(current === untouched ? html : current);
  });
  useEffect(() => {
    const onUpdate = () => report();
    editor.on('update', onUpdate);
    return () => void editor.off('update', onUpdate);
  }, [editor]);

  return (
    <>
      <Toolbar editor={editor} />
      <EditorContent editor={editor} className="writer-page" />
    </>
  );
}

function Writer(props: RichTextEditorProps) {
  const { html, revision, locked, language, palette, fontScale, onChange } = props;
  useEffect(() => {
    // A phone's web view has a translator of its own.
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
  const [opened, setOpened] = useState({ html, revision, typed: false, count: 0 });
  if (revision !== opened.revision || (!opened.typed && html !== opened.html)) {
    setOpened({ html, revision, typed: false, count: opened.count + 1 });
  }

  function onTyped(typed: string) {
    if (!opened.typed) setOpened({ ...opened, typed: true });
    onChange(typed);
  }

  return (
    <div className="writer" inert={locked} style={{ fontSize: `${fontScale}rem` }}>
      <style>{editorCss(palette)}</style>
      <Page key={opened.count} {...props} html={opened.html} onChange={onTyped} />
    </div>
  );
}

/** Fills its parent. On a phone it runs in a web view, and its props cross a bridge. */
export default function RichTextEditor(props: DomProps<RichTextEditorProps>) {
  return props.ready && <Writer {...props} />;
}
