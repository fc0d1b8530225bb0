import { useT } from '@/lib/i18n';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface Paged {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  error: unknown;
  loadMore: () => void;
}

/** The way to a list's next page. It draws nothing at the list's end. */
export function ShowMore({ query }: { query: Paged }) {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        label={t('common.showMore')}
        look="plain"
        compact
        busy={query.isFetchingNextPage}
        onPress={query.loadMore}
      />
    </>
  );
}
