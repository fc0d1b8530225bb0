import { foldName, phoneEnding } from '@pathlamp/domain/people/identity';
import { message } from '@pathlamp/locales/message';
import type { Congregation } from '../../queries/roster/roster';
import { fingerprintsOfRow } from '../people/fingerprint';
import type { Entry } from './entries';
import { createIndex, indexByIdentity, type Named, SIGNS } from './namesakes';

export type Known = Congregation['people'][number] & Named;

const wordsOf = ({ foldedName }: Named) => foldedName.split(' ');
const contactsOf = ({ email, phone }: Named) => [email, phone && phoneEnding(phone)];
const firstNameWithContacts = (person: Named) =>
  contactsOf(person).map((contact) => contact && `${wordsOf(person)[0]}\n${contact}`);

/** Whether one name is the other with words left out, or cut to their initials: "Ruth A." for "Ruth Adeyemi". */
function isShortFor(short: Named, long: Named) {
  return wordsOf(short).every((word) => wordsOf(long).some((full) => full === word || full[0] === word));
}

/** Names share one of these if they have the same words, or the same last name and start of the first. */
function likenessesOf(person: Named) {
  const words = wordsOf(person);
  return [`${words[0]?.slice(0, 3)}\n${words.at(-1)}`, words.toSorted().join(' ')];
}

/** Finds who in the church each entry is, each person at most once, and whom the others resemble. */
export function matchEntries(entries: Entry[], { churchId, people, mergedFingerprints }: Congregation) {
  const known = people.map((person): Known => ({ ...person, foldedName: foldName(person.name) }));
  const matches = new Map<Entry, Known | 'merged'>();
  const taken = new Set<Known>();
  const open = () => entries.filter((entry) => !entry.problem && !matches.has(entry));
  const free = () => known.filter((person) => !taken.has(person));
  function match(entry: Entry, person: Known) {
    matches.set(entry, person);
    taken.add(person);
  }

  const everyone = indexByIdentity(known);
  for (const sign of [SIGNS.sameEmail, SIGNS.samePhone]) {
    for (const entry of open()) {
      const [person] = everyone.find(sign(entry));
      if (!person) continue;
      match(entry, person);
      everyone.remove(person);
    }
  }

  const members = createIndex<Known>(
    firstNameWithContacts,
    free().filter(({ joined }) => joined),
  );
  for (const entry of open()) {
    const member = members
      .find(...firstNameWithContacts(entry))
      .filter(({ email }) => !email || !entry.email || email === entry.email)
      .find((each) => isShortFor(each, entry) || isShortFor(entry, each));
    if (!member) continue;
    match(entry, member);
    members.remove(member);
  }

  const merged = new Set(mergedFingerprints);
  for (const entry of merged.size > 0 ? open() : [])
    if (fingerprintsOfRow(churchId, entry).some((each) => merged.has(each))) matches.set(entry, 'merged');

  // A name alone finds a record, when neither has a rival. It never finds an account.
  const records = indexByIdentity(free().filter(({ joined }) => !joined));
  const rivals = indexByIdentity(known.length > taken.size ? open() : []);
  for (const entry of open()) {
    const [record, another] = records.find(SIGNS.nothingDiffers(entry));
    if (!record) continue;
    if (!another && rivals.find(SIGNS.nothingDiffers(record)).length === 1) match(entry, record);
    else if (!entry.email && !entry.phone) entry.problem = message('roster.errors.whichOne');
  }

  const signsOfLikeness = (person: Named) => [...likenessesOf(person), ...firstNameWithContacts(person)];
  const unmatched = createIndex<Known>(
    (person) => [...signsOfLikeness(person), person.joined && person.email],
    free(),
  );
  return {
    matchOf: (entry: Entry) => matches.get(entry),
    lookalikeOf: (entry: Entry) => unmatched.find(...signsOfLikeness(entry), entry.email)[0],
  };
}
