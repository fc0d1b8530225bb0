import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LampMark } from '@/components/ui/LampMark';
import { Notice } from '@/components/ui/Notice';
import { Ornament } from '@/components/ui/Ornament';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { type InstallWay, isOnComputer } from '@/lib/installation';
import { useInstallation } from '@/stores/installation';

const STEPS = ['first', 'second', 'third'] as const;

export const installTitle = (way: InstallWay) =>
  isOnComputer(way) ? 'install.titleOnComputer' : 'install.title';

function Steps({ way }: { way: InstallWay }) {
  const t = useT();
  return (
    <View role="list" className="gap-3">
      {STEPS.map((step, index) => (
        <View key={step} role="listitem" className="flex-row items-start gap-3">
          <View className="min-w-7 items-center rounded-full bg-accent-wash p-1">
            <Text variant="control" tone="accent">
              {formatCount(index + 1)}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{t(`install.steps.${way}.${step}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function InstallSheet({
  way,
  open,
  onClose,
}: {
  way: InstallWay;
  open: boolean;
  onClose: () => void;
}) {
  const t = useT();
  const dialog = useInstallation((installation) => installation.dialog);

  function install() {
    // If they decline, the steps take the button's place.
    const spend = () => useInstallation.setState({ dialog: undefined });
    dialog?.prompt().then(spend, spend);
  }

  return (
    <Sheet open={open} title={t(installTitle(way))} onClose={onClose}>
      <View className="flex-row items-center gap-3.5">
        <Ornament className="rounded-button bg-navy p-2.5">
          <LampMark size={36} />
        </Ornament>
        <Text tone="soft" className="flex-1">
          {t('install.why')}
        </Text>
      </View>
      {!dialog && <Steps way={way} />}
      {(way.startsWith('ios') || way === 'macSafari') && <Notice message={t('install.apple')} />}
      <SheetActions>
        {dialog ? (
          <Button label={t('install.now')} icon={Download} onPress={install} />
        ) : (
          <Button label={t('install.done')} look="secondary" onPress={onClose} />
        )}
      </SheetActions>
    </Sheet>
  );
}
