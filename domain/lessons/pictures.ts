export const MAX_PICTURES = 50;

const OWN_PICTURE = /^\/api\/media\/([0-9a-f-]{36}\.(?:jpg|png))$/;

/** How a lesson's text names one of our own pictures. It has no others. */
export const pictureAddress = (key: string) => `/api/media/${key}`;

export function pictureKeyOf(address: string | null | undefined) {
  return OWN_PICTURE.exec(address ?? '')?.[1];
}

/** The server and the editor both write `src` first. */
export const PICTURE_OPENING = /<img src="\/api\/media\/([\w.-]+)"/g;

export function pictureKeysIn(bodyHtml: string) {
  return [...new Set(Array.from(bodyHtml.matchAll(PICTURE_OPENING), ([, key = '']) => key))];
}
