import * as en from '../../locales/en';
import * as es from '../../locales/es';
import { verifyEmail } from './accounts';
import { choice, open } from './questions';
import { flatten } from './wording';

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

/** Less placeholders, and the API's own words that a refusal quotes. */
const vocabularyOf = (catalogue) =>
  new Set(
    wordsIn(
      Object.values(flatten(catalogue))
        .join(' ')
        .replace(/{{.*?}}|“[a-z-]+”/g, ''),
    ),
  );
const [ENGLISH, SPANISH] = [en, es].map(vocabularyOf);

/** Addresses and codes aside. */
export function englishIn(text) {
  const words = wordsIn(text.replace(/\S+@\S+|http\S+|\b[0-9A-Z]{4}([ -][0-9A-Z]{4})+\b/g, ''));
  return [...new Set(words.filter((word) => ENGLISH.has(word) && !SPANISH.has(word)))];
}

/** In what the page shows, or says to a screen reader. */
export async function englishOn(page) {
  const texts = await page.evaluate(() => [
    document.title,
    document.body.innerText,
    ...['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'].flatMap((name) =>
      [...document.body.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
    ),
  ]);
  return englishIn(texts.join('\n'));
}

export async function startSpanishChurch(world) {
  const church = await world.church('Iglesia Emaús');
  await verifyEmail(world, church.admin);
  await church.admin.patch('/me', { displayName: 'María José Hernández' });
  const course = await church.course({
    title: 'Fundamentos de la fe',
    description: 'La gracia, la Biblia, la oración y la vida en comunidad.',
    language: 'es',
    visibility: 'public',
    lessons: [
      { title: 'La gracia', bodyHtml: '<p>La gracia viene primero.</p>' },
      {
        title: 'La oración',
        bodyHtml: '<p>Dios escucha.</p>',
        questions: [
          choice('¿Cuándo podemos orar?', ['Los domingos', '*Siempre']),
          open('¿Por quién vas a orar?'),
        ],
      },
    ],
  });
  return { church, admin: church.admin, course };
}
