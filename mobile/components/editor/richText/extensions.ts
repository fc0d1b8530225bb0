import { isPlainlyAnAddress, linkFrom } from '@pathlamp/domain/lessons/links';
import { Mark } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';
import { t } from '@/lib/i18n';
import { Reference } from './scripture';

/** Keeps the raised verse numbers of a passage pasted from a Bible. */
const VerseNumber = Mark.create({
  name: 'verseNumber',
  inclusive: false,
  parseHTML: () => [{ tag: 'sup' }],
  renderHTML: () => ['sup', 0],
});

/** Just what the server's allow-list keeps, so that nothing an author sees is lost on saving. */
export const EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    strike: false,
    underline: false,
    heading: { levels: [2, 3] },
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      shouldAutoLink: isPlainlyAnAddress,
      isAllowedUri: (address) => linkFrom(address) !== undefined,
      HTMLAttributes: { target: null, rel: null },
    },
  }),
  Reference,
  VerseNumber,
  Placeholder.configure({
    includeChildren: true,
    showOnlyCurrent: false,
    placeholder: ({ node }) =>
      t(node.type.name === Reference.name ? 'editor.text.reference' : 'editor.text.placeholder'),
  }),
];
