import type { PageSize } from './types';

const isHeading = (node: Node | null): node is HTMLElement =>
  node instanceof HTMLElement && getComputedStyle(node).breakAfter === 'avoid';

/** Moves as many of a text's words as fit. A word that is longer than the page is cut. */
function moveWords(text: Text, target: Element, fits: () => boolean) {
  const words = text.data.match(/\s*\S{1,40}\s*/gu) ?? [];
  const moved = target.appendChild(new Text());
  let [fitting, tooMany] = [0, words.length];
  while (tooMany - fitting > 1) {
    const count = Math.floor((fitting + tooMany) / 2);
    moved.data = words.slice(0, count).join('');
    if (fits()) fitting = count;
    else tooMany = count;
  }
  moved.data = words.slice(0, fitting).join('');
  text.data = words.slice(fitting).join('');
  if (fitting === 0) moved.remove();
}

/** Has a list go on counting, and an item go without a second marker. */
function carryOn(rest: Element, begun: Element) {
  rest.classList.add('continued');
  if (!(rest instanceof HTMLOListElement)) return;
  const last = Array.from(begun.children).reduce(
    (number, item) => Number(item.getAttribute('value') ?? number + 1),
    rest.start - 1,
  );
  rest.start = last + (rest.firstElementChild?.classList.contains('continued') ? 0 : 1);
}

const isEmpty = (element: Element) => !element.textContent.trim() && !element.querySelector('img, hr');

/** Moves as much as fits from the start of `source`. `force` also splits what asks to be kept whole. */
function fill(source: Element, target: Element, fits: () => boolean, force: boolean) {
  if (source instanceof HTMLTableRowElement) {
    const cells = Array.from(source.cells, (cell) => [cell, target.appendChild(cell.cloneNode())] as const);
    for (const [cell, part] of cells) fill(cell, part as Element, fits, force);
    return;
  }
  for (let child = source.firstChild; child; child = source.firstChild) {
    target.append(child);
    if (fits()) continue;
    const splits = child instanceof Element && (force || getComputedStyle(child).breakInside !== 'avoid');
    source.prepend(child);
    if (child instanceof Text) moveWords(child, target, fits);
    if (splits) {
      const [rest, part] = [child as Element, target.appendChild(child.cloneNode()) as Element];
      fill(rest, part, fits, force);
      if (isEmpty(part)) part.remove();
      else carryOn(rest, part);
    }
    while (!force && isHeading(target.lastElementChild)) source.prepend(target.lastElementChild);
    return;
  }
}

/** Cuts each `.flow` of a document into numbered `.page`s, as a printer would. */
export async function paginate(root: ShadowRoot, size: PageSize, margin: number, signal: AbortSignal) {
  await Promise.allSettled(Array.from(root.querySelectorAll('img'), (picture) => picture.decode()));
  await document.fonts.load('1em Inter', root.textContent);
  let pages = 0;
  for (const flow of root.querySelectorAll<HTMLElement>('.flow')) {
    flow.hidden = true;
    while (!isEmpty(flow)) {
      const [page, content] = [document.createElement('section'), document.createElement('div')];
      page.className = 'page';
      page.dataset.number = String(++pages);
      page.style.cssText = `width: ${size.width}pt; height: ${size.height}pt; padding: ${margin}pt; contain: strict`;
      content.className = flow.className;
      content.style.cssText = 'height: 100%; overflow: hidden';
      page.append(content);
      flow.before(page);

      const fits = () => content.scrollHeight <= content.clientHeight;
      for (const force of [false, true]) if (isEmpty(content)) fill(flow, content, fits, force);
      // What can't be split at all is cut off, rather than tried for ever.
      if (isEmpty(content) && flow.firstChild) content.append(flow.firstChild);
      await new Promise((resolve) => setTimeout(resolve));
      signal.throwIfAborted();
    }
    flow.remove();
  }
}
