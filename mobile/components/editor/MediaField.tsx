import { MEDIA_KINDS } from '@pathlamp/domain/media';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { MEDIA_ICONS } from '@/components/courses/LessonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Ornament } from '@/components/ui/Ornament';
import { Photo } from '@/components/ui/Photo';
import { IconTile, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import type { Attachment, Upload } from '@/hooks/media/useUpload';
import { dotted, formatClock, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { UploadStatus } from './UploadStatus';

/** Stays open under the system's picker, which iOS would close along with it. */
export function KindSheet({
  title,
  upload,
  onClose,
}: {
  title: string;
  upload: Upload;
  onClose: () => void;
}) {
  const t = useT();
  return (
    <Sheet open title={title} onClose={onClose}>
      {upload.busy ? (
        <View className="items-center gap-3 py-16">
          <Spinner large />
          <Text tone="soft">{t('editor.media.preparing')}</Text>
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-3">
          {MEDIA_KINDS.map((kind) => (
            <Touchable
              key={kind}
              className="min-w-[8rem] grow basis-2/5 items-center rounded-card border border-line px-2 py-4"
              onPress={() => upload.pick(kind).then(onClose)}
            >
              <IconTile icon={MEDIA_ICONS[kind]} />
              <Text variant="strong" className="mt-2">
                {t(`editor.media.kinds.${kind}`)}
              </Text>
              <Text variant="meta" className="text-center">
                {t(`editor.media.limits.${kind}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Sheet>
  );
}

function Thumbnail({ media }: { media: Attachment }) {
  const picture = useMediaSource(media.mediaType === 'image' ? media.key : null, 'small');
  if (!picture) return <IconTile icon={MEDIA_ICONS[media.mediaType]} />;
  return (
    <Ornament>
      <Photo source={picture} style={{ width: 44, height: 44, borderRadius: RADII.input }} />
    </Ornament>
  );
}

interface MediaFieldProps {
  media: Attachment | null;
  upload: Upload;
  onPreview: () => void;
  onRemove: () => void;
}

function Attached({
  media,
  onPreview,
  onReplace,
  onRemove,
}: Omit<MediaFieldProps, 'upload'> & { media: Attachment; onReplace: () => void }) {
  const t = useT();
  const { name, mediaType, durationSec, bytes } = media;
  return (
    <>
      <Card className="flex-row flex-wrap items-center justify-end pr-2">
        <Touchable
          feedback="dim"
          className="shrink grow basis-[10rem] flex-row items-center gap-3 py-3 pl-4 web:-outline-offset-2"
          onPress={onPreview}
        >
          <Thumbnail media={media} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={1}>
              {name ?? t(`editor.media.kinds.${mediaType}`)}
            </Text>
            <Text variant="meta">
              {dotted(
                durationSec !== null && formatClock(durationSec),
                formatSize(bytes),
                t('editor.media.view'),
              )}
            </Text>
          </View>
        </Touchable>
        <IconButton icon={RefreshCw} label={t('editor.media.replace')} tone="soft" onPress={onReplace} />
        <IconButton icon={Trash} label={t('editor.media.remove')} tone="soft" onPress={onRemove} />
      </Card>
      {!media.playsEverywhere && (
        <Notice
          tone="idle"
          icon={TriangleAlert}
          title={t('editor.media.uncommon')}
          message={t(mediaType === 'video' ? 'editor.media.uncommonVideo' : 'editor.media.uncommonAudio')}
        />
      )}
    </>
  );
}

export function MediaField({ media, upload, ...actions }: MediaFieldProps) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);
  return (
    <>
      <UploadStatus upload={upload} />
      {!upload.busy && media && <Attached media={media} onReplace={choose} {...actions} />}
      {!upload.busy && !media && (
        <Card>
          <Row
            icon={Plus}
            title={t('editor.media.add')}
            detail={t('editor.media.addHelp')}
            onPress={choose}
          />
        </Card>
      )}
      {choosing && (
        <KindSheet title={t('editor.media.add')} upload={upload} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
