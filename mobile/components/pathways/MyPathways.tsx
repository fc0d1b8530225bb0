import type { Home } from '@pathlamp/domain/home';

/** The learner’s pathways on Home. */
export function MyPathways(_props: { home: Home }) {
  return null;
}
