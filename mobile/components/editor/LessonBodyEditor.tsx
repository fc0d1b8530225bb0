import { pictureAddress } from '@pathlamp/domain/lessons/pictures';
import type { Catalogue } from '@pathlamp/locales/message';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useLearnerScreens } from '@/components/shell/screensOnDemand';
import { DomView } from '@/components/ui/DomView';
import { ErrorState } from '@/components/ui/Loaded';
import { Spinner } from '@/components/ui/Spinner';
import { useQuotation } from '@/hooks/bibles/useQuotation';
import { usePictureReader } from '@/hooks/media/usePictureReader';
import type { Attachment, Upload } from '@/hooks/media/useUpload';
import { usePaletteName } from '@/hooks/ui/useTheme';
import { i18n, t, useLanguage } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { loadCode } from '@/services/code/loadCode';
import { pastedPicture } from '@/services/media/pastedPicture';
import type { RichTextEditorProps } from './richText/RichTextEditor';
import { UploadStatus } from './UploadStatus';

interface LessonBodyEditorProps extends Pick<
  RichTextEditorProps,
  'html' | 'revision' | 'locked' | 'onChange' | 'onFocusChange'
> {
  courseLanguage: string;
  pictureUpload: Upload;
  newPicture: Attachment | undefined;
}

function textPictureOf(file: Attachment | undefined) {
  return file
    ? { src: pictureAddress(file.key), width: file.width?.toString(), height: file.height?.toString() }
    : null;
}

/** No more than the editor says, since on a phone it crosses the bridge with every change. */
function editorWording(language: string) {
  const { bibles, common, editor, player } = i18n.getResourceBundle(language, 'translation') as Catalogue;
  const { text, formats, link, picture, table } = editor;
  return {
    bibles: { insert: bibles.insert },
    common: { cancel: common.cancel },
    editor: { text, formats, link, picture, table },
    player: { enlarge: player.enlarge },
  };
}

/** Fetches the rich-text editor, which is large, only when someone writes. */
export function LessonBodyEditor({
  courseLanguage,
  pictureUpload,
  newPicture,
  ...props
}: LessonBodyEditorProps) {
  const player = useLearnerScreens().data;
  const quote = useQuotation(courseLanguage);
  const readPicture = usePictureReader();
  const [enlarged, enlarge] = useState<{ key: string; description: string }>();
  const language = useLanguage();
  const palette = usePaletteName();
  const { fontScale } = useWindowDimensions();
  const {
    data: code,
    error,
    refetch,
  } = useQuery({
    queryKey: ['rich text editor'],
    queryFn: () => loadCode(() => import('./richText/RichTextEditor')),
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (!code) {
    return (
      <View className="grow justify-center">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />}
      </View>
    );
  }
  async function storePicture(data: string) {
    let stored: Attachment | undefined;
    await pictureUpload.send(
      pastedPicture(data.slice(data.indexOf(',') + 1), t('editor.picture.pasted')),
      (file) => (stored = file),
    );
    return textPictureOf(stored);
  }

  return (
    <>
      <DomView<RichTextEditorProps>
        as={code.default}
        props={{
          ...props,
          language,
          wording: editorWording(language),
          palette,
          // Browsers and Android's web view follow the system's text size by themselves.
          fontScale: Platform.OS === 'ios' ? fontScale : 1,
          onWarning: (message) => toast(message, 'error'),
          newPicture: textPictureOf(newPicture),
          onAddPicture: () => void pictureUpload.pick('image'),
          onEnlarge: (key, description) => enlarge({ key, description }),
          readPicture,
          storePicture,
          quote,
        }}
        dom={{
          contentInsetAdjustmentBehavior: 'never',
          bounces: false,
          nestedScrollEnabled: true,
        }}
      />
      {pictureUpload.state.phase !== 'idle' && (
        <View className="absolute inset-x-3 bottom-3">
          <UploadStatus upload={pictureUpload} />
        </View>
      )}
      {enlarged && player && <player.EnlargedPicture picture={enlarged} onClose={() => enlarge(undefined)} />}
    </>
  );
}
