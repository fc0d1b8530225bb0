import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { DomView } from '@/components/ui/DomView';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/client/useServices';
import { FOR_THE_VISIT, useKeptFile } from '@/hooks/player/useLessonContent';
import { useHint, useRelocations } from '@/hooks/progress/useLessonTracker';
import { useT } from '@/lib/i18n';
import { openOutside } from '@/lib/openOutside';
import { loadCode } from '@/services/code/loadCode';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { loadPdfPage } from './loadPdfPage';
import type { PdfPageProps } from './PdfPage';
import { StageFailure, StagePending } from './StageMessage';
import { ZoomButtons } from './ZoomButtons';

export function PdfReader({
  file,
  title,
  tracker,
}: {
  file: StoredFile;
  title: string;
  tracker: LessonTracker;
}) {
  const t = useT();
  const { files } = useClient().library;
  const kept = useKeptFile(file);
  const code = useQuery({ queryKey: ['pdf-reader'], queryFn: () => loadCode(loadPdfPage), ...FOR_THE_VISIT });
  const [page, setPage] = useState(tracker.place().page);
  const [total, setTotal] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [failed, setFailed] = useState(false);
  useRelocations(tracker, () => setPage(tracker.place().page));
  useHint(tracker, page === total ? 'pageEnd' : undefined);

  if (!kept.data || !code.data) return <StagePending file={kept.data ? code : kept} />;
  if (failed) return <StageFailure message={t('player.pdfFailed')} onRetry={() => setFailed(false)} />;

  // A place past the end of a replaced file starts over.
  const shown = total > 0 && page > total ? 1 : page;
  function turnTo(next: number) {
    setPage(next);
    tracker.moveTo({ page: next });
  }

  return (
    <>
      <View className="flex-1 bg-page">
        <DomView<PdfPageProps>
          as={code.data.default}
          props={{
            bytes: file.bytes,
            page: shown,
            zoom,
            label: title,
            readRange: async (begin, end) => fromByteArray(await files.readRange(file.name, begin, end)),
            onOpened: setTotal,
            onGoTo: (target) => (typeof target === 'number' ? turnTo(target) : openOutside(target)),
            onFootSeen: (seen) => seen === total && tracker.unlock(),
            onFailure: () => setFailed(true),
          }}
          dom={{
            // Expo's own web view on iOS can't read the decoders for scanned pages from the disk.
            useExpoDOMWebView: Platform.OS !== 'ios',
            style: { flex: 1 },
            scrollEnabled: false,
            contentInsetAdjustmentBehavior: 'never',
          }}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-center border-t border-line px-2">
        <IconButton
          icon={ArrowLeft}
          label={t('player.previousPage')}
          disabled={total === 0 || shown <= 1}
          onPress={() => turnTo(shown - 1)}
        />
        <Text variant="control" aria-live="polite" className="text-center">
          {total > 0 ? t('player.pageOf', { page: shown, total }) : t('common.loading')}
        </Text>
        <IconButton
          icon={ArrowRight}
          label={t('player.nextPage')}
          disabled={shown >= total}
          onPress={() => turnTo(shown + 1)}
        />
        <View className="ml-auto flex-row">
          <ZoomButtons zoom={zoom} onZoom={setZoom} />
        </View>
      </View>
    </>
  );
}
