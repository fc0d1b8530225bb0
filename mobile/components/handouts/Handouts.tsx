import type { Course } from '@pathlamp/domain/courses';
import type { Handout } from '@pathlamp/domain/lessons';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MEDIA_ICONS } from '@/components/courses/LessonRow';
import { ExportControl } from '@/components/exports/ExportControl';
import { PdfReader } from '@/components/player/PdfReader';
import { Picture } from '@/components/player/Picture';
import { Recording } from '@/components/player/Recording';
import { FullScreenDialog } from '@/components/ui/FullScreenDialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnrecordedTracker } from '@/hooks/progress/useUnrecordedTracker';
import { useT } from '@/lib/i18n';
import { mediaExport } from '@/services/exports/mediaExport';

type HandoutCourse = Pick<Course, 'id' | 'title' | 'topic' | 'coverKey'>;

function OpenHandout({
  course,
  handout,
  onClose,
}: {
  course: HandoutCourse;
  handout: Handout;
  onClose: () => void;
}) {
  const t = useT();
  const { key, name: title, mediaType, bytes, durationSec } = handout;
  const shown = { file: { name: key, bytes }, title };
  const tracker = useUnrecordedTracker(durationSec);
  const share = (
    <ExportControl title={title} file={() => mediaExport(shown.file, title)} options={undefined}>
      {({ onPress, busy }) => (
        <IconButton icon={Share} label={t('handouts.share')} aria-busy={busy} onPress={onPress} />
      )}
    </ExportControl>
  );
  return (
    <FullScreenDialog title={title} action={share} onClose={onClose}>
      {mediaType === 'pdf' && <PdfReader {...shown} tracker={tracker} />}
      {mediaType === 'image' && <Picture {...shown} />}
      {(mediaType === 'audio' || mediaType === 'video') && (
        <View className="flex-1 justify-center bg-page">
          <View className="aspect-[4/3] max-h-full w-full max-w-reading self-center">
            <Recording {...shown} course={course} isAudio={mediaType === 'audio'} tracker={tracker} />
          </View>
        </View>
      )}
    </FullScreenDialog>
  );
}

/** A lesson's further files, in one quiet line under it. Opening them counts for nothing. */
export function Handouts({ course, handouts }: { course: HandoutCourse; handouts: Handout[] }) {
  const t = useT();
  const [open, setOpen] = useState<Handout>();
  if (handouts.length === 0) return null;
  return (
    <View className="border-t border-line">
      <ScrollView
        horizontal
        className="w-full max-w-reading self-center"
        contentContainerClassName="items-center gap-2 px-5"
      >
        <Text variant="label" tone="soft" className="mr-1">
          {t('handouts.title')}
        </Text>
        {handouts.map((handout) => (
          <Touchable
            key={handout.key}
            aria-label={t('handouts.open', { name: handout.name })}
            className="min-h-12 justify-center"
            onPress={() => setOpen(handout)}
          >
            <View className="flex-row items-center gap-1.5 rounded-full bg-accent-wash px-3 py-1.5">
              <Icon as={MEDIA_ICONS[handout.mediaType]} tone="accent" size={15} />
              <Text variant="control" tone="accent" numberOfLines={1} className="max-w-[12rem]">
                {handout.name}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {open && <OpenHandout course={course} handout={open} onClose={() => setOpen(undefined)} />}
    </View>
  );
}
