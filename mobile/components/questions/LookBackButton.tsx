import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '@/components/ui/Button';
import { useT } from '@/lib/i18n';

export function LookBackButton({ onPress }: { onPress: () => void }) {
  const t = useT();
  return <Button label={t('questions.lookBack')} icon={BookOpen} look="plain" compact onPress={onPress} />;
}
