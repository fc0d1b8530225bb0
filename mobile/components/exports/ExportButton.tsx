import Share from 'lucide-react-native/icons/share';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { type ExportAction, ExportControl } from './ExportControl';

type ExportButtonProps = ExportAction &
  Pick<ButtonProps, 'label' | 'icon' | 'look' | 'compact'> & { onShared?: () => void };

export function ExportButton({ file, options, needsOptions, onShared, ...button }: ExportButtonProps) {
  return (
    <ExportControl
      title={button.label}
      file={file}
      options={options}
      onShared={onShared}
      needsOptions={needsOptions}
    >
      {(control) => <Button icon={Share} {...button} {...control} />}
    </ExportControl>
  );
}
