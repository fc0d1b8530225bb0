import Headphones from 'lucide-react-native/icons/headphones';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Sending } from '@/hooks/media/useUpload';
import { formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { PickedFile } from '@/services/media/pickDocument';

/** For a recording that is over the limit, as most sermons are. */
export function ShrinkOffer({ file, upload: { shrink, cancel } }: { file: PickedFile; upload: Sending }) {
  const t = useT();
  return (
    <Notice
      tone="idle"
      icon={Headphones}
      title={t('editor.shrink.title', { size: formatSize(file.bytes) })}
      message={t(shrink ? 'editor.shrink.offer' : 'editor.shrink.onPhone')}
    >
      {shrink && (
        <Button label={t('editor.shrink.start')} look="plain" compact onPress={() => shrink(file)} />
      )}
      <Button label={t('editor.media.dismiss')} look="plain" compact onPress={cancel} />
    </Notice>
  );
}
