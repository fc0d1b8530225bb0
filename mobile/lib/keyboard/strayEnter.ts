import { DOUBLE_TAP_MS } from '@/constants/theme';

/**
 * Drops an Enter that is held down, or that is the second of two and would submit a field again or land on
 * something that has only just appeared.
 */
export function ignoreStrayEnter(signal: AbortSignal) {
  let first: { target: HTMLElement; label: string | null; at: number } | undefined;

  function check(event: KeyboardEvent) {
    const { key, target, repeat, timeStamp } = event;
    const before = first;
    first = undefined;
    if (key !== 'Enter' || event.isComposing || !(target instanceof HTMLElement)) return;
    if (target.isContentEditable || target.matches('textarea')) return;

    const label = target.textContent;
    const sameButton = target === before?.target && label === before.label && !target.matches('input');
    const stray = repeat || (before && timeStamp - before.at < DOUBLE_TAP_MS && !sameButton);
    first = stray ? before : { target, label, at: timeStamp };
    if (!stray) return;
    event.preventDefault();
    event.stopPropagation();
  }

  document.addEventListener('keydown', check, { capture: true, signal });
  document.addEventListener('input', () => (first = undefined), { signal });
}
