/** Enough to find the way back through any stack of screens. */
const REMEMBERED = 200;

const isUsable = (element: Element) => element.getClientRects().length > 0 && !element.matches(':disabled');

/**
 * In a browser, focus falls off the page when its control is removed, hidden or disabled. This moves it to the
 * last control that had it and is still there or, on a new screen, to the heading.
 */
export function keepFocus() {
  let trail: HTMLElement[] = [];
  let frame = 0;

  function remember({ target }: FocusEvent) {
    if (!(target instanceof HTMLElement)) return;
    trail = [target, ...trail.filter((other) => other !== target && other.isConnected)].slice(0, REMEMBERED);
  }

  function rescue() {
    const { activeElement, body } = document;
    const [last] = trail;
    if (!last || isUsable(activeElement && activeElement !== body ? activeElement : last)) return;
    const layer = [...body.querySelectorAll('[aria-modal]')].at(-1) ?? body;
    // Returning to a text field would open a phone's keyboard unasked.
    const earlier = trail.filter((control) => layer.contains(control) && !control.matches(':read-write'));
    const heir = [...earlier, ...layer.querySelectorAll<HTMLElement>('h1, h2')].find(isUsable);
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
  document.addEventListener('focusin', remember);
  return () => {
    changes.disconnect();
    document.removeEventListener('focusin', remember);
  };
}
