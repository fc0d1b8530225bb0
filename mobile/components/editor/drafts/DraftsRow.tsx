import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDrafts } from '@/hooks/editor/useDrafts';
import { useT } from '@/lib/i18n';

/** Leads to the unsaved work on this device. It draws nothing while there is none. */
export function DraftsRow() {
  const t = useT();
  const count = useDrafts().data?.length;
  if (!count) return null;
  return (
    <Card>
      <Row
        icon={PencilLine}
        tone="gold-ink"
        title={t('editor.drafts.title')}
        detail={t('editor.drafts.count', { count })}
        onPress={() => router.navigate('/editor/drafts')}
      />
    </Card>
  );
}
