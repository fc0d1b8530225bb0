// A script of its own, which runs before the app has arrived. It shows the sign-in form that the build rendered into
// the page, and hands what was typed and pressed to the app's own form. It must stay tiny.
import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { holdPresses, passOn } from './handOver';
import { nameChurch } from './nameChurch';

function stored(name: string) {
  const json = localStorage.getItem(`${DEVICE_FORMAT}/${name}`) ?? '{}';
  return (JSON.parse(json) as { state?: Record<string, unknown> }).state ?? {};
}

/** Anyone else has the app on the device already, and it may have something different to show them. */
function isNewcomer() {
  const state = stored('session');
  return !state.session && !state.endedBy && !state.destination;
}

function formForThisVisit() {
  const forms = [...document.querySelectorAll<HTMLTemplateElement>('template[data-path]')];
  const offered = forms.map(({ lang }) => lang);
  const { language: chosen } = stored('preferences');
  const language = chosen ?? chooseLanguage(navigator.languages, offered) ?? offered[0];
  return forms.find(
    ({ lang, dataset: { path = '', media = '' } }) =>
      lang === language && new RegExp(path).test(location.pathname) && matchMedia(media).matches,
  );
}

function show(form: HTMLTemplateElement, style: Element, app: Element) {
  const early = Object.assign(document.createElement('div'), { id: 'early-form', lang: form.lang });
  early.append(form.content);
  document.head.prepend(style);
  // The app would ask for its wording only once it has arrived itself.
  const href = form.dataset.wording;
  if (href)
    document.head.append(
      Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }),
    );
  document.body.append(early);
  nameChurch(early).catch(() => undefined);
  const presses = holdPresses(early, giveWay);
  const arrival = new MutationObserver(giveWay);
  arrival.observe(app, { childList: true, subtree: true });

  function giveWay() {
    if (!early.isConnected || !app.querySelector('input, button') || presses.underWay) return;
    arrival.disconnect();
    // The old field goes only once the new one has the focus, so that a phone's keyboard stays up.
    passOn(early, app, presses.held);
    early.remove();
    style.remove();
  }
}

const form = formForThisVisit();
const style = document.querySelector<HTMLTemplateElement>('#early-style')?.content.firstElementChild;
const app = document.getElementById('root');
if (form && style && app && isNewcomer()) show(form, style, app);
