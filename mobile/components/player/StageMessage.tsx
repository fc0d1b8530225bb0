import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Loadable } from '@/components/ui/Loaded';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { messageOf, Unreachable } from '@/services/api/errors';

/** Takes the place of media that can't be shown. */
export function StageFailure({
  message,
  onRetry,
  compact,
  children,
}: PropsWithChildren<{ message: string; onRetry: () => unknown; compact?: boolean }>) {
  const t = useT();
  return (
    <ScrollView
      role="alert"
      className={compact ? 'max-h-[180px] bg-dusk' : 'absolute inset-0 bg-dusk'}
      contentContainerClassName={`grow items-center justify-center ${compact ? 'gap-2 px-5 py-3' : 'gap-3 p-5'}`}
    >
      <Text variant={compact ? 'small' : 'body'} tone="white" className="text-center">
        {message}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button label={t('common.retry')} icon={RotateCw} look="glass" compact onPress={onRetry} />
        {children}
      </View>
    </ScrollView>
  );
}

/** Takes the place of a file that isn't on the device yet. */
export function StagePending({ file }: { file: Loadable<unknown> & { percent?: number } }) {
  const t = useT();
  if (file.error && !file.isFetching) {
    const message = file.error instanceof Unreachable ? t('player.fileOffline') : messageOf(file.error);
    return <StageFailure message={message} onRetry={() => file.refetch()} />;
  }
  return (
    <View className="w-48 flex-1 justify-center gap-4 self-center">
      <Spinner large />
      {file.percent ? <ProgressBar percent={file.percent} label={t('player.fileArriving')} /> : null}
    </View>
  );
}
