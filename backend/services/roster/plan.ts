import { hash, randomUUID } from 'node:crypto';
import { MAX_GROUPS } from '@pathlamp/domain/groups';
import { foldName, type Identity, phoneEnding } from '@pathlamp/domain/people/identity';
import {
  MAX_ROSTER_PEOPLE,
  type Roster,
  type RosterChoices,
  type RosterPerson,
} from '@pathlamp/domain/roster';
import type { Language } from '@pathlamp/locales/languages';
import { message, translate, type Translate } from '@pathlamp/locales/message';
import type { Congregation, RosterWrites } from '../../queries/roster/roster';
import { invalid } from '../../refusal';
import { translatorFor } from '../../wording';
import { mayBeMisread } from './cells';
import { type Entry, readEntries } from './entries';
import { type Known, matchEntries } from './matching';
import { joinRepeats } from './namesakes';
import { readSheet } from './sheet';

const SHEETS_NAMED = 5;

type Verdict = Pick<RosterPerson, 'outcome' | 'reason' | 'possibleDuplicate' | 'leftOut'>;

/** Gathers what an import will write. */
function createChanges(groups: Congregation['groups']) {
  const groupsByName = new Map(groups.map((group) => [foldName(group.name), group]));
  const newGroups: typeof groups = [];
  const added: (Identity & { id: string })[] = [];
  const contacts: (Omit<Identity, 'name'> & { id: string })[] = [];
  const placements: { id: string; groupId: string }[] = [];

  function groupIdOf(name: string) {
    const known = groupsByName.get(foldName(name));
    if (known) return known.id;
    const group = { id: randomUUID(), name };
    groupsByName.set(foldName(name), group);
    newGroups.push(group);
    return group.id;
  }

  function place(id: string, names: string[], alreadyIn: string[] = []) {
    const groupIds = [...new Set(names.map(groupIdOf))].filter((groupId) => !alreadyIn.includes(groupId));
    for (const groupId of groupIds) placements.push({ id, groupId });
    return groupIds.length > 0;
  }

  return {
    /** Each once, and spelt as the church spells it. */
    groupNames: (names: string[]) => [
      ...new Set(names.map((name) => groupsByName.get(foldName(name))?.name ?? name)),
    ],
    hasRoomFor: (names: string[]) =>
      groups.length +
        newGroups.length +
        new Set(names.map(foldName).filter((name) => !groupsByName.has(name))).size <=
      MAX_GROUPS,
    add({ name, email, phone, groups: names }: Entry) {
      const id = randomUUID();
      added.push({ id, name, email, phone });
      place(id, names);
    },
    /** A blank cell erases nothing, and a member's contact is their own. */
    update({ email, phone, groups: names }: Entry, person: Known) {
      const newPhone = phone && phoneEnding(phone) !== phoneEnding(person.phone ?? '') ? phone : null;
      const contact = !person.joined && Boolean(newPhone ?? (email && !person.email));
      if (contact)
        contacts.push({ id: person.id, email: person.email ?? email, phone: newPhone ?? person.phone });
      const placed = place(person.id, names, person.groupIds);
      if (contact) return placed ? 'contactAndGroups' : 'contact';
      return placed ? 'groups' : undefined;
    },
    writes: (): RosterWrites => ({
      newGroups,
      added: JSON.stringify(added),
      contacts: JSON.stringify(contacts),
      placements: JSON.stringify(placements),
    }),
  };
}

function decide(entries: Entry[], congregation: Congregation, choices: RosterChoices, t: Translate) {
  const { matchOf, lookalikeOf } = matchEntries(entries, congregation);
  const changes = createChanges(congregation.groups);
  const leftOutRows = new Set(choices.leftOutRows);

  function verdictOn(entry: Entry): Verdict {
    if (entry.rows.some((row) => leftOutRows.has(row)))
      return { outcome: 'same', reason: t('roster.reasons.leftOut'), leftOut: true };
    if (entry.problem) return { outcome: 'problem', reason: translate(t, entry.problem) };
    if (!changes.hasRoomFor(entry.groups))
      return { outcome: 'problem', reason: t('groups.errors.tooMany', { max: MAX_GROUPS }) };

    const person = matchOf(entry);
    if (person === 'merged') return { outcome: 'same', reason: t('roster.reasons.merged') };
    if (person) {
      const changed = changes.update(entry, person);
      const reason = changed ?? (person.joined ? 'member' : 'listed');
      return { outcome: changed ? 'update' : 'same', reason: t(`roster.reasons.${reason}`) };
    }

    const like = lookalikeOf(entry);
    const flag =
      like && ({ reason: t('roster.reasons.like', { name: like.name }), possibleDuplicate: true } as const);
    if (flag && choices.leaveOutDuplicates) return { outcome: 'same', ...flag, leftOut: true };
    changes.add(entry);
    return { outcome: 'add', reason: null, ...flag };
  }

  const totals = { add: 0, update: 0, same: 0, problem: 0 };
  const people = entries.map((entry): RosterPerson => {
    const { rows, name, email, phone } = entry;
    const verdict = verdictOn(entry);
    totals[verdict.outcome]++;
    return { rows, name, email, phone, groups: changes.groupNames(entry.groups), ...verdict };
  });
  return { people, totals, writes: changes.writes() };
}

interface PlanRequest {
  file: Uint8Array;
  choices: RosterChoices;
  /** A `Congregation`, as JSON. */
  congregationJson: string;
  language: Language;
}

/** Works out what importing a file would do. Its long lists come and go as text, which the server's thread only passes on. */
export async function planRoster({ file, choices, congregationJson, language }: PlanRequest) {
  const t = translatorFor(language);
  const congregation = JSON.parse(congregationJson) as Congregation;
  const groupNames = new Set(congregation.groups.map(({ name }) => name.toLowerCase()));
  const sheet = await readSheet(file);
  const { columns, entries, hasNumericPhones } = readEntries(sheet, choices, (name) =>
    groupNames.has(name.trim().toLowerCase()),
  );
  const distinct = joinRepeats(entries);
  if (distinct.length > MAX_ROSTER_PEOPLE)
    throw invalid(message('roster.errors.tooManyPeople', { max: MAX_ROSTER_PEOPLE }));

  const { people, totals, writes } = decide(distinct, congregation, choices, t);
  const newGroups = writes.newGroups.map(({ name }) => name);
  const digest = hash('sha256', JSON.stringify([people, newGroups]), 'base64url');
  const doubtful = sheet.encodingGuessed && people.find(({ name }) => mayBeMisread(name));
  const warnings = [
    ...sheet.unread.slice(0, SHEETS_NAMED).map((name) => t('roster.unreadSheet', { name })),
    ...(doubtful ? [t('roster.doubtfulLetters', { name: doubtful.name })] : []),
    ...(hasNumericPhones ? [t('roster.numericPhones')] : []),
  ];
  const roster: Omit<Roster, 'importId'> = { digest, columns, totals, newGroups, warnings, people };
  const hasNames = people.some(({ name }) => name !== '');
  return { digest, totals, hasNames, writes, rosterJson: JSON.stringify(roster) };
}
