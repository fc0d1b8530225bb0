import type { Catalogue } from '@pathlamp/locales/message';
import { type ChainedCommands, type Editor, useEditorState } from '@tiptap/react';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Redo from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Table from 'lucide-react-native/icons/table';
import Underline from 'lucide-react-native/icons/underline';
import Undo from 'lucide-react-native/icons/undo-2';
import { isValidElement, useState } from 'react';
import type { QuotePassage } from '@/hooks/bibles/useQuotation';
import { useT } from '@/lib/i18n';
import { LinkBar } from './LinkBar';
import { PassageBar } from './PassageBar';
import { toggleScripture } from './scripture';
import { Tool } from './Tool';
import { ToolRow } from './ToolRow';

interface Format {
  name: keyof Catalogue['editor']['formats'];
  icon: LucideIcon;
  toggle: (chain: ChainedCommands) => ChainedCommands;
  headingLevel?: number;
  /** Comes last, where a phone has to scroll to it and a desk may need More. */
  rare?: true;
}

const FORMATS: Format[] = [
  { name: 'heading', icon: Heading1, headingLevel: 2, toggle: (chain) => chain.toggleHeading({ level: 2 }) },
  {
    name: 'subheading',
    icon: Heading2,
    headingLevel: 3,
    toggle: (chain) => chain.toggleHeading({ level: 3 }),
  },
  { name: 'bold', icon: Bold, toggle: (chain) => chain.toggleBold() },
  { name: 'italic', icon: Italic, toggle: (chain) => chain.toggleItalic() },
  { name: 'blockquote', icon: Quote, toggle: (chain) => chain.command(toggleScripture) },
  { name: 'bulletList', icon: List, toggle: (chain) => chain.toggleBulletList() },
  { name: 'orderedList', icon: ListOrdered, toggle: (chain) => chain.toggleOrderedList() },
  { name: 'underline', icon: Underline, rare: true, toggle: (chain) => chain.toggleUnderline() },
  { name: 'strike', icon: Strikethrough, rare: true, toggle: (chain) => chain.toggleStrike() },
];

interface ToolbarProps {
  editor: Editor;
  quote: QuotePassage | undefined;
  onAddPicture: () => void;
}

export function Toolbar({ editor, quote, onAddPicture }: ToolbarProps) {
  const t = useT();
  const [bar, setBar] = useState<'link' | 'passage'>();
  const toggle = (name: typeof bar) => () => setBar(bar === name ? undefined : name);
  const { active, linked, canUndo, canRedo } = useEditorState({
    editor,
    selector: () => ({
      active: FORMATS.map(({ name, headingLevel: level }) =>
        level ? editor.isActive('heading', { level }) : editor.isActive(name),
      ),
      linked: editor.isActive('link'),
      canUndo: editor.can().undo(),
      canRedo: editor.can().redo(),
    }),
  });
  const run = (command: Format['toggle']) => () => command(editor.chain().focus()).run();
  const formatTools = (wanted?: Format['rare']) =>
    FORMATS.map(
      ({ name, icon, toggle, rare }, index) =>
        rare === wanted && (
          <Tool
            key={name}
            icon={icon}
            label={t(`editor.formats.${name}`)}
            aria-pressed={active[index]}
            onClick={run(toggle)}
          />
        ),
    );
  const tools = [
    <Tool
      key="undo"
      icon={Undo}
      label={t('editor.text.undo')}
      disabled={!canUndo}
      onClick={run((chain) => chain.undo())}
    />,
    quote && (
      <Tool
        key="passage"
        icon={BookOpen}
        label={t('bibles.insert.tool')}
        aria-pressed={bar === 'passage'}
        onClick={toggle('passage')}
      />
    ),
    ...formatTools(),
    <Tool
      key="link"
      icon={Link}
      label={t('editor.link.tool')}
      aria-pressed={linked || bar === 'link'}
      onClick={toggle('link')}
    />,
    <Tool key="picture" icon={ImagePlus} label={t('editor.picture.add')} onClick={() => onAddPicture()} />,
    <Tool
      key="table"
      icon={Table}
      label={t('editor.table.add')}
      onClick={run((chain) => chain.insertTable({ rows: 3, cols: 2 }))}
    />,
    ...formatTools(true),
    <Tool
      key="redo"
      icon={Redo}
      label={t('editor.text.redo')}
      disabled={!canRedo}
      onClick={run((chain) => chain.redo())}
    />,
  ];

  return (
    <>
      <ToolRow tools={tools.filter(isValidElement)} />
      {bar === 'link' && <LinkBar editor={editor} onClose={toggle('link')} />}
      {bar === 'passage' && quote && <PassageBar editor={editor} quote={quote} onClose={toggle('passage')} />}
    </>
  );
}
