import { type Command, findParentNode, Node } from '@tiptap/core';
import { TextSelection } from '@tiptap/pm/state';

const quoteAround = findParentNode(({ type }) => type.name === 'blockquote');

/** Sets the chosen paragraphs as a quotation with a line for its reference, or makes one plain again. */
export const toggleScripture: Command = ({ tr, state, commands }) => {
  const { schema } = state;
  // “Select all” starts outside every block, and so outside the quotation.
  tr.setSelection(TextSelection.between(tr.selection.$from, tr.selection.$to));
  const quote = quoteAround(tr.selection);
  if (quote) {
    const plain = quote.node.children.flatMap((block) => {
      if (block.type.name !== Reference.name) return [block];
      return block.childCount > 0 ? [schema.node('paragraph', null, block.content)] : [];
    });
    const caret = tr.selection.from - 1;
    tr.replaceWith(quote.pos, quote.pos + quote.node.nodeSize, plain);
    return commands.setTextSelection(caret);
  }
  const wrapped = commands.wrapIn('blockquote') && quoteAround(tr.selection);
  if (wrapped) tr.insert(wrapped.start + wrapped.node.content.size, schema.node(Reference.name));
  return Boolean(wrapped);
};

/** Adds quotations at the caret, or after the one that it is in. Selected words stay, and writing goes on below. */
export const insertScripture =
  (quotations: string): Command =>
  ({ tr: { selection }, commands }) => {
    const quote = quoteAround(selection);
    return commands.insertContentAt(
      quote ? quote.pos + quote.node.nodeSize : selection.to,
      `${quotations}<p></p>`,
    );
  };

/** Enter leads from a verse to its empty reference, and from the reference out of the quotation. */
const stepOn: Command = ({ tr, state }) => {
  const { $from, empty } = tr.selection;
  const quote = quoteAround(tr.selection);
  if (!quote || !empty || $from.pos !== $from.end()) return false;
  if ($from.parent.type.name !== Reference.name) {
    const next = tr.doc.nodeAt($from.after());
    if (next?.type.name !== Reference.name || next.childCount > 0) return false;
    tr.setSelection(TextSelection.create(tr.doc, $from.after() + 1));
    return true;
  }
  const afterQuote = quote.pos + quote.node.nodeSize;
  if (tr.doc.nodeAt(afterQuote)?.nodeSize !== 2) tr.insert(afterQuote, state.schema.node('paragraph'));
  tr.setSelection(TextSelection.create(tr.doc, afterQuote + 1));
  if ($from.parent.childCount === 0) tr.delete($from.before(), $from.after());
  tr.scrollIntoView();
  return true;
};

/** Backspace at a quotation's start makes all of it plain, so that its reference isn't left alone. */
const backOut: Command = ({ tr: { selection }, commands }) =>
  selection.empty &&
  quoteAround(selection)?.start === selection.from - 1 &&
  commands.command(toggleScripture);

/** The line under a quotation that says where it is from. */
export const Reference = Node.create({
  name: 'reference',
  group: 'block',
  content: 'inline*',
  // Ahead of the usual meaning of keys, but behind the paragraph, which stays the default block.
  priority: 200,
  parseHTML: () => [{ tag: 'cite' }],
  renderHTML: () => ['cite', 0],
  addKeyboardShortcuts: () => ({
    Enter: ({ editor }) => editor.commands.command(stepOn),
    Backspace: ({ editor }) => editor.commands.command(backOut),
  }),
});
