import type { Course } from '@pathlamp/domain/courses';
import { VideoView } from 'expo-video';
import Maximize from 'lucide-react-native/icons/maximize';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/courses/Cover';
import { KeepVideoOffer } from '@/components/offline/KeepVideoOffer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { playerCaches, useKeepPlayed } from '@/hooks/offline/usePlayedMedia';
import { useHeldFile } from '@/hooks/player/useLessonContent';
import { usePlayback } from '@/hooks/player/usePlayback';
import { useT } from '@/lib/i18n';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { useConnection } from '@/stores/connection';
import { PlayButtons } from './PlayButtons';
import { SeekBar } from './SeekBar';
import { StageFailure } from './StageMessage';

interface RecordingProps {
  course: Pick<Course, 'title' | 'topic' | 'coverKey'>;
  title: string;
  file: StoredFile;
  isAudio: boolean;
  tracker: LessonTracker;
}

function Player({
  course,
  title,
  file,
  isAudio,
  tracker,
  copy,
  retried,
  onRetry,
}: RecordingProps & { copy?: string | null; retried: boolean; onRetry: () => void }) {
  const t = useT();
  const online = useConnection((connection) => connection.online);
  const [useCaching] = useState(playerCaches(file, { isAudio, afresh: retried && online }));
  const remote = useMediaSource(file.name);
  // Fixed for the player's life: any change would build a new one.
  const [source] = useState({
    ...(copy ? { uri: copy } : { ...remote, useCaching }),
    metadata: { title, artist: course.title },
  });
  const playback = usePlayback(source, tracker, { inBackground: isAudio });
  const view = useRef<VideoView>(null);
  const [fullScreen, setFullScreen] = useState(false);
  const offersToKeep = useKeepPlayed(file, tracker, playback.started && !useCaching && !copy);

  return (
    <>
      <View className="flex-1 bg-black">
        {/* A browser plays audio only through a mounted view. */}
        <VideoView
          ref={view}
          player={playback.player}
          nativeControls={fullScreen}
          contentFit="contain"
          playsInline
          fullscreenOptions={{ enable: true }}
          onFullscreenEnter={() => setFullScreen(true)}
          onFullscreenExit={() => setFullScreen(false)}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
        {(isAudio || !playback.started) && <Cover course={course} size="stage" />}
        {!playback.failed && <PlayButtons playback={playback} fades={!isAudio} />}
      </View>
      {playback.failed ? (
        <StageFailure
          message={t(online || copy ? 'player.recordingFailed' : 'player.recordingOffline')}
          onRetry={onRetry}
        />
      ) : (
        <View className="flex-row items-center bg-dusk pl-4 pr-1">
          <SeekBar playback={playback} />
          <Touchable
            aria-label={t('player.speed', { rate: playback.rate })}
            className="min-h-11 min-w-11 items-center justify-center px-1.5"
            onPress={playback.changeRate}
          >
            <Text variant="control" tone="white">
              {t('formats.rate', { rate: playback.rate })}
            </Text>
          </Touchable>
          {!isAudio && (
            <IconButton
              icon={Maximize}
              label={t('player.fullScreen')}
              tone="white"
              onPress={() => view.current?.enterFullscreen()}
            />
          )}
        </View>
      )}
      {offersToKeep && !playback.failed && <KeepVideoOffer file={file} />}
    </>
  );
}

/** Video or audio, from the device if it is there and otherwise streamed. */
export function Recording(props: RecordingProps) {
  const copy = useHeldFile(props.file);
  const [attempt, setAttempt] = useState(0);
  if (copy.isPending) return <Cover course={props.course} size="stage" />;
  const retry = () => void copy.refetch().then(() => setAttempt(attempt + 1));
  return <Player key={attempt} {...props} copy={copy.data} retried={attempt > 0} onRetry={retry} />;
}
