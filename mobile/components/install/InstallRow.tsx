import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/lib/i18n';
import { useInstallation } from '@/stores/installation';
import { InstallSheet, installTitle } from './InstallSheet';

export function InstallRow() {
  const t = useT();
  const way = useInstallation((installation) => installation.way);
  const [open, setOpen] = useState(false);
  if (!way) return null;
  return (
    <Card>
      <Row
        icon={SquarePlus}
        title={t(installTitle(way))}
        detail={t('install.rowHelp')}
        onPress={() => setOpen(true)}
      />
      <InstallSheet way={way} open={open} onClose={() => setOpen(false)} />
    </Card>
  );
}
