import type { Course } from '@pathlamp/domain/courses';
import type { Lesson } from '@pathlamp/domain/lessons';
import { isPlayable } from '@pathlamp/domain/media';
import { readingUnlocks } from '@pathlamp/domain/progress/playback';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Handouts } from '@/components/handouts/Handouts';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHint } from '@/hooks/progress/useLessonTracker';
import { useT } from '@/lib/i18n';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import type { LessonTextProps } from './lessonDocument';
import { LessonText } from './LessonText';
import { MediaLayout } from './MediaLayout';
import { PdfReader } from './PdfReader';
import { Picture } from './Picture';
import { Recording } from './Recording';

interface WithFile {
  text: LessonTextProps;
  file: StoredFile;
  hasText: boolean;
}

/** With a text, the picture heads it and scrolls away with it. Alone, it has the screen. */
function PictureLesson({ text, file, hasText }: WithFile) {
  const [shown, setShown] = useState(false);
  const [reachedEnd, setReachedEnd] = useState(false);
  const read = reachedEnd || !hasText;
  const { unlock } = text.tracker;
  useEffect(() => {
    if (shown && read) unlock();
  }, [shown, read, unlock]);
  useHint(text.tracker, shown === read ? undefined : shown ? 'text' : 'picture');
  const onShown = () => setShown(true);

  if (!hasText) {
    return (
      <MediaLayout
        kind="image"
        hasText={false}
        stage={() => <Picture file={file} title={text.title} onShown={onShown} />}
      >
        <LessonText {...text} />
      </MediaLayout>
    );
  }
  return (
    <LessonText
      {...text}
      leadPicture={file.name}
      extraFiles={[...text.extraFiles, { key: file.name, bytes: file.bytes }]}
      onLeadPicture={onShown}
      onEnd={() => setReachedEnd(true)}
    />
  );
}

function PdfLesson({ text, file, hasText }: WithFile) {
  const t = useT();
  const [notes, setNotes] = useState(false);
  return (
    <>
      <View className="min-h-11 flex-row items-center gap-3 border-b border-line px-5">
        <Text variant="strong" heading={2} numberOfLines={2} className="flex-1 py-1.5">
          {text.title}
        </Text>
        {hasText && (
          <Button
            label={t(notes ? 'player.document' : 'player.notes')}
            look="plain"
            compact
            onPress={() => setNotes(!notes)}
          />
        )}
      </View>
      <View className="flex-1">
        {notes ? (
          <LessonText {...text} />
        ) : (
          <PdfReader file={file} title={text.title} tracker={text.tracker} />
        )}
      </View>
    </>
  );
}

export interface LessonViewProps {
  course: Pick<Course, 'id' | 'title' | 'topic' | 'coverKey' | 'language'>;
  lesson: Pick<
    Lesson,
    | 'title'
    | 'bodyHtml'
    | 'textLength'
    | 'mediaKey'
    | 'mediaType'
    | 'mediaBytes'
    | 'durationSec'
    | 'handouts'
    | 'extraFiles'
    | 'mustPlay'
  >;
  tracker: LessonTracker;
}

function LessonContent({ course, lesson, tracker }: LessonViewProps) {
  const { title, bodyHtml, mediaKey, mediaType } = lesson;
  const text = {
    courseTitle: course.title,
    language: course.language,
    title,
    bodyHtml,
    extraFiles: lesson.extraFiles,
    tracker,
  };
  useHint(tracker, isPlayable(mediaType) && readingUnlocks(lesson) ? 'orRead' : undefined);
  if (!mediaKey) return <LessonText {...text} onEnd={tracker.unlock} />;

  const parts = {
    text,
    file: { name: mediaKey, bytes: lesson.mediaBytes },
    hasText: lesson.textLength > 0 || /<(img|table)/.test(bodyHtml),
  };
  if (mediaType === 'image') return <PictureLesson key={mediaKey} {...parts} />;
  if (mediaType === 'pdf') return <PdfLesson key={mediaKey} {...parts} />;
  return (
    <MediaLayout
      kind={mediaType === 'audio' ? 'audio' : 'video'}
      hasText={parts.hasText}
      stage={(compact) => (
        <Recording
          key={mediaKey}
          course={course}
          title={title}
          file={parts.file}
          isAudio={mediaType === 'audio'}
          compact={compact}
          onSavedInstead={lesson.mustPlay ? undefined : tracker.unlock}
          tracker={tracker}
        />
      )}
    >
      <LessonText {...text} onEnd={readingUnlocks(lesson) ? tracker.unlock : undefined} />
    </MediaLayout>
  );
}

/** Fills its parent with a lesson of any kind. */
export function LessonView(props: LessonViewProps) {
  return (
    <>
      <LessonContent {...props} />
      <Handouts course={props.course} handouts={props.lesson.handouts} />
    </>
  );
}
