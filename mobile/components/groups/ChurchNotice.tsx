import type { Home } from '@pathlamp/domain/home';

/** The leaders’ notice on Home. */
export function ChurchNotice(_props: { home: Home }) {
  return null;
}
