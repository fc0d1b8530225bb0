import Download from 'lucide-react-native/icons/download';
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

/** A strip under a large video that has been watched. */
export function KeepVideoOffer({ file }: { file: StoredFile }) {
  const t = useT();
  const { media, files, playedVideos } = useClient().library;
  const kept = useStore(media.state, ({ held }) => held.has(file.name));
  const copying = useStore(playedVideos.asked, (asked) => asked[file.name]);

  function keep() {
    void files.askToLast();
    playedVideos.copyNow(file).catch((error: unknown) => toast(messageOf(error), 'error'));
  }

  return (
    <ThemeScope palette="dark">
      <View className="min-h-11 flex-row items-center gap-3 border-t border-glass-strong bg-dusk px-4">
        {kept || copying ? (
          <Text role={kept ? 'status' : undefined} variant="meta" tone="mist" className="flex-1">
            {kept || !copying
              ? t('offline.videoKept')
              : dotted(
                  t('offline.stages.running'),
                  formatPercent(Math.floor((copying.arrived / file.bytes) * 100)),
                )}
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
          <Button label={t('common.cancel')} look="plain" compact onPress={copying.cancel} />
        )}
      </View>
    </ThemeScope>
  );
}
