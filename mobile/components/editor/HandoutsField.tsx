import { type Handout, lessonFields, MAX_HANDOUTS } from '@pathlamp/domain/lessons';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { MEDIA_ICONS } from '@/components/courses/LessonRow';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { Row } from '@/components/ui/Row';
import type { Upload } from '@/hooks/media/useUpload';
import { dotted, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { KindSheet } from './MediaField';
import { UploadStatus } from './UploadStatus';

interface HandoutsFieldProps {
  handouts: Handout[] | undefined;
  upload: Upload;
  onChange: (handouts: Handout[]) => void;
}

export function HandoutsField({ handouts = [], upload, onChange }: HandoutsFieldProps) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const [renamed, setRenamed] = useState<Handout>();

  function rename(name: string) {
    onChange(handouts.map((handout) => (handout.key === renamed?.key ? { ...handout, name } : handout)));
    setRenamed(undefined);
  }

  return (
    <>
      <RowGroup>
        {handouts.map((handout) => (
          <View key={handout.key} className="flex-row items-center pr-2">
            <View className="flex-1">
              <Row
                icon={MEDIA_ICONS[handout.mediaType]}
                tone="gold-ink"
                title={handout.name}
                detail={dotted(formatSize(handout.bytes), t('handouts.tapToRename'))}
                trailing={null}
                onPress={() => setRenamed(handout)}
              />
            </View>
            <IconButton
              icon={Trash}
              label={t('handouts.remove', { name: handout.name })}
              tone="soft"
              onPress={() => onChange(handouts.filter(({ key }) => key !== handout.key))}
            />
          </View>
        ))}
        {handouts.length < MAX_HANDOUTS && !upload.busy && (
          <Row
            icon={Paperclip}
            title={t('handouts.add')}
            detail={t('handouts.addHelp', { max: MAX_HANDOUTS })}
            onPress={() => setChoosing(true)}
          />
        )}
      </RowGroup>
      <UploadStatus upload={upload} />
      {choosing && <KindSheet title={t('handouts.add')} upload={upload} onClose={() => setChoosing(false)} />}
      <NameSheet
        open={renamed !== undefined}
        title={t('handouts.rename')}
        label={t('handouts.name')}
        rule={lessonFields.shape.title}
        initial={renamed?.name}
        submitLabel={t('handouts.tapToRename')}
        onSubmit={rename}
        onClose={() => setRenamed(undefined)}
      />
    </>
  );
}
