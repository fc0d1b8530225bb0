/** A catalogue as `{ 'auth.logIn.title': 'Welcome' }`. The items of a list go by their number. */
export function flatten(catalogue, prefix = '') {
  return Object.fromEntries(
    Object.entries(catalogue).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flatten(value, `${prefix}${key}.`)),
    ),
  );
}

const PLURAL = /_(zero|one|two|few|many|other)$/;

/** As the source names it. */
export const baseOf = (key) => key.replace(PLURAL, '').replace(/\.\d+$/, '');

function pluralForms(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: 1000 }, (_, count) => rules.select(count)))];
}

/** Whether "one" says 1 or its count is up to each language. */
function placeholdersOf(key, text) {
  const all = new Set(text.match(/{{.*?}}/g));
  return [...all]
    .filter((name) => !(/_(zero|one|two)$/.test(key) && /count|total/.test(name)))
    .sort()
    .join(' ');
}

/** How a flattened catalogue departs from the English one. */
export function faultsIn(language, translated, english) {
  const forms = pluralForms(language).filter((form) => form !== 'one');
  const moreForms = Object.entries(english).flatMap(([key, text]) =>
    key.endsWith('_other') ? forms.map((form) => [`${baseOf(key)}_${form}`, text]) : [],
  );
  const wanted = { ...Object.fromEntries(moreForms), ...english };
  return Object.keys({ ...wanted, ...translated }).flatMap((key) => {
    if (!translated[key]) return `${key} is missing`;
    if (!wanted[key]) return `${key} is not in English`;
    return placeholdersOf(key, translated[key]) === placeholdersOf(key, wanted[key])
      ? []
      : `${key} has other placeholders`;
  });
}
