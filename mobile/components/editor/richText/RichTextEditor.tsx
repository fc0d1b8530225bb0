'use dom';

import { NodeSelection, Selection } from '@tiptap/pm/state';
import { type Editor, EditorContent, useEditor } from '@tiptap/react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DomProps } from '@/components/ui/DomView';
import type { PaletteName } from '@/constants/theme';
import type { QuotePassage } from '@/hooks/bibles/useQuotation';
import { i18n, useLanguage, useT } from '@/lib/i18n';
import { EXTENSIONS } from './extensions';
import { type PasteActions, pasteHandlers } from './paste';
import { Picture, type TextPicture } from './picture';
import { PictureBar } from './PictureBar';
import { editorCss } from './styles';
import { TableBar } from './TableBar';
import { Toolbar } from './Toolbar';

export interface RichTextEditorProps extends PasteActions {
  html: string;
  /** A new one says that `html` is a different text, and not the echo of what was typed. */
  revision: string;
  locked: boolean;
  quote?: QuotePassage;
  language: string;
  /** A phone's web view has a translator of its own, which can't fetch a language. */
  wording: object;
  palette: PaletteName;
  fontScale: number;
  onChange: (html: string) => void;
  onFocusChange: (focused: boolean) => void;
  /** The picture that was last uploaded. A new one goes in at the caret. */
  newPicture: TextPicture | null;
  onAddPicture: () => void;
  onEnlarge: (key: string, description: string) => void;
  readPicture: (key: string) => Promise<string>;
}

/** Without the empty paragraph that the editor keeps after a list or quotation. */
function htmlOf(editor: Editor) {
  return editor.getHTML().replace(/<p><\/p>$/, '');
}

/** Selects it too, which asks for its description. */
function insertPicture(editor: Editor, picture: TextPicture) {
  editor.commands.insertContentAt(editor.state.selection.to, { type: Picture.name, attrs: picture });
  editor.state.doc.descendants(({ attrs }, position) => {
    if (attrs.src === picture.src) editor.chain().setNodeSelection(position).scrollIntoView().run();
  });
}

function Page({
  html,
  quote,
  onChange,
  onFocusChange,
  onWarning,
  newPicture,
  onAddPicture,
  onEnlarge,
  readPicture,
  storePicture,
}: RichTextEditorProps) {
  const t = useT();
  const [extensions] = useState(() => [...EXTENSIONS, Picture.configure({ read: readPicture })]);
  const editor = useEditor({
    extensions,
    content: html,
    // An opening picture would be selected, and the first key would replace it.
    onCreate({ editor: { state, commands } }) {
      const firstWords = Selection.findFrom(state.selection.$to, 1, true);
      if (firstWords && state.selection instanceof NodeSelection) commands.setTextSelection(firstWords.from);
    },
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
      ...pasteHandlers({ storePicture, onWarning }),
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

  const inserted = useRef(newPicture?.src);
  useEffect(() => {
    if (newPicture && newPicture.src !== inserted.current) insertPicture(editor, newPicture);
    inserted.current = newPicture?.src;
  }, [editor, newPicture]);

  return (
    <>
      <Toolbar editor={editor} quote={quote} onAddPicture={onAddPicture} />
      <EditorContent editor={editor} className="writer-page" />
      <TableBar editor={editor} />
      <PictureBar editor={editor} onEnlarge={onEnlarge} />
    </>
  );
}

function Writer(props: RichTextEditorProps) {
  const { html, revision, locked, palette, fontScale, onChange } = props;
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

function WriterInLanguage(props: RichTextEditorProps) {
  const { language, wording } = props;
  const settled = useLanguage() === language;
  useEffect(() => {
    if (settled) return;
    i18n.addResourceBundle(language, 'translation', wording, true);
    void i18n.changeLanguage(language);
  }, [settled, language, wording]);
  return settled && <Writer {...props} />;
}

/** Fills its parent. On a phone it runs in a web view, and its props cross a bridge. */
export default function RichTextEditor(props: DomProps<RichTextEditorProps>) {
  return props.ready && <WriterInLanguage {...props} />;
}
