import type { KeyboardEvent } from 'react';

/** Moves the focus among tabs or radio buttons. It chooses nothing, since some choices close their sheet. */
export function followArrowKey(event: KeyboardEvent<HTMLElement>) {
  const { currentTarget: control } = event;
  const group = control.closest<HTMLElement>('[role=tablist], [role=radiogroup]');
  const across = Number(group?.dataset.columns ?? 1);
  const step = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -across, ArrowDown: across }[event.key];
  if (!group || !step || event.altKey) return;
  event.preventDefault();
  const peers = [...group.querySelectorAll<HTMLElement>(`[role=${control.role}]:not([aria-disabled])`)];
  peers[peers.indexOf(control) + step]?.focus();
}
