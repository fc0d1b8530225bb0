import { TOPICS } from '@pathlamp/domain/courses';
import { LANGUAGES } from '@pathlamp/locales/languages';
import { translatorFor } from '../../wording';

const translators = LANGUAGES.map(translatorFor);
const namedTopics = TOPICS.filter((topic) => topic !== 'other');

/** Of every language at once, since people search in one while the app is in another. */
export const VOCABULARY = {
  smallWords: translators.map((t) => t('marketplace.smallWords')).join(' '),
  topicsByName: Object.fromEntries(
    translators.flatMap((t) => namedTopics.map((topic) => [t(`courses.topics.${topic}`), topic] as const)),
  ),
};
