import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import type { Loadable } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useT } from '@/lib/i18n';
import { messageOf } from '@/services/api/errors';

interface PagedSectionProps<Item> {
  title: string;
  icon: LucideIcon;
  query: Loadable<Item[]> & ComponentProps<typeof ShowMore>['query'] & { isPlaceholderData: boolean };
  /** Keeps the section on the page while its list is empty. */
  footer?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A part of a member's page that is there only when its list has something in it. */
export function PagedSection<Item>({ query, footer, children, ...section }: PagedSectionProps<Item>) {
  const t = useT();
  // A placeholder is the list of the member who was shown before.
  const items = query.isPlaceholderData ? [] : (query.data ?? []);
  const failed = !query.data && !query.isFetching && Boolean(query.error);
  if (items.length === 0 && !failed && !footer) return null;
  return (
    <Section {...section}>
      {failed && (
        <Notice tone="idle" message={messageOf(query.error)}>
          <Button label={t('common.retry')} look="plain" compact onPress={() => query.refetch()} />
        </Notice>
      )}
      {items.length > 0 && <RowGroup>{items.map(children)}</RowGroup>}
      <ShowMore query={query} />
      {footer}
    </Section>
  );
}
