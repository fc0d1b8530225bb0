import { useMutation } from '@tanstack/react-query';
import DownloadIcon from 'lucide-react-native/icons/download';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClient } from '@/hooks/client/useServices';
import { useDownloadStatus } from '@/hooks/offline/useDownloads';
import { dotted, formatPercent, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { Download } from '@/services/offline/downloads';
import { knowsMobileData } from '@/stores/connection';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function WifiOnlySwitch() {
  const t = useT();
  return (
    <ToggleRow
      icon={Wifi}
      title={t('offline.wifiOnly')}
      detail={t('offline.wifiOnlyHelp')}
      value={usePreferences((preferences) => preferences.wifiOnly)}
      onChange={(wifiOnly) => setPreferences({ wifiOnly })}
    />
  );
}

export function DownloadProgress({ download }: { download: Download }) {
  const t = useT();
  const { stage, doneBytes, totalBytes, percent } = useDownloadStatus(download);
  const total = formatSize(totalBytes);
  const label = t(`offline.stages.${stage}`);
  if (stage === 'whole')
    return (
      <Text variant="meta" tone="done">
        {dotted(label, total)}
      </Text>
    );
  return (
    <View className="gap-0.5">
      <Text variant="meta">{dotted(label, t('offline.sizeOf', { done: formatSize(doneBytes), total }))}</Text>
      <ProgressBar percent={percent} label={label} caption={formatPercent(percent)} />
    </View>
  );
}

export function DownloadSheet({
  download,
  open,
  onClose,
}: {
  download: Download;
  open: boolean;
  onClose: () => void;
}) {
  const t = useT();
  const { downloads, files } = useClient().library;
  const { stage, totalBytes, failure } = useDownloadStatus(download);
  const start = useMutation({
    mutationFn: () => downloads.want(download),
    onMutate: () => void files.askToLast(),
  });
  const remove = useMutation({ mutationFn: () => downloads.remove(download), onMutate: onClose });
  return (
    <Sheet
      open={open}
      title={stage === 'absent' ? t('offline.downloadCourse') : download.title}
      onClose={onClose}
    >
      <Text tone="soft">{t('offline.downloadHelp', { size: formatSize(totalBytes) })}</Text>
      {stage !== 'absent' && <DownloadProgress download={download} />}
      {stage !== 'whole' && knowsMobileData() && (
        <View className="rounded-card border border-line">
          <WifiOnlySwitch />
        </View>
      )}
      <ErrorNotice error={stage === 'failed' ? failure : start.error} />
      {(stage === 'absent' || stage === 'failed') && (
        <Button
          label={t(stage === 'absent' ? 'offline.download' : 'common.retry')}
          icon={DownloadIcon}
          onPress={() => start.mutate()}
        />
      )}
      {stage !== 'absent' && (
        <Button
          label={t(stage === 'whole' ? 'offline.removeDownload' : 'offline.cancelDownload')}
          look="outline"
          onPress={() => remove.mutate()}
        />
      )}
    </Sheet>
  );
}
