import { pictureKeyOf } from '@pathlamp/domain/lessons/pictures';
import { type Editor, useEditorState } from '@tiptap/react';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { SyntheticEvent } from 'react';
import { useT } from '@/lib/i18n';
import { Tool } from './Tool';

interface PictureBarProps {
  editor: Editor;
  onEnlarge: (key: string, description: string) => void;
}

/** Shows while a picture is selected. */
export function PictureBar({ editor, onEnlarge }: PictureBarProps) {
  const t = useT();
  const { src, alt = '' } = useEditorState({
    editor,
    selector: (): { src?: string; alt?: string } =>
      editor.isActive('picture') ? editor.getAttributes('picture') : {},
  });
  const key = pictureKeyOf(src);
  if (!key) return null;

  function describe(description: string) {
    const { from } = editor.state.selection;
    editor.chain().updateAttributes('picture', { alt: description }).setNodeSelection(from).run();
  }

  function writeOn(event: SyntheticEvent) {
    event.preventDefault();
    editor.commands.focus(editor.state.selection.to + 1);
  }

  return (
    <form className="writer-link writer-foot" onSubmit={writeOn}>
      <input
        dir="auto"
        aria-label={t('editor.picture.description')}
        placeholder={t('editor.picture.description')}
        value={alt}
        onChange={({ target }) => describe(target.value)}
      />
      <Tool icon={ZoomIn} label={t('player.enlarge')} onClick={() => onEnlarge(key, alt)} />
      <Tool
        icon={Trash}
        label={t('editor.picture.remove')}
        onClick={() => editor.chain().focus().deleteSelection().run()}
      />
    </form>
  );
}
