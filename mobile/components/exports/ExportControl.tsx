import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { type DescribeFile, useExport } from '@/hooks/exports/useExport';
import { ExportStatus } from './ExportStatus';

export interface Sharing {
  share: (file: DescribeFile) => unknown;
  busy: boolean;
}

/** The file that a press shares, or the options that it first offers in a sheet. With both, `needsOptions` chooses. */
export interface ExportAction {
  file?: DescribeFile;
  options?: (sharing: Sharing) => ReactNode;
  needsOptions?: () => Promise<boolean>;
}

interface ExportControlProps extends ExportAction {
  title: string;
  onShared?: () => void;
  children: (control: { onPress: () => unknown; busy: boolean }) => ReactNode;
}

/** Wraps the control that starts an export. Its one sheet holds the options, slow progress or a failure. */
export function ExportControl({
  title,
  file,
  options,
  needsOptions,
  onShared,
  children,
}: ExportControlProps) {
  const control = useRef<View>(null);
  const [choosing, setChoosing] = useState(false);
  const { state, share, cancel } = useExport(control, () => {
    setChoosing(false);
    onShared?.();
  });
  const busy = state.step === 'working';
  const hasNews = busy ? state.slow : state.step !== 'resting';

  function close() {
    cancel();
    setChoosing(false);
  }

  function onPress() {
    if (!file) return setChoosing(true);
    share(async (stationery) => {
      if (await needsOptions?.()) {
        cancel();
        setChoosing(true);
      }
      return file(stationery);
    });
  }

  return (
    <View ref={control} collapsable={false} className="max-w-full">
      {children({ busy, onPress })}
      <Sheet open={choosing || hasNews} title={title} onClose={close}>
        {hasNews ? <ExportStatus state={state} onCancel={close} /> : options?.({ share, busy })}
      </Sheet>
    </View>
  );
}
