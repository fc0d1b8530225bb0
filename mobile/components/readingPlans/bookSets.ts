import type { Book } from '@pathlamp/domain/readingPlans';
import { formatList } from '@/lib/format';
import { t } from '@/lib/i18n';

const SETS = [
  ['all', ({ part }: Book) => part !== 'extra'],
  ['old', ({ part }: Book) => part === 'old'],
  ['new', ({ part }: Book) => part === 'new'],
  ['gospels', ({ osis }: Book) => ['Matt', 'Mark', 'Luke', 'John'].includes(osis)],
] as const;

const SIZES = { all: 66, old: 39, new: 27, gospels: 4 };
const MOST_BOOKS_NAMED = 3;

/** The usual sets of books that this Bible has in full. */
export function setsOf(books: Book[], chosen: string[]) {
  return SETS.flatMap(([name, holds]) => {
    const members = books.filter(holds).map(({ osis }) => osis);
    const isChosen = members.join() === chosen.join();
    return members.length === SIZES[name] ? { label: t(`readingPlans.sets.${name}`), members, isChosen } : [];
  });
}

/** “Mark in 30 days”. */
export function suggestTitle(books: Book[], chosen: string[], count: number) {
  const names = books.filter(({ osis }) => chosen.includes(osis)).map(({ name }) => name);
  if (names.length === 0 || !count) return '';
  const listed =
    names.length > MOST_BOOKS_NAMED
      ? t('readingPlans.manyBooks', { first: names[0] ?? '', last: names.at(-1) ?? '' })
      : formatList(names);
  const set = setsOf(books, chosen).find(({ isChosen }) => isChosen);
  return t('readingPlans.suggestedTitle', { books: set?.label ?? listed, count });
}
