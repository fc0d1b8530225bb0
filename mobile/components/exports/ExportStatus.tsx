import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ExportState } from '@/hooks/exports/useExport';
import { formatSize } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { messageOf } from '@/services/api/errors';
import type { ExportProgress } from '@/services/exports/types';

function describeProgress(progress: ExportProgress | undefined) {
  if (!progress) return t('reports.export.starting');
  return 'bytes' in progress
    ? t('reports.export.received', { size: formatSize(progress.bytes) })
    : t('reports.page', progress);
}

export function ExportStatus({ state, onCancel }: { state: ExportState; onCancel: () => void }) {
  const t = useT();
  return (
    <>
      {state.step === 'working' && (
        <View role="status" className="flex-row items-center gap-4 rounded-input bg-accent-wash p-4">
          <Spinner />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{t('reports.export.working')}</Text>
            <Text variant="meta" tone="soft">
              {describeProgress(state.progress)}
            </Text>
          </View>
        </View>
      )}
      {state.step === 'failed' && (
        <Notice tone="danger" title={t('reports.export.failed')} message={messageOf(state.error)} />
      )}
      {state.step === 'ready' && (
        <Notice tone="done" icon={CircleCheck} message={t('reports.export.ready')} />
      )}
      <View className="gap-2">
        {state.step === 'ready' && (
          <Button label={t('reports.export.share')} icon={Share} onPress={state.share} />
        )}
        {state.step === 'failed' && (
          <Button label={t('common.retry')} icon={RotateCw} onPress={state.retry} />
        )}
        <Button label={t('common.cancel')} look="plain" onPress={onCancel} />
      </View>
    </>
  );
}
