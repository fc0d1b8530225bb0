import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { looksLikeMarkdown, readMarkdown } from '@pathlamp/domain/lessons/markdown';
import { elementsIn, type MarkupElement, parseMarkup } from '@pathlamp/domain/lessons/markup';
import { MAX_PICTURES, pictureKeyOf } from '@pathlamp/domain/lessons/pictures';
import { tidyMarkup, tidyRichText } from '@pathlamp/domain/lessons/richText';
import type { EditorProps, EditorView } from '@tiptap/pm/view';
import { t } from '@/lib/i18n';
import type { TextPicture } from './picture';

/** Leaves room to paste a long text and cut it down, within what a device can keep as a draft. */
const MAX_CHARACTERS = 3 * MAX_BODY_BYTES;

/** What was copied within the editor carries this note on where it fits. */
const SLICE_NOTE = 'data-pm-slice';
/** Word and Word Online may say all their formatting in classes and styles. */
const FORMATTED =
  /<(h\d|li|table|blockquote|img|a|b|i|u|s|del|strike|sup|strong|em)[\s>]|mso-list|class="?Mso|data-ccp-|small-caps|data-pm-slice/i;
const EMBEDDED_PICTURE = /^data:image\/(png|jpeg);base64,/;

export interface PasteActions {
  /** Uploads a picture from its data address. Gives nothing if that failed or was cancelled. */
  storePicture: (data: string) => Promise<TextPicture | null>;
  onWarning: (message: string) => void;
}

function dataAddressOf(file: Blob) {
  return new Promise<string>((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(typeof reader.result === 'string' ? reader.result : '');
    reader.readAsDataURL(file);
  });
}

/** Word's HTML names files that a page may not read. The pictures themselves are in its RTF, in the same order. */
function picturesInRtf(rtf: string) {
  return Array.from(
    rtf.matchAll(/\\(png|jpeg)blip[^]{0,300}?[\s}]([\da-f\s]{64}[^}]*)/g),
    ([, type, hex = '']) => {
      const bytes = Uint8Array.from(hex.match(/\w\w/g) ?? [], (pair) => parseInt(pair, 16));
      return new Blob([bytes], { type: `image/${type}` });
    },
  );
}

const pictureFilesIn = ({ files }: DataTransfer) =>
  [...files].filter(({ type }) => type.startsWith('image/'));

/** Pairs the pictures that the markup only names with those on the clipboard, if there are just as many. */
function filesFor(pictures: MarkupElement[], clipboard: DataTransfer, hasText: boolean) {
  const named = pictures.filter(({ attributes }) => !attributes.src?.startsWith('data:'));
  // Beside a text, a file is only a snapshot of that text.
  const files = hasText ? picturesInRtf(clipboard.getData('text/rtf')) : pictureFilesIn(clipboard);
  return new Map(files.length === named.length ? named.map((picture, index) => [picture, files[index]]) : []);
}

/** Takes over a paste that has pictures which aren't ours yet. Those on other sites are never fetched. */
function pasteWithPictures(view: EditorView, html: string, clipboard: DataTransfer, actions: PasteActions) {
  const nodes = parseMarkup(html) ?? [];
  const pictures = elementsIn(nodes, 'img').filter(({ attributes }) => !pictureKeyOf(attributes.src));
  if (pictures.length === 0) return false;
  const files = filesFor(pictures, clipboard, Boolean(tidyRichText(html)));

  async function storeAll() {
    for (const picture of pictures.slice(0, MAX_PICTURES)) {
      const file = files.get(picture);
      const data = file ? await dataAddressOf(file) : (picture.attributes.src ?? '');
      if (!EMBEDDED_PICTURE.test(data)) continue;
      const stored = await actions.storePicture(data);
      if (!stored) return;
      picture.attributes = { ...stored, ...picture.attributes, src: stored.src };
    }
  }

  function finish() {
    if (view.isDestroyed) return;
    if (pictures.some(({ attributes }) => !pictureKeyOf(attributes.src)))
      actions.onWarning(t('editor.text.picturesLeftOut'));
    view.pasteHTML(tidyMarkup(nodes));
  }

  storeAll().then(finish, finish);
  return true;
}

function htmlOfMarkdown(text: string) {
  const { html, notes } = readMarkdown(text, { keepsLines: true });
  return html + notes.join('');
}

export const pasteHandlers = (actions: PasteActions): EditorProps => ({
  transformPastedHTML(pasted) {
    if (pasted.includes(SLICE_NOTE)) return pasted;
    // Without the note, an opening heading or list would melt into the paragraph at the caret.
    return tidyRichText(pasted)?.replace(/^<(h\d|[uo]l|blockquote)/, `$& ${SLICE_NOTE}="0 0 []"`) ?? pasted;
  },
  handlePaste(view, { clipboardData: clipboard }, pasted) {
    const { doc, selection } = view.state;
    if (doc.content.size - (selection.to - selection.from) + pasted.size > MAX_CHARACTERS) {
      actions.onWarning(t('editor.text.pasteTooLong'));
      return true;
    }
    if (!clipboard) return false;
    const [html, text] = [clipboard.getData('text/html'), clipboard.getData('text/plain')];
    const markdown = !FORMATTED.test(html) && looksLikeMarkdown(text) ? htmlOfMarkdown(text) : '';
    const markup = markdown || html || '<img>'.repeat(pictureFilesIn(clipboard).length);
    return (
      pasteWithPictures(view, markup, clipboard, actions) || (markdown !== '' && view.pasteHTML(markdown))
    );
  },
  handleDrop: (view, { dataTransfer: dropped }, _slice, moved) =>
    !moved &&
    dropped !== null &&
    pasteWithPictures(view, '<img>'.repeat(pictureFilesIn(dropped).length), dropped, actions),
});
