import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useKeptFile } from '@/hooks/player/useLessonContent';
import { useT } from '@/lib/i18n';
import type { StoredFile } from '@/services/device/deviceFiles';
import { Enlarged, FittedPicture } from './EnlargedPicture';
import { StagePending } from './StageMessage';

export function Picture({ file, title, onShown }: { file: StoredFile; title: string; onShown?: () => void }) {
  const t = useT();
  const kept = useKeptFile(file);
  const [enlarged, setEnlarged] = useState(false);
  if (!kept.data) return <StagePending file={kept} />;

  const image = <FittedPicture uri={kept.data} label={title} onShown={onShown} />;
  return (
    <>
      <Touchable
        aria-label={t('player.enlarge')}
        feedback="dim"
        className="flex-1"
        onPress={() => setEnlarged(true)}
      >
        {image}
        <View className="absolute bottom-3 right-3 rounded-full bg-scrim p-2.5">
          <Icon as={ZoomIn} tone="white" />
        </View>
      </Touchable>
      {enlarged && (
        <Enlarged title={title} onClose={() => setEnlarged(false)}>
          {image}
        </Enlarged>
      )}
    </>
  );
}
