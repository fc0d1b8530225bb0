import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { type ExportAction, ExportControl } from './ExportControl';

type ExportRowProps = ExportAction & Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'icon' | 'tone'>;

export function ExportRow({ file, options, ...row }: ExportRowProps) {
  return (
    <ExportControl title={row.title} file={file} options={options}>
      {({ onPress, busy }) => (
        <Row
          {...row}
          onPress={onPress}
          aria-busy={busy}
          trailing={<View aria-hidden>{busy ? <Spinner /> : <Icon as={Share} tone="accent" />}</View>}
        />
      )}
    </ExportControl>
  );
}
