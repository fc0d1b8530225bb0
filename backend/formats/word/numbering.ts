import { romanOf } from '@pathlamp/domain/lessons/numbering';
import type { Styles } from './styles';
import { childOf, findAll, isOn, valueOf, type XmlElement } from './xml';

const LEVELS = 9;
const MAX_SPELLED = 3999;

const lettersOf = (number: number) =>
  String.fromCharCode(97 + ((number - 1) % 26)).repeat(Math.ceil(number / 26));

function spell(number: number, format = '') {
  const spelling = /^(lower|upper)(Letter|Roman)$/.exec(format);
  if (!spelling || number < 1 || number > MAX_SPELLED) return String(number);
  const small = spelling[2] === 'Roman' ? romanOf(number) : lettersOf(number);
  return spelling[1] === 'upper' ? small.toUpperCase() : small;
}

/** Word stores no item's number. This counts as Word does, and gives each next item's level and marker. */
export function readNumbering(root: XmlElement | undefined, styles: Styles) {
  const patterns = new Map(findAll(root, 'abstractNum').map((each) => [each.attributes.abstractNumId, each]));
  const lists = new Map(findAll(root, 'num').map((list) => [list.attributes.numId, list]));
  const counters = new Map<XmlElement, number[]>();
  const restarted = new Set<XmlElement>();

  const ownPattern = (listId: string | undefined) =>
    patterns.get(valueOf(lists.get(listId), 'abstractNumId'));

  function patternOf(listId: string) {
    const [linked] = styles(valueOf(ownPattern(listId), 'numStyleLink'));
    return ownPattern(valueOf(linked, 'pPr', 'numPr', 'numId') ?? listId);
  }

  return (listId: string, wantedLevel: number) => {
    const pattern = patternOf(listId);
    if (!pattern) return undefined;
    const level = Math.min(LEVELS - 1, Math.max(0, wantedLevel));
    const at = (parent: XmlElement | undefined, name: string, depth: number) =>
      findAll(parent, name).find(({ attributes }) => Number(attributes.ilvl) === depth);
    const overrideAt = (depth: number) => at(lists.get(listId), 'lvlOverride', depth);
    const ruleAt = (depth: number) => childOf(overrideAt(depth), 'lvl') ?? at(pattern, 'lvl', depth);
    const startAt = (depth: number) =>
      parseInt(valueOf(overrideAt(depth), 'startOverride') ?? valueOf(ruleAt(depth), 'start') ?? '1') || 0;

    // Lists of one pattern count on from each other, unless one says that it starts again.
    const counts = (counters.get(pattern) ?? []).slice(0, level + 1);
    const restart = childOf(overrideAt(level), 'startOverride');
    if (restart && !restarted.has(restart)) {
      restarted.add(restart);
      counts.length = level;
    }
    counts[level] = (counts[level] ?? startAt(level) - 1) + 1;
    counters.set(pattern, counts);

    const rule = ruleAt(level);
    if (valueOf(rule, 'numFmt') === 'bullet') return { level, marker: '•' };
    const marker = (valueOf(rule, 'lvlText') ?? `%${level + 1}.`).replace(/%([1-9])/g, (_sign, place) => {
      const depth = Number(place) - 1;
      return spell(
        counts[depth] ?? startAt(depth),
        isOn(rule, 'isLgl') ? '' : valueOf(ruleAt(depth), 'numFmt'),
      );
    });
    return marker.trim() ? { level, marker } : undefined;
  };
}
