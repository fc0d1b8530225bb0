const fieldsOf = (form: Element) => [...form.querySelectorAll('input')];
const buttonsOf = (form: Element) => [
  ...form.querySelectorAll<HTMLElement>('button, [role=link], [role=tab]'),
];

const WAITING_CSS = `#root ~ div[data-early] { position: fixed; inset: 0; display: flex }
[data-early] [aria-busy=true] { animation: waiting 0.7s infinite alternate }
@keyframes waiting { to { opacity: 0.5 } }`;

/** A tap's click comes a moment after the finger lifts. */
const CLICK_WITHIN_MS = 100;

/** Keeps the last button that was pressed, for the app to act on. There is no `form` element, so nothing is submitted. */
function holdPresses(early: HTMLElement, onLifted: () => void) {
  const presses: { held?: HTMLElement; underWay: boolean } = { underWay: false };
  const [fields, buttons] = [fieldsOf(early), buttonsOf(early)];
  const submit = buttons.find((button) => button.textContent);
  let appFailed = false;

  function hold(button: HTMLElement | undefined) {
    if (button && appFailed) location.reload();
    presses.held?.removeAttribute('aria-busy');
    presses.held = button;
    button?.setAttribute('aria-busy', 'true');
  }

  function lift() {
    presses.underWay = false;
    onLifted();
  }

  addEventListener('error', ({ target }) => (appFailed ||= target instanceof HTMLScriptElement), true);
  early.onpointerdown = () => void (presses.underWay = true);
  early.onpointerup = early.onpointercancel = () => setTimeout(lift, CLICK_WITHIN_MS);
  early.onclick = ({ target }) => {
    const button = buttons.find((each) => each.contains(target as Node));
    if (button) hold(button);
    lift();
  };
  // Whoever types on after Enter has not finished after all.
  early.oninput = () => {
    if (presses.held === submit) hold(undefined);
  };
  early.onkeydown = ({ key, target, isComposing }) => {
    if (key !== 'Enter' || isComposing) return;
    if (!(target instanceof HTMLInputElement)) return hold(buttons.find((each) => each === target));
    const next = fields[fields.indexOf(target) + 1];
    if (next) next.focus();
    else hold(submit);
  };
  return presses;
}

const nameOf = (control?: Element) => control?.getAttribute('aria-label') ?? control?.textContent;
const isTab = (control: Element) => control.getAttribute('role') === 'tab';

/** Home may have changed since it was left, and another course's Resume is not the one that was meant. */
function sameOnHome(pressed: Element, before: Element[], after: Element[]) {
  const kin = (controls: Element[]) => controls.filter((control) => isTab(control) === isTab(pressed));
  const [earlier, present] = [kin(before), kin(after)];
  const place = earlier.indexOf(pressed);
  const unchanged = earlier
    .slice(0, place + 1)
    .every((control, index) => nameOf(control) === nameOf(present[index]));
  return unchanged ? (present[place] as HTMLElement) : undefined;
}

/** Both come from the same components, so each control's twin is in the same place. */
function passOn(early: Element, app: Element, pressed: HTMLElement | undefined) {
  if (fieldsOf(early).length !== fieldsOf(app).length) return;
  const controlsOf = (form: Element): Element[] => [...fieldsOf(form), ...buttonsOf(form)];
  const [before, after] = [controlsOf(early), controlsOf(app)];
  const twinOf = <Control extends Element>(control: Control | null | undefined) =>
    control ? (after[before.indexOf(control)] as Control | undefined) : undefined;

  for (const field of fieldsOf(early).filter(({ value }) => value)) {
    // As a password manager fills a field, so that React hears of it.
    Reflect.set(HTMLInputElement.prototype, 'value', field.value, twinOf(field));
    twinOf(field)?.dispatchEvent(new Event('input', { bubbles: true }));
  }
  const focused = document.activeElement as HTMLElement | null;
  twinOf(focused)?.focus();
  if (focused instanceof HTMLInputElement && focused.selectionStart !== null)
    twinOf(focused)?.setSelectionRange(focused.selectionStart, focused.selectionEnd);
  // A button answers only once React has run its effects.
  const meant =
    pressed && (fieldsOf(early).length > 0 ? twinOf(pressed) : sameOnHome(pressed, before, after));
  setTimeout(() => meant?.click());
}

/** Covers the app with `early` until it `hasArrived`, and then hands it what was typed and pressed. */
export function standInForApp(early: HTMLElement, style: Element, hasArrived: (app: Element) => boolean) {
  const app = document.getElementById('root') as HTMLElement;
  early.dataset.early = '';
  style.append(WAITING_CSS);
  document.head.prepend(style);
  document.body.append(early);
  const presses = holdPresses(early, giveWay);
  const arrival = new MutationObserver(giveWay);
  arrival.observe(app, { childList: true, subtree: true });

  function giveWay() {
    if (!early.isConnected || !hasArrived(app) || presses.underWay) return;
    arrival.disconnect();
    // The old field goes only once the new one has the focus, so that a phone's keyboard stays up.
    passOn(early, app, presses.held);
    early.remove();
    style.remove();
  }
}
