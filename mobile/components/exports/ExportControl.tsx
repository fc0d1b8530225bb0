import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { type DescribeFile, useExport } from '@/hooks/exports/useExport';
import { ExportStatus } from './ExportStatus';

export interface Sharing {
  share: (file: DescribeFile) => unknown;
  busy: boolean;
}

/** Either the file that a press shares, or the options that a press first offers in a sheet. */
export type ExportAction =
  | { file: DescribeFile; options?: undefined }
  | { file?: undefined; options: (sharing: Sharing) => ReactNode };

interface ExportControlProps {
  title: string;
  file: ExportAction['file'];
  options: ExportAction['options'];
  children: (control: { onPress: () => unknown; busy: boolean }) => ReactNode;
}

/** Wraps the control that starts an export. Its one sheet holds the options, slow progress or a failure. */
export function ExportControl({ title, file, options, children }: ExportControlProps) {
  const control = useRef<View>(null);
  const [choosing, setChoosing] = useState(false);
  const { state, share, cancel } = useExport(control, () => setChoosing(false));
  const busy = state.step === 'working';
  const hasNews = busy ? state.slow : state.step !== 'resting';

  function close() {
    cancel();
    setChoosing(false);
  }

  return (
    <View ref={control} collapsable={false} className="max-w-full">
      {children({ busy, onPress: () => (file ? share(file) : setChoosing(true)) })}
      <Sheet open={choosing || hasNews} title={title} onClose={close}>
        {hasNews ? <ExportStatus state={state} onCancel={close} /> : options?.({ share, busy })}
      </Sheet>
    </View>
  );
}
