import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

interface Option {
  id: string;
  title: string;
}

interface PickRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  options: Option[];
  chosen: Option;
  onChange: (id: string) => void;
}

/** Shows the chosen course or lesson, and opens the others. */
export function PickRow({ icon, label, detail = label, options, chosen, onChange }: PickRowProps) {
  const [open, setOpen] = useState(false);
  function choose(id: string) {
    setOpen(false);
    onChange(id);
  }
  return (
    <>
      <Row
        icon={icon}
        title={chosen.title}
        detail={detail}
        trailing={<Icon as={ChevronDown} tone="quiet" size={18} />}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <RowGroup role="radiogroup" aria-label={label} className="border border-line">
          {options.map(({ id, title }) => (
            <ChoiceRow key={id} title={title} chosen={id === chosen.id} onPress={() => choose(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
