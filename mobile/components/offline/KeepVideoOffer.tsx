import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useClient } from '@/hooks/client/useServices';
import { dotted, formatPercent, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import type { StoredFile } from '@/services/device/deviceFiles';
import { Cancelled } from '@/services/media/transfer';

/** A strip under a large video that has been watched. The copying goes on after the lesson is left. */
export function KeepVideoOffer({ file }: { file: StoredFile }) {
  const t = useT();
  const { media, files } = useClient().library;
  const kept = useStore(media.state, ({ held }) => held.has(file.name));
  const [copying, setCopying] = useState<AbortController>();
  const [arrived, setArrived] = useState(0);

  async function keep() {
    const attempt = new AbortController();
    setArrived(0);
    setCopying(attempt);
    void files.askToLast();
    await media.keep(file, { signal: attempt.signal, onProgress: setArrived }).catch((error: unknown) => {
      if (!(error instanceof Cancelled)) toast(messageOf(error), 'error');
    });
    setCopying(undefined);
  }

  return (
    <ThemeScope palette="dark">
      <View className="min-h-11 flex-row items-center gap-3 border-t border-glass-strong bg-dusk px-4">
        {kept || copying ? (
          <Text role={kept ? 'status' : undefined} variant="meta" tone="mist" className="flex-1">
            {kept
              ? t('offline.videoKept')
              : dotted(t('offline.stages.running'), formatPercent(Math.floor((arrived / file.bytes) * 100)))}
          </Text>
        ) : (
          <Button
            label={dotted(t('offline.keepVideo'), formatSize(file.bytes))}
            icon={Download}
            look="plain"
            compact
            className="shrink"
            onPress={keep}
          />
        )}
        {copying && !kept && (
          <Button label={t('common.cancel')} look="plain" compact onPress={() => copying.abort()} />
        )}
      </View>
    </ThemeScope>
  );
}
