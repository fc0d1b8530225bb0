export interface Identity {
  name: string;
  email: string | null;
  phone: string | null;
}

/** A name without its case, accents and punctuation. */
export function foldName(name: string) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F'’´`]/g, '')
    .replace(/[\s,.\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** The end of a number, which is the same with or without its country code. */
export const phoneEnding = (phone: string) => phone.replace(/\D/g, '').slice(-8);
