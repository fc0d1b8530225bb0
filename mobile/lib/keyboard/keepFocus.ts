/** Enough to find the way back through any stack of screens. */
const REMEMBERED = 200;

function isUsable(element: Element | null | undefined): element is HTMLElement {
  if (!element?.getClientRects().length) return false;
  return getComputedStyle(element).visibility === 'visible' && !element.matches(':disabled');
}

function controlAt({ x, y, width, height }: DOMRect) {
  const pile = document.elementsFromPoint(x + width / 2, y + height / 2);
  return pile.find((element) => element.matches('button'));
}

/**
 * In a browser, focus falls off the page when its control is removed, hidden or disabled. This moves it to the
 * control that took its place or, on coming back to a screen, to the one that had it there; else to the heading.
 */
export function keepFocus(signal: AbortSignal) {
  let trail: HTMLElement[] = [];
  let last: { control: HTMLElement; place: DOMRect; screen: Element | null } | undefined;
  let frame = 0;

  function remember({ target: control }: Event) {
    if (!(control instanceof HTMLElement) || control === document.body) return;
    last = {
      control,
      place: control.getBoundingClientRect(),
      screen: control.closest('[data-screen], [aria-modal]'),
    };
    if (trail[0] === control) return;
    trail = [control, ...trail.filter((other) => other !== control && other.isConnected)].slice(
      0,
      REMEMBERED,
    );
  }

  function rescue() {
    const { activeElement, body } = document;
    if (!last || isUsable(activeElement === body ? last.control : activeElement)) return;
    const layer = [...body.querySelectorAll('[aria-modal]')].at(-1) ?? body;
    // Returning to a text field would open a phone's keyboard unasked.
    const controls = isUsable(last.screen)
      ? [controlAt(last.place)]
      : trail.filter((each) => !each.matches(':read-write'));
    const heir = [...controls, ...layer.querySelectorAll('h1, h2')]
      .filter((each) => each && layer.contains(each))
      .find(isUsable);
    if (heir?.matches('h1, h2')) heir.tabIndex = -1;
    heir?.focus({ preventScroll: true });
  }

  const changes = new MutationObserver(() => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(rescue);
  });
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'disabled'],
  });
  signal.addEventListener('abort', () => changes.disconnect());
  for (const type of ['focusin', 'keydown'])
    document.addEventListener(type, remember, { capture: true, signal });
}
