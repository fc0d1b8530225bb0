import type { Course } from '@pathlamp/domain/courses';
import { VideoView } from 'expo-video';
import Maximize from 'lucide-react-native/icons/maximize';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/courses/Cover';
import { ExportButton } from '@/components/exports/ExportButton';
import { KeepVideoOffer } from '@/components/offline/KeepVideoOffer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { useMediaSource } from '@/hooks/media/useMediaSource';
import { playerCaches, useKeepPlayed } from '@/hooks/offline/usePlayedMedia';
import { useLacksPicture } from '@/hooks/player/useLacksPicture';
import { useHeldFile } from '@/hooks/player/useLessonContent';
import { usePlayback } from '@/hooks/player/usePlayback';
import { useT } from '@/lib/i18n';
import type { StoredFile } from '@/services/device/deviceFiles';
import { mediaExport } from '@/services/exports/mediaExport';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { useConnection } from '@/stores/connection';
import { PlayButtons } from './PlayButtons';
import { CompactControls, ControlStrip } from './RecordingControls';
import { StageFailure } from './StageMessage';

interface RecordingProps {
  course: Pick<Course, 'id' | 'title' | 'topic' | 'coverKey'>;
  title: string;
  file: StoredFile;
  isAudio: boolean;
  /** Without a picture, for audio above a text. */
  compact?: boolean;
  tracker: LessonTracker;
  /** Called once a learner whose device can't play it has taken the file to play elsewhere. */
  onSavedInstead?: () => void;
}

function Player({
  course,
  title,
  file,
  isAudio,
  compact,
  tracker,
  onSavedInstead,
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
  const playback = usePlayback(source, tracker, { isAudio });
  const view = useRef<VideoView>(null);
  const [fullScreen, setFullScreen] = useState(false);
  const lacksPicture = useLacksPicture(playback.player, view) && !isAudio;
  const saveFile = (
    <ExportButton
      label={t('player.saveFile')}
      look="glass"
      compact
      file={() => mediaExport(file, title)}
      onShared={onSavedInstead}
    />
  );
  const offersToKeep = useKeepPlayed(file, tracker, playback.started && !useCaching && !copy);

  function controls() {
    if (playback.failed) {
      return (
        <StageFailure
          compact={compact}
          message={t(online || copy ? 'player.recordingFailed' : 'player.recordingOffline')}
          onRetry={onRetry}
        >
          {online || copy ? saveFile : null}
        </StageFailure>
      );
    }
    if (compact) return <CompactControls playback={playback} />;
    return (
      <ControlStrip playback={playback}>
        {!isAudio && (
          <IconButton
            icon={Maximize}
            label={t('player.fullScreen')}
            tone="white"
            onPress={() => view.current?.enterFullscreen()}
          />
        )}
      </ControlStrip>
    );
  }

  return (
    <>
      <View className={compact ? 'absolute h-px w-px opacity-0' : 'flex-1 bg-black'}>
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
        {!compact && (isAudio || lacksPicture || !playback.started) && <Cover course={course} size="stage" />}
        {lacksPicture && !playback.failed && (
          <View role="status" className="flex-row items-center gap-3 bg-dusk py-2 pl-4 pr-2">
            <Text variant="meta" tone="white" className="flex-1">
              {t('player.noPicture')}
            </Text>
            {saveFile}
          </View>
        )}
        {!playback.failed && !compact && (
          <View className="flex-1">
            <PlayButtons playback={playback} fades={!isAudio && !lacksPicture} />
          </View>
        )}
      </View>
      {controls()}
      {offersToKeep && !playback.failed && <KeepVideoOffer file={file} />}
    </>
  );
}

/** Video or audio, from the device if it is there and otherwise streamed. */
export function Recording(props: RecordingProps) {
  const copy = useHeldFile(props.file);
  const [attempt, setAttempt] = useState(0);
  if (copy.isPending)
    return props.compact ? <CompactControls /> : <Cover course={props.course} size="stage" />;
  const retry = () => void copy.refetch().then(() => setAttempt(attempt + 1));
  return <Player key={attempt} {...props} copy={copy.data} retried={attempt > 0} onRetry={retry} />;
}
