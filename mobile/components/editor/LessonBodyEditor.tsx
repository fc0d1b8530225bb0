import { useQuery } from '@tanstack/react-query';
import { Platform, useWindowDimensions, View } from 'react-native';
import { DomView } from '@/components/ui/DomView';
import { ErrorState } from '@/components/ui/Loaded';
import { Spinner } from '@/components/ui/Spinner';
import { usePaletteName } from '@/hooks/ui/useTheme';
import { useLanguage } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { loadCode } from '@/services/code/loadCode';
import type { RichTextEditorProps } from './richText/RichTextEditor';

type LessonBodyEditorProps = Omit<RichTextEditorProps, 'language' | 'palette' | 'fontScale' | 'onWarning'>;

/** Fetches the rich-text editor, which is large, only when someone writes. */
export function LessonBodyEditor(props: LessonBodyEditorProps) {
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
  return (
    <DomView<RichTextEditorProps>
      as={code.default}
      props={{
        ...props,
        language,
        palette,
        // Browsers and Android's web view follow the system's text size by themselves.
        fontScale: Platform.OS === 'ios' ? fontScale : 1,
        onWarning: (message) => toast(message, 'error'),
      }}
      dom={{
        contentInsetAdjustmentBehavior: 'never',
        bounces: false,
        nestedScrollEnabled: true,
      }}
    />
  );
}
