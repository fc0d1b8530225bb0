const BRITISH_ENGLISH = 'en-GB';

/** A phone in the United States, which decides its paper. Its language decides its dates. */
export const phone = {
  languageTag: BRITISH_ENGLISH,
  reset: () => void (phone.languageTag = BRITISH_ENGLISH),
};

export const getLocales = () => [{ languageTag: phone.languageTag, regionCode: 'US' }];
