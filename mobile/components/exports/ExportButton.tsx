import Share from 'lucide-react-native/icons/share';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { type ExportAction, ExportControl } from './ExportControl';

type ExportButtonProps = ExportAction & Pick<ButtonProps, 'label' | 'icon' | 'look' | 'compact'>;

export function ExportButton({ file, options, needsOptions, ...button }: ExportButtonProps) {
  return (
    <ExportControl title={button.label} file={file} options={options} needsOptions={needsOptions}>
      {(control) => <Button icon={Share} {...button} {...control} />}
    </ExportControl>
  );
}
