/** The first of a device's languages, such as es-MX, that is on offer. */
export function chooseLanguage<Offered extends string>(
  wanted: readonly string[],
  offered: readonly Offered[],
) {
  return wanted
    .map((tag) => offered.find((language) => language === tag.toLowerCase().split('-')[0]))
    .find(Boolean);
}
