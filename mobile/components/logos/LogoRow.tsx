import type { Membership } from '@pathlamp/domain/churches';
import type { LogoRef } from '@pathlamp/domain/logos';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { View } from 'react-native';
import { UploadStatus } from '@/components/editor/UploadStatus';
import { Button } from '@/components/ui/Button';
import { Answers } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useChangeLogo } from '@/hooks/logos/useChangeLogo';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';
import { ChurchLogo } from './ChurchLogo';

function Preview({ logo, name }: { logo: LogoRef; name: string }) {
  const t = useT();
  const ground = 'grow items-center gap-2 p-4';
  return (
    <View
      role="img"
      aria-label={t('logos.of', { name })}
      className="flex-row flex-wrap overflow-hidden rounded-card border border-line"
    >
      <View className={`${ground} bg-dusk`}>
        <ChurchLogo logo={logo} height={56} />
        <Text variant="meta" tone="mist">
          {t('logos.onHeader')}
        </Text>
      </View>
      <ThemeScope palette="light" className={`${ground} bg-gold-wash`}>
        <ChurchLogo logo={logo} height={56} />
        <Text variant="meta" tone="soft">
          {t('logos.onPaper')}
        </Text>
      </ThemeScope>
    </View>
  );
}

function LogoSheet({ church, onClose }: { church: Membership; onClose: () => void }) {
  const t = useT();
  const { churchLogo: logo, churchName } = church;
  const { change, upload, remove } = useChangeLogo(church, () => toast(t('logos.saved')));
  // The logo that they were looking at when they asked to remove it.
  const [doomed, setDoomed] = useState<typeof change>();

  function onSuccess() {
    onClose();
    toast(t('logos.removed'));
  }

  if (doomed) {
    // Once another admin's logo shows instead, the question is asked afresh.
    const onError = (error: Error) => isRefusal(error, 409) && setDoomed(undefined);
    return (
      <Sheet open title={t('logos.removeQuestion')} onClose={onClose}>
        <Text tone="soft">{t('logos.removeHelp')}</Text>
        <Answers
          destructive
          confirmLabel={t('logos.remove')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(doomed, { onSuccess, onError })}
          onClose={() => setDoomed(undefined)}
        />
      </Sheet>
    );
  }

  function pick() {
    remove.reset();
    return upload.pick('image');
  }

  function askToRemove() {
    remove.reset();
    upload.cancel();
    setDoomed(change);
  }

  return (
    <Sheet open title={t('logos.title')} onClose={onClose}>
      {logo && <Preview logo={logo} name={churchName} />}
      <Text variant="small" tone="soft">
        {t('logos.help')}
      </Text>
      <UploadStatus upload={upload} />
      <SheetActions error={remove.error}>
        <Button label={t(logo ? 'logos.replace' : 'logos.add')} busy={upload.busy} onPress={pick} />
        {logo && (
          <Button label={t('logos.remove')} look="plain" disabled={upload.busy} onPress={askToRemove} />
        )}
        <TapGuard />
      </SheetActions>
    </Sheet>
  );
}

/** For a church's admins. */
export function LogoRow({ church }: { church: Membership }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={ImageIcon}
        title={t('logos.title')}
        detail={t('logos.rowHelp')}
        onPress={() => setOpen(true)}
      />
      {open && <LogoSheet church={church} onClose={() => setOpen(false)} />}
    </>
  );
}
