import { type Dashboard, headcount } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/lib/i18n';

/** Shown until a church has both a second member and a published course. */
export function FirstSteps({ churchId, dashboard }: { churchId: string; dashboard: Dashboard }) {
  const t = useT();
  const hasPeople = headcount(dashboard.members) > 1;
  const hasCourse = dashboard.courses.length > 0;
  if (hasPeople && hasCourse) return null;
  const done = <Badge label={t('tracking.statuses.done')} look="done" />;
  return (
    <Section title={t('tracking.start.title')} icon={Footprints}>
      <RowGroup>
        <Row
          icon={UserPlus}
          tone="gold-ink"
          title={t('tracking.start.invite')}
          detail={t('tracking.start.inviteHelp')}
          trailing={hasPeople ? done : undefined}
          onPress={() => router.navigate('/lead/settings')}
        />
        <Row
          icon={BookPlus}
          tone="gold-ink"
          title={t('tracking.start.course')}
          detail={t('tracking.start.courseHelp')}
          trailing={hasCourse ? done : undefined}
          onPress={() => router.navigate(`/editor/new?churchId=${churchId}`)}
        />
        {!hasCourse && (
          <Row
            icon={CopyPlus}
            tone="gold-ink"
            title={t('tracking.start.copy')}
            detail={t('tracking.start.copyHelp')}
            onPress={() => router.navigate('/marketplace')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
