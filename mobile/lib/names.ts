const TITLE =
  /^(mrs?|ms|miss|dr|prof|revd?|reverend|pastor|ps|fr|father|sr|sister|sis|br|bro|brother|elder|deacon|bishop|sra|srta|dra|pastora|pr|padre|hn[oa]|herman[oa]|doña)\.?$/i;

/** Without emoji and other marks that stand alone, or a namesake's tag. */
const wordsOf = (name: string) =>
  name.split(' ').filter((word) => /[\p{L}\p{N}]/u.test(word) && !/^#[0-9A-F]{4}$/.test(word));

/** A script without capitals has no initials, and two of its letters could join into a word, so it gets one. */
export function initialsOf(name: string) {
  const words = wordsOf(name).filter((word, index, all) => index === all.length - 1 || !TITLE.test(word));
  const [first = '', ...others] = words.map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0]);
  if (first.toUpperCase() === first.toLowerCase()) return first;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Gives each person who shares a name with another in the list a tag, which is the start of their id. */
export function toldApart<Person extends { userId: string; displayName: string }>(people: Person[]) {
  const bearers = new Map<string, number>();
  const keyOf = ({ displayName }: Person) => displayName.toLowerCase();
  for (const person of people) bearers.set(keyOf(person), (bearers.get(keyOf(person)) ?? 0) + 1);
  return people.map((person) =>
    bearers.get(keyOf(person)) === 1
      ? person
      : { ...person, displayName: `${person.displayName} #${person.userId.slice(0, 4).toUpperCase()}` },
  );
}
