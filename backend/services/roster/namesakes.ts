import { type Identity, phoneEnding } from '@pathlamp/domain/people/identity';
import { message } from '@pathlamp/locales/message';
import type { Entry } from './entries';

export type Named = Identity & { foldedName: string };

/** Files items under several keys each. */
export function createIndex<Item>(keysOf: (item: Item) => (string | false | null)[], items: Item[] = []) {
  const filed = new Map<string, Set<Item>>();
  const keys = (item: Item) => keysOf(item).filter((key) => typeof key === 'string');
  function add(item: Item) {
    for (const key of keys(item)) filed.set(key, (filed.get(key) ?? new Set<Item>()).add(item));
  }
  items.forEach(add);
  return {
    add,
    remove: (item: Item) => keys(item).forEach((key) => filed.get(key)?.delete(item)),
    /** Up to two, which is enough to tell none, one and several apart. */
    find(...sought: (string | false | null)[]) {
      const found = sought.flatMap((key) => {
        const [first, second] = (key && filed.get(key)) || [];
        return [first, second].filter((item) => item !== undefined);
      });
      return [...new Set(found)].slice(0, 2);
    },
  };
}

const ANY = '*';
const NONE = '';
const keyOf = ({ foldedName }: Named, email: string, phone: string) => `${foldedName}\n${email}\n${phone}`;
const phoneOf = ({ phone }: Named) => phoneEnding(phone ?? NONE);

/** The keys under which `SIGNS` find a person. */
export const identityKeysOf = (person: Named) =>
  [person.email ?? NONE, ANY].flatMap((email) => [
    keyOf(person, email, phoneOf(person)),
    keyOf(person, email, ANY),
  ]);

export const indexByIdentity = <Item extends Named>(items?: Item[]) =>
  createIndex<Item>(identityKeysOf, items);

/**
 * Who could be the same as a person, from the surest sign to the weakest. The name is always the same, and nothing
 * may speak against it: two addresses make two people and so, without addresses to compare, do two numbers.
 */
export const SIGNS = {
  sameEmail: (person: Named) => person.email && keyOf(person, person.email, ANY),
  samePhone: (person: Named) => person.phone && keyOf(person, person.email ? NONE : ANY, phoneOf(person)),
  nothingDiffers: (person: Named) => keyOf(person, person.email ? NONE : ANY, person.phone ? NONE : ANY),
};

const detailOf = ({ email, phone }: Entry) => (email ? 2 : 0) + (phone ? 1 : 0);

/** Makes one entry of the rows that repeat a person. The fullest rows go first, so the file's order decides nothing. */
export function joinRepeats(entries: Entry[]) {
  const people = indexByIdentity<Entry>();
  const repeats = new Set<Entry>();
  for (const entry of entries.filter(({ problem }) => !problem).sort((a, b) => detailOf(b) - detailOf(a))) {
    const [same, another] =
      Object.values(SIGNS)
        .map((sign) => people.find(sign(entry)))
        .find((found) => found.length > 0) ?? [];
    if (another) entry.problem = message('roster.errors.whichOne');
    else if (!same) people.add(entry);
    else {
      same.rows.push(...entry.rows);
      same.groups.push(...entry.groups);
      repeats.add(entry);
      people.remove(same);
      same.phone ??= entry.phone;
      people.add(same);
    }
  }
  return entries.filter((entry) => !repeats.has(entry));
}
