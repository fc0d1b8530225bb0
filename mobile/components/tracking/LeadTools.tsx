import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { describeAudience } from '@/components/assignments/AudienceSection';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useGroups } from '@/hooks/groups/useGroups';
import { useHome } from '@/hooks/home/useHome';
import { usePathways } from '@/hooks/pathways/usePathways';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

const newPathway = () => router.navigate('/pathways/new');

/** The Lead tab’s sections for pathways, groups, attendance and the notice. */
export function LeadTools({ churchId, groupId }: { churchId: string; groupId: string | undefined }) {
  const t = useT();
  const leadsChurch = useLeadsChurch(churchId);
  const groups = useGroups(churchId).data?.items ?? [];
  const pathways = usePathways(churchId, groupId).data?.items ?? [];
  const notice = useHome().data?.notice;
  const [revealed, setRevealed] = useState(false);

  if (leadsChurch && !revealed && !notice && groups.length + pathways.length === 0)
    return (
      <RowGroup>
        <Row
          icon={Route}
          title={t('tracking.tools.wayIn')}
          detail={t('tracking.tools.wayInHelp')}
          trailing={<Icon as={ChevronDown} tone="quiet" size={18} />}
          onPress={() => setRevealed(true)}
        />
      </RowGroup>
    );

  const inGroup = (pathname: string) => () => router.navigate({ pathname, params: { groupId } });
  return (
    <>
      {pathways.length > 0 && (
        <Section
          title={t('pathways.list')}
          icon={Route}
          action={
            leadsChurch && (
              <Button label={t('pathways.new')} icon={Plus} look="plain" compact onPress={newPathway} />
            )
          }
        >
          <RowGroup>
            {pathways.map((pathway) => (
              <Row
                key={pathway.id}
                icon={Route}
                tone="gold-ink"
                title={pathway.title}
                detail={dotted(
                  t('pathways.stepCount', { count: pathway.steps.length }),
                  describeAudience(pathway, groups),
                )}
                onPress={inGroup(`/pathways/${pathway.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {leadsChurch && (
        <Section title={t('tracking.tools.title')} icon={Users}>
          <RowGroup>
            {pathways.length === 0 && (
              <Row
                icon={Route}
                title={t('pathways.new')}
                detail={t('tracking.tools.pathwayHelp')}
                onPress={newPathway}
              />
            )}
            <Row
              icon={Users}
              title={t('groups.groups')}
              detail={
                groups.length > 0
                  ? t('groups.groupCount', { count: groups.length })
                  : t('tracking.tools.groupsHelp')
              }
              onPress={() => router.navigate('/groups')}
            />
            <Row
              icon={ClipboardCheck}
              title={t('attendance.title')}
              detail={t('tracking.tools.attendanceHelp')}
              onPress={inGroup('/attendance')}
            />
            <Row icon={Megaphone} title={t('notices.title')} onPress={() => router.navigate('/notice')}>
              <Text variant="meta" numberOfLines={2}>
                {notice?.text ?? t('tracking.tools.noticeHelp')}
              </Text>
            </Row>
          </RowGroup>
        </Section>
      )}
    </>
  );
}
