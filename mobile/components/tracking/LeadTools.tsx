import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { describeAudience } from '@/components/assignments/AudienceSection';
import { ChurchReportRow } from '@/components/reports/ChurchReportRow';
import { RecordsRow } from '@/components/reports/RecordsRow';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useGroups } from '@/hooks/groups/useGroups';
import { useKnownNotice } from '@/hooks/home/useHome';
import { usePathways } from '@/hooks/pathways/usePathways';
import type { Scope } from '@/hooks/tracking/useTracking';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** Read only once its row is unfolded. */
function Pathways({ churchId, groupId }: Scope) {
  const t = useT();
  const leadsChurch = useLeadsChurch(churchId);
  const groups = useGroups(churchId).data?.items ?? [];
  return (
    <View className="px-4 pb-4">
      <Loaded query={usePathways(churchId, groupId)} skeletonCards={1}>
        {({ items }) => (
          <RowGroup className="border border-line">
            {items.map((pathway) => (
              <Row
                key={pathway.id}
                icon={Route}
                tone="gold-ink"
                title={pathway.title}
                detail={dotted(
                  t('pathways.stepCount', { count: pathway.steps.length }),
                  describeAudience(pathway, groups),
                )}
                onPress={() => router.navigate({ pathname: `/pathways/${pathway.id}`, params: { groupId } })}
              />
            ))}
            {leadsChurch && (
              <Row icon={Plus} title={t('pathways.new')} onPress={() => router.navigate('/pathways/new')} />
            )}
            {!leadsChurch && items.length === 0 && (
              <Text variant="small" tone="soft" className="p-4">
                {t('tracking.tools.noPathways')}
              </Text>
            )}
          </RowGroup>
        )}
      </Loaded>
    </View>
  );
}

/** All of Lead's tools in one card. A church with no group and no notice finds the further ones behind one row. */
export function LeadTools({ untouched, ...scope }: Scope & { untouched: boolean }) {
  const t = useT();
  const { churchId, groupId } = scope;
  const leadsChurch = useLeadsChurch(churchId);
  const groupCount = useGroups(churchId).data?.items.length ?? 0;
  const notice = useKnownNotice(churchId);
  const [revealed, setRevealed] = useState(false);
  const further = revealed || !leadsChurch || groupCount > 0 || Boolean(notice);
  if (further && !revealed) setRevealed(true);

  return (
    <Section title={t('tracking.tools.title')} icon={LayoutGrid}>
      <RowGroup>
        {leadsChurch && (
          <Row
            icon={Settings}
            title={t('churches.settings.title')}
            detail={t('churches.settings.rowHelp')}
            onPress={() => router.navigate('/lead/settings')}
          />
        )}
        {leadsChurch && !untouched && (
          <Row
            icon={UserPlus}
            title={t('people.title')}
            detail={t('people.rowHelp')}
            onPress={() => router.navigate('/lead/people')}
          />
        )}
        {!untouched && <ChurchReportRow churchId={churchId} groupId={groupId} />}
        {!further && (
          <Row
            icon={Ellipsis}
            title={t('tracking.tools.more')}
            detail={t('tracking.tools.moreHelp')}
            trailing={<Icon as={ChevronDown} tone="quiet" size={18} />}
            onPress={() => setRevealed(true)}
          />
        )}
        {further && leadsChurch && (
          <Row
            icon={Users}
            title={t('groups.groups')}
            detail={
              groupCount > 0 ? t('groups.groupCount', { count: groupCount }) : t('tracking.tools.groupsHelp')
            }
            onPress={() => router.navigate('/groups')}
          />
        )}
        {further && (
          <UnfoldingRow icon={Route} title={t('pathways.list')} detail={t('tracking.tools.pathwayHelp')}>
            <Pathways {...scope} />
          </UnfoldingRow>
        )}
        {further && leadsChurch && (
          <Row
            icon={ClipboardCheck}
            title={t('attendance.title')}
            detail={t('tracking.tools.attendanceHelp')}
            onPress={() => router.navigate({ pathname: '/attendance', params: { groupId } })}
          />
        )}
        {further && leadsChurch && (
          <Row icon={Megaphone} title={t('notices.title')} onPress={() => router.navigate('/notice')}>
            <Text variant="meta" numberOfLines={2}>
              {notice?.text ?? t('tracking.tools.noticeHelp')}
            </Text>
          </Row>
        )}
        {further && !untouched && <RecordsRow {...scope} />}
      </RowGroup>
    </Section>
  );
}
