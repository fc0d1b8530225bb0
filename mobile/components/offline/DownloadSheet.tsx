import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { SlideGuard } from '@/components/ui/TapGuard';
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

interface DownloadSheetProps {
  download: Download;
  open: boolean;
  onClose: () => void;
  /** Anywhere but on the course's own page. */
  leadsToCourse?: boolean;
}

export function DownloadSheet({ download, open, onClose, leadsToCourse }: DownloadSheetProps) {
  const t = useT();
  const { downloads, files } = useClient().library;
  const { stage, totalBytes, failure } = useDownloadStatus(download);
  const start = useMutation({
    mutationFn: () => downloads.want(download),
    onMutate: () => void files.askToLast(),
  });
  const remove = useMutation({ mutationFn: () => downloads.remove(download), onMutate: onClose });

  function openCourse() {
    onClose();
    router.navigate(`/course/${download.id}`);
  }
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
      <SheetActions error={stage === 'failed' ? failure : start.error}>
        {leadsToCourse && <Button label={t('offline.openCourse')} onPress={openCourse} />}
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
        {/* "Cancel download" takes the place of "Download". */}
        <SlideGuard place={Number(stage === 'absent')} />
      </SheetActions>
    </Sheet>
  );
}
