import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ComponentProps, useState } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';

/** A row that shows its children below it when pressed. */
export function UnfoldingRow({ children, ...row }: ComponentProps<typeof Row>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        aria-expanded={open}
        trailing={<Icon as={open ? ChevronUp : ChevronDown} tone="quiet" size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
