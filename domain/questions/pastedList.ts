import type { QuestionInput } from './question';

const NUMBERED =
  /^(?:(?:q(?:uestion)?|p(?:regunta)?)\.?\s?\d{1,3}\s?[.):-]?|\(?\d{1,3}\s?(?:\.-|[.)]|[:-](?=\s))(?!\d))\s*/i;
const LETTERED = /^\(?([a-j])[.)]\s+/i;
const BULLET = /^(?:[•◦▪·\uF0B7]\s*|[-–*]\s+)/;
const MARKED_RIGHT = /^(?:\*|\[x\]|[✓✔])\s*|(?:\*|[✓✔]|\((?:correct[ao]?|right)\))$/i;
const ANSWER_LINE =
  /^(?:answers?|correct(?: answers?)?|respuestas?(?: correctas?)?)\s?:\s?([a-j](?:(?:\s?[,&]\s?|\s(?:and|y)\s)[a-j])*)[.)]?$/i;

interface Item {
  prompt: string;
  options: { text: string; right: boolean }[];
}

/** Lettered parts that are themselves questions are a study's sub-questions, and not options. */
function questionsOf({ prompt, options }: Item): QuestionInput[] {
  const areOptions = options.some(({ right }) => right) || !options.some(({ text }) => text.endsWith('?'));
  if (options.length > 1 && areOptions) return [{ kind: 'choice', prompt, options }];
  const [first, ...others] = options.map(({ text }) => text);
  return [first ? `${prompt}\n${first}` : prompt, ...others].map((text) => ({ kind: 'open', prompt: text }));
}

function optionIn(line: string, bulletsAreOptions: boolean) {
  const starred = /^\*\s?\(?[a-j][.)]\s/i.test(line);
  const bare = starred ? line.slice(1).trim() : line;
  const marker = LETTERED.exec(bare) ?? (bulletsAreOptions ? BULLET.exec(bare) : null);
  if (!marker) return undefined;
  const text = bare.slice(marker[0].length).replace(/^\[ \]\s*/, '');
  return { text: text.replace(MARKED_RIGHT, '').trim(), right: starred || MARKED_RIGHT.test(text) };
}

/**
 * Turns a pasted list into questions: one for each number or, with no numbers, for each line. Lettered lines under
 * one are its options, of which a star or an "Answer: B" line marks the right ones.
 */
export function questionsFromList(pasted: string): QuestionInput[] {
  const lines = pasted
    .split(/[\r\n\v\u2028\u2029]+/)
    .map((line) => line.replace(/[\s\u200B]+/g, ' ').trim())
    .filter(Boolean);
  const numbered = lines.some((line) => NUMBERED.test(line));
  const items: Item[] = [];
  let begun = false;
  for (const line of lines) {
    const item = items.at(-1);
    const option = optionIn(line, begun);
    const key = ANSWER_LINE.exec(line)?.[1]
      ?.toLowerCase()
      .match(/\b[a-j]\b/g);
    if (item && option) item.options.push(option);
    else if (item?.options.length && key)
      item.options.forEach((one, index) => (one.right ||= key.includes('abcdefghij'.charAt(index))));
    else if (item && begun && !NUMBERED.test(line)) {
      const wrapped = item.options.at(-1);
      if (wrapped) wrapped.text += ` ${line}`;
      else item.prompt = `${item.prompt} ${line}`.trim();
    } else if (option) items.push({ prompt: '', options: [option] });
    else items.push({ prompt: line.replace(numbered ? NUMBERED : BULLET, ''), options: [] });
    begun ||= NUMBERED.test(line);
  }
  return items.flatMap((item) =>
    item.prompt
      ? questionsOf(item)
      : item.options.map(({ text }): QuestionInput => ({ kind: 'open', prompt: text })),
  );
}
