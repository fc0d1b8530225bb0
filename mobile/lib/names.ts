const TITLE =
  /^(mrs?|ms|miss|dr|prof|revd?|reverend|pastor|ps|fr|father|sr|sister|sis|br|bro|brother|elder|deacon|bishop)\.?$/i;
const INITIALS = /^(\p{Lu}|(\p{L}\.)+)$/u;

/** Without emoji and other marks that stand alone. */
const wordsOf = (name: string) => name.split(' ').filter((word) => /[\p{L}\p{N}]/u.test(word));

/** What to greet someone by: their first name or, if they lead with a title or initials, all that they gave. */
export function familiarName(name: string) {
  const [first] = wordsOf(name);
  return !first || TITLE.test(first) || INITIALS.test(first) ? name : first.replace(/,$/, '');
}

export function initialsOf(name: string) {
  const words = wordsOf(name).filter((word, index, all) => index === all.length - 1 || !TITLE.test(word));
  const [first = '', ...others] = words.map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
