/** Props that tell a screen reader the language of some words, in a browser and on iOS. Android has none. */
export function spokenIn(language: string | undefined) {
  // Without `dir`, a browser would also take the words' direction from it.
  return language ? { lang: language, dir: 'auto', accessibilityLanguage: language } : {};
}
