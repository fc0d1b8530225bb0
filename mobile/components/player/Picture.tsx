import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useKeptFile } from '@/hooks/player/useLessonContent';
import { useT } from '@/lib/i18n';
import type { StoredFile } from '@/services/device/deviceFiles';
import { StagePending } from './StageMessage';
import { Zoomable } from './Zoomable';
import { ZoomButtons } from './ZoomButtons';

export function Picture({ file, title, onShown }: { file: StoredFile; title: string; onShown: () => void }) {
  const t = useT();
  const kept = useKeptFile(file);
  const { top, right } = useSafeAreaInsets();
  const [zoom, setZoom] = useState<number>();
  if (!kept.data) return <StagePending file={kept} />;

  const close = () => setZoom(undefined);
  const image = (
    <Image
      source={{ uri: kept.data }}
      accessibilityLabel={title}
      contentFit="contain"
      allowDownscaling={false}
      style={{ flex: 1 }}
      onLoad={onShown}
    />
  );
  return (
    <>
      <Touchable
        aria-label={t('player.enlarge')}
        feedback="dim"
        className="flex-1"
        onPress={() => setZoom(1)}
      >
        {image}
        <View className="absolute bottom-3 right-3 rounded-full bg-scrim p-2.5">
          <Icon as={ZoomIn} tone="white" />
        </View>
      </Touchable>
      {zoom !== undefined && (
        <Overlay open title={title} onClose={close}>
          <View className="flex-1 bg-black">
            <Zoomable zoom={zoom} onZoom={setZoom}>
              {image}
            </Zoomable>
            <View className="absolute flex-row gap-2 p-4" style={{ top, right }}>
              <ZoomButtons zoom={zoom} onZoom={setZoom} look="scrim" />
              <IconButton icon={X} label={t('common.close')} look="scrim" onPress={close} />
            </View>
          </View>
        </Overlay>
      )}
    </>
  );
}
