import { message } from '@pathlamp/locales/message';
import { Parser } from 'htmlparser2';
import { invalid, Refusal } from '../../refusal';

/** Names come without their prefixes, which a writer is free to choose. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

const MAX_HELD_ELEMENTS = 400_000;
const MAX_DEPTH = 200;
const CHUNK_BYTES = 256 * 1024;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

export const tooIntricate = () => new Refusal(413, 'too_large', message('imports.errors.tooIntricate'));

/** Gives the root. With `onBlock`, each child of the body is handed over and forgotten, so a long text takes little memory. */
export function readXml(bytes: Uint8Array = new Uint8Array(), onBlock?: (block: XmlElement) => void) {
  const top: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const open = [top];
  let held = 0;
  const parser = new Parser(
    {
      onopentagname(name) {
        if (++held > MAX_HELD_ELEMENTS || open.length > MAX_DEPTH) throw tooIntricate();
        open.push({ name: localName(name), attributes: {}, children: [], text: '' });
      },
      onattribute: (name, value) => void ((open.at(-1) ?? top).attributes[localName(name)] = value),
      ontext: (text) => void ((open.at(-1) ?? top).text += text),
      onclosetag() {
        const [element = top, parent = top] = [open.pop(), open.at(-1)];
        if (!onBlock || parent.name !== 'body' || open.length !== 3)
          return void parent.children.push(element);
        onBlock(element);
        held = 0;
      },
    },
    { xmlMode: true },
  );
  const decoder = new TextDecoder();
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
    parser.write(decoder.decode(bytes.subarray(at, at + CHUNK_BYTES), { stream: true }));
  if (open.length > 1) throw invalid(message('imports.errors.damaged'));
  return top.children[0];
}

export function childOf(element: XmlElement | undefined, ...path: string[]) {
  return path.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
}

export const valueOf = (element: XmlElement | undefined, ...path: string[]) =>
  childOf(element, ...path)?.attributes.val;

/** The outermost elements of these names, at any depth. */
export function findAll(element: XmlElement | undefined, ...names: string[]): XmlElement[] {
  return (element?.children ?? []).flatMap((child) =>
    names.includes(child.name) ? [child] : findAll(child, ...names),
  );
}

/** Whether a property such as bold is switched on. Nothing if it isn't mentioned. */
export function isOn(properties: XmlElement | undefined, name: string) {
  const property = childOf(properties, name);
  return property && !['0', 'false', 'off', 'none'].includes(property.attributes.val ?? '');
}
