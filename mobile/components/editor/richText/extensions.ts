import { isPlainlyAnAddress, linkFrom } from '@pathlamp/domain/lessons/links';
import { Extension, Mark } from '@tiptap/core';
import { ListItem, OrderedList } from '@tiptap/extension-list';
import { TableKit } from '@tiptap/extension-table';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';
import { t } from '@/lib/i18n';
import { listStyleOf } from '@/lib/proseMarkup';
import { Reference } from './scripture';

/** Keeps the raised verse numbers of a passage pasted from a Bible. */
const VerseNumber = Mark.create({
  name: 'verseNumber',
  inclusive: false,
  parseHTML: () => [{ tag: 'sup' }],
  renderHTML: () => ['sup', 0],
});

const Lowered = Mark.create({
  name: 'lowered',
  inclusive: false,
  parseHTML: () => [{ tag: 'sub' }],
  renderHTML: () => ['sub', 0],
});

/** Attributes that only make the text look as it will in the player. The server drops them. */
const Appearance = Extension.create({
  name: 'appearance',
  addGlobalAttributes: () => [
    {
      types: ['listItem', 'blockquote', 'table'],
      attributes: { dir: { renderHTML: () => ({ dir: 'auto' }) } },
    },
    {
      types: [OrderedList.name],
      attributes: {
        marker: { renderHTML: ({ type }) => ({ style: listStyleOf(String(type)) }) },
      },
    },
  ],
});

/** Just what the server's allow-list keeps, so that nothing an author sees is lost on saving. */
export const EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    listItem: false,
    heading: { levels: [2, 3, 4, 5, 6] },
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      shouldAutoLink: isPlainlyAnAddress,
      isAllowedUri: (address) => linkFrom(address) !== undefined,
      HTMLAttributes: { target: null, rel: null },
    },
  }),
  // An imported item may begin with a picture or an inner list.
  ListItem.extend({ content: '(paragraph | picture | list) block*' }),
  TableKit,
  Appearance,
  Reference,
  VerseNumber,
  Lowered,
  Placeholder.configure({
    includeChildren: true,
    showOnlyCurrent: false,
    placeholder: ({ node }) =>
      t(node.type.name === Reference.name ? 'editor.text.reference' : 'editor.text.placeholder'),
  }),
];
