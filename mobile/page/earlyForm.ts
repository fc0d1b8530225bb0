// A script of its own, which runs before the app has arrived. It shows a newcomer the sign-in form that the build
// rendered into the page, and reads Home for someone who is signed in. It must stay tiny.
import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { standInForApp } from './handOver';
import { nameChurch } from './nameChurch';
import { readHome } from './readHome';
import { stored } from './stored';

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

function show(form: HTMLTemplateElement, style: Element) {
  const early = Object.assign(document.createElement('div'), { id: 'early-form', lang: form.lang });
  early.append(form.content);
  // The app would ask for its wording only once it has arrived itself.
  const href = form.dataset.wording;
  if (href)
    document.head.append(
      Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }),
    );
  standInForApp(early, style, (app) => Boolean(app.querySelector('input, button')));
  nameChurch(early).catch(() => undefined);
}

const form = formForThisVisit();
const style = document.querySelector<HTMLTemplateElement>('#early-style')?.content.firstElementChild;
if (form && style && isNewcomer()) show(form, style);
readHome().catch(() => undefined);

// A browser's first use of each takes long, and nothing else needs the processor while the app is on its way.
// eslint-disable-next-line no-restricted-properties -- only browsers run this
setTimeout(() => [new Intl.NumberFormat(), new Intl.PluralRules(), new Intl.DateTimeFormat()], 500);
