import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import type { Importing } from '@/hooks/imports/useImport';
import { useT } from '@/lib/i18n';
import type { ChosenFile } from '@/services/media/pickDocument';

export function ImportProgress({
  title,
  file,
  importing,
}: {
  title: string;
  file: ChosenFile;
  importing: Importing;
}) {
  const t = useT();
  return (
    <Row
      title={title}
      detail={file.name}
      leading={<Spinner />}
      trailing={<IconButton icon={X} label={t('common.cancel')} tone="soft" onPress={importing.cancel} />}
    >
      <View className="pt-1.5">
        <ProgressBar
          percent={Math.min(100, (100 * importing.sentBytes) / Math.max(1, file.bytes))}
          label={t('editor.media.progress')}
        />
      </View>
    </Row>
  );
}
