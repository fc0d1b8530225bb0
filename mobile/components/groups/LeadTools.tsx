import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGroups } from '@/hooks/groups';
import { useHome } from '@/hooks/home';
import { useLeadsChurch } from '@/hooks/me';
import { usePathways } from '@/hooks/pathways';
import { dotted } from '@/lib/format';
import { t } from '@/locales';
import { describeAudience } from './AudienceSection';

const newPathway = () => router.navigate('/pathways/new');

/** The Lead tab’s sections for pathways, groups, attendance and the notice. */
export function LeadTools({ churchId, groupId }: { churchId: string; groupId: string | undefined }) {
  const leadsChurch = useLeadsChurch(churchId);
  const groups = useGroups(churchId).data?.items ?? [];
  const pathways = usePathways(churchId, groupId).data?.items ?? [];
  const notice = useHome().data?.notice;
  const [revealed, setRevealed] = useState(false);

  if (!revealed && !notice && groups.length + pathways.length === 0)
    return (
      <RowGroup>
        <Row
          icon={Route}
          title={t('groups.tools.wayIn')}
          detail={t('groups.tools.wayInHelp')}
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
          title={t('groups.pathway.list')}
          icon={Route}
          action={
            leadsChurch && (
              <Button label={t('groups.pathway.new')} icon={Plus} look="plain" compact onPress={newPathway} />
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
                  t('groups.pathway.stepCount', { count: pathway.steps.length }),
                  describeAudience(pathway, groups),
                )}
                onPress={inGroup(`/pathways/${pathway.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('groups.tools.title')} icon={Users}>
        <RowGroup>
          {leadsChurch && pathways.length === 0 && (
            <Row
              icon={Route}
              title={t('groups.pathway.new')}
              detail={t('groups.tools.pathwayHelp')}
              onPress={newPathway}
            />
          )}
          {leadsChurch && (
            <Row
              icon={Users}
              title={t('groups.groups')}
              detail={
                groups.length > 0
                  ? t('groups.groupCount', { count: groups.length })
                  : t('groups.tools.groupsHelp')
              }
              onPress={() => router.navigate('/groups')}
            />
          )}
          <Row
            icon={ClipboardCheck}
            title={t('groups.attendance.title')}
            detail={t('groups.tools.attendanceHelp')}
            onPress={inGroup('/attendance')}
          />
          {leadsChurch && (
            <Row icon={Megaphone} title={t('groups.notice.title')} onPress={() => router.navigate('/notice')}>
              <Text variant="meta" numberOfLines={2}>
                {notice?.text ?? t('groups.tools.noticeHelp')}
              </Text>
            </Row>
          )}
        </RowGroup>
      </Section>
    </>
  );
}
