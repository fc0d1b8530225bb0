import { TITLE_TAG } from '@pathlamp/domain/lessons/wordProcessors';
import { childOf, findAll, isOn, valueOf, type XmlElement } from './xml';

const MAX_ANCESTORS = 10;
const BODY_TEXT_LEVEL = 9;

/** Gives a style by its id, followed by those that it is based on. */
export function readStyles(root: XmlElement | undefined) {
  const byId = new Map(findAll(root, 'style').map((style) => [style.attributes.styleId, style]));
  return (id: string | undefined) => {
    const line: XmlElement[] = [];
    let style = id && byId.get(id);
    while (style && line.length < MAX_ANCESTORS) {
      line.push(style);
      style = byId.get(valueOf(style, 'basedOn') ?? '');
    }
    return line;
  };
}

export type Styles = ReturnType<typeof readStyles>;

export const nameOf = (style: XmlElement | undefined) => valueOf(style, 'name')?.toLowerCase() ?? '';

/** Word translates a style's id, so only its name and outline level can be relied on. */
export function headingTagOf(properties: XmlElement | undefined, styles: XmlElement[]) {
  if (nameOf(styles[0]) === 'title') return TITLE_TAG;
  const levels = styles.map((style) => {
    const named = /^heading ?([1-9])$/.exec(nameOf(style));
    return named ? Number(named[1]) - 1 : valueOf(style, 'pPr', 'outlineLvl');
  });
  const level = Number(valueOf(properties, 'outlineLvl') ?? levels.find((found) => found !== undefined));
  return Number.isInteger(level) && level >= 0 && level < BODY_TEXT_LEVEL
    ? `h${Math.min(6, level + 1)}`
    : undefined;
}

/** How a run is set, in CSS. The nearest of its properties and styles decides. */
export function cssOf(layers: (XmlElement | undefined)[]) {
  const nearest = (name: string) => layers.find((layer) => childOf(layer, name));
  const has = (name: string) => isOn(nearest(name), name);
  const lines = [has('u') && 'underline', (has('strike') || has('dstrike')) && 'line-through'].filter(
    Boolean,
  );
  const raised = /^su(per|b)/.exec(valueOf(nearest('vertAlign'), 'vertAlign') ?? '')?.[0];
  return [
    has('vanish') && 'display:none',
    has('b') && 'font-weight:bold',
    has('i') && 'font-style:italic',
    (has('smallCaps') || has('caps')) && 'text-transform:uppercase',
    lines.length > 0 && `text-decoration:${lines.join(' ')}`,
    raised && `vertical-align:${raised}`,
  ]
    .filter(Boolean)
    .join(';');
}
