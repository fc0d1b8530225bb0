import type { Membership } from '@pathlamp/domain/churches';
import { type Group, groupFields } from '@pathlamp/domain/groups';
import { HEALTH_DAYS } from '@pathlamp/domain/groupWeek';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactNode, useState } from 'react';
import { GroupHealthLine } from '@/components/groupWeek/GroupHealthLine';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { Loaded } from '@/components/ui/Loaded';
import { NameSheet } from '@/components/ui/NameSheet';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCreateGroup, useGroups } from '@/hooks/groups/useGroups';
import { useGroupHealth } from '@/hooks/groupWeek/useGroupWeek';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { describeGroup, GroupSearch } from './GroupSearch';

const openGroup = ({ id }: { id: string }) => router.navigate(`/groups/${id}`);

function NewGroupButton({ churchId }: { churchId: string }) {
  const t = useT();
  const create = useCreateGroup();
  const [open, setOpen] = useState(false);
  function onSuccess(group: { id: string }) {
    setOpen(false);
    openGroup(group);
  }
  return (
    <>
      <Button label={t('groups.newGroup')} icon={Plus} onPress={() => setOpen(true)} />
      <NameSheet
        open={open}
        title={t('groups.newGroup')}
        onClose={() => setOpen(false)}
        rule={groupFields.shape.name}
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        submitLabel={t('groups.create')}
        busy={create.isPending}
        error={create.error}
        onSubmit={(name) => create.mutate({ churchId, name }, { onSuccess })}
      />
    </>
  );
}

/** As tall as its neighbour. */
const GroupCard = ({ children }: { children: ReactNode }) => <Card className="grow">{children}</Card>;

function GroupRows({ churchId, groups }: { churchId: string; groups: Group[] }) {
  const t = useT();
  const health = useGroupHealth(churchId, groups).data?.items ?? [];
  const wide = useIsWide();
  const [List, Item] = wide ? [Grid, GroupCard] : [RowGroup, Fragment];
  return (
    <>
      <List>
        {groups.map((group) => (
          <Item key={group.id}>
            <Row
              icon={wide ? Users : undefined}
              title={group.name}
              detail={describeGroup(group)}
              onPress={() => openGroup(group)}
            >
              <GroupHealthLine health={health.find(({ groupId }) => groupId === group.id)} />
            </Row>
          </Item>
        ))}
      </List>
      {health.some(({ meetings }) => meetings > 0) && (
        <Text variant="meta">{t('groupWeek.health.help', { days: HEALTH_DAYS })}</Text>
      )}
    </>
  );
}

function Groups({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  return (
    <Screen title={t('groups.groups')} parent="/lead" broad footer={<NewGroupButton churchId={churchId} />}>
      <Loaded query={useGroups(churchId)}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Users} title={t('groups.none')} message={t('groups.noneHelp')} />
          ) : (
            <GroupSearch groups={items}>
              {(shown) => <GroupRows churchId={churchId} groups={shown} />}
            </GroupSearch>
          )
        }
      </Loaded>
    </Screen>
  );
}

export function GroupsScreen() {
  return <LeadersOnly screen={Groups} />;
}
