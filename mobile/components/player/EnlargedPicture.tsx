import type { Lesson } from '@pathlamp/domain/lessons';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { usePictureReader } from '@/hooks/media/usePictureReader';
import { FOR_THE_VISIT } from '@/hooks/player/useLessonContent';
import { useT } from '@/lib/i18n';
import { StagePending } from './StageMessage';
import { Zoomable } from './Zoomable';
import { ZoomButtons } from './ZoomButtons';

/** Fits a picture into its parent. Paper lies under it, since earlier releases stored see-through pictures. */
export function FittedPicture({ uri, label, onShown }: { uri: string; label: string; onShown?: () => void }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(0);
  const width = Math.min(room.width, room.height * shape);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 1 && (
        <View className="absolute bg-white" style={{ width: width - 1, height: width / shape - 1 }} />
      )}
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        style={{ width: '100%', flex: 1 }}
        onLoad={({ source }) => {
          setShape(source.width / source.height);
          onShown?.();
        }}
      />
    </View>
  );
}

export function Enlarged({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const t = useT();
  const { top, right } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(1);
  return (
    <Overlay open title={title} onClose={onClose}>
      <View className="flex-1 bg-black">
        <Zoomable zoom={zoom} onZoom={setZoom}>
          {children}
        </Zoomable>
        <View className="absolute flex-row gap-2 p-4" style={{ top, right }}>
          <ZoomButtons zoom={zoom} onZoom={setZoom} look="scrim" />
          <IconButton icon={X} label={t('common.close')} look="scrim" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

interface EnlargedPictureProps {
  picture: { key: string; description: string };
  extraFiles?: Lesson['extraFiles'];
  onClose: () => void;
}

/** One of the pictures in a lesson's text, over the whole screen. */
export function EnlargedPicture({
  picture: { key, description },
  extraFiles,
  onClose,
}: EnlargedPictureProps) {
  const t = useT();
  const read = usePictureReader();
  const picture = useQuery({
    queryKey: ['text-picture', key],
    queryFn: () => read(key, extraFiles),
    ...FOR_THE_VISIT,
  });
  const title = description || t('player.picture');
  return (
    <Enlarged title={title} onClose={onClose}>
      <View className="flex-1">
        {picture.data ? <FittedPicture uri={picture.data} label={title} /> : <StagePending file={picture} />}
      </View>
    </Enlarged>
  );
}
