import { type Group, GROUPS_SHOWN } from '@pathlamp/domain/groups';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { fold } from '@/lib/fold';
import { dotted, formatList } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

const SEARCH_FROM = 8;

const leadersOf = ({ leaders }: Group) => formatList(leaders.map(({ displayName }) => displayName));

export function describeGroup(group: Group) {
  const names = leadersOf(group);
  return dotted(t('groups.peopleCount', { count: group.memberCount }), names && t('groups.ledBy', { names }));
}

/** A church's groups, searchable by name or leader once there are too many to take in at a glance. */
export function GroupSearch({
  groups,
  children,
}: {
  groups: Group[];
  children: (shown: Group[]) => ReactNode;
}) {
  const t = useT();
  const [search, setSearch] = useState('');
  const words = fold(search).split(/\s+/).filter(Boolean);
  const matches = groups.filter((group) =>
    words.every((word) => fold(`${group.name} ${leadersOf(group)}`).includes(word)),
  );
  const hidden = matches.length - GROUPS_SHOWN;
  return (
    <>
      {(groups.length >= SEARCH_FROM || search !== '') && (
        <SearchField label={t('groups.searchGroups')} value={search} onChange={setSearch} />
      )}
      {matches.length > 0 ? (
        children(matches.slice(0, GROUPS_SHOWN))
      ) : (
        <Text tone="soft">{t(search ? 'groups.noMatch' : 'groups.noneToChoose')}</Text>
      )}
      {hidden > 0 && <Text variant="meta">{t('groups.searchForMore', { count: hidden })}</Text>}
    </>
  );
}
