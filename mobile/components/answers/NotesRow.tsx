import { router } from 'expo-router';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/lib/i18n';

export function NotesRow() {
  const t = useT();
  return (
    <Card>
      <Row
        icon={StickyNote}
        tone="gold-ink"
        title={t('answers.notes.title')}
        detail={t('answers.notes.help')}
        onPress={() => router.navigate('/notes')}
      />
    </Card>
  );
}
