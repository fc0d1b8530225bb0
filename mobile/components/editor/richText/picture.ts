import { pictureKeyOf } from '@pathlamp/domain/lessons/pictures';
import { Node } from '@tiptap/core';
import { NO_PICTURE_YET } from '@/components/player/prose';

/** A stored picture, as the attributes of its `img`. */
export interface TextPicture {
  src: string;
  width: string | undefined;
  height: string | undefined;
}

interface PictureOptions {
  /** Gives a picture as a data address. A phone's web view can't fetch it, since it lacks the session. */
  read: (key: string) => Promise<string>;
}

export const Picture = Node.create<PictureOptions>({
  name: 'picture',
  group: 'block',
  atom: true,
  draggable: true,
  addAttributes: () => ({
    src: {},
    alt: { default: '', parseHTML: (image) => image.getAttribute('alt') },
    width: {},
    height: {},
  }),
  parseHTML: () => [
    { tag: 'img', getAttrs: (image) => (pictureKeyOf(image.getAttribute('src')) ? null : false) },
  ],
  renderHTML: ({ HTMLAttributes }) => ['img', HTMLAttributes],
  addNodeView() {
    return ({ node }) => {
      const image = Object.assign(document.createElement('img'), {
        src: NO_PICTURE_YET,
        alt: String(node.attrs.alt),
      });
      for (const side of ['width', 'height'])
        if (node.attrs[side]) image.setAttribute(side, String(node.attrs[side]));
      this.options.read(pictureKeyOf(String(node.attrs.src)) ?? '').then(
        (data) => (image.src = data),
        // Its description then shows in its place.
        () => image.removeAttribute('src'),
      );
      return {
        dom: image,
        update({ attrs }) {
          if (attrs.src !== node.attrs.src) return false;
          image.alt = String(attrs.alt);
          return true;
        },
      };
    };
  },
});
