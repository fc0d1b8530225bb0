import type { Membership } from '@pathlamp/domain/churches';
import Contact from 'lucide-react-native/icons/contact';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useContactSharing, useShareContact } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { ContactConsent, useContactForm } from './ContactConsent';

function SharingForm({ churchId, onDone }: { churchId: string; onDone: () => void }) {
  const t = useT();
  const sharing = useContactSharing(churchId);
  const form = useContactForm(sharing.data);
  const share = useShareContact();
  if (!sharing.data) return <Pending query={sharing} skeletonCards={1} />;

  function onSuccess() {
    onDone();
    toast(t('churches.contact.saved'));
  }

  const save = form.handleSubmit((fields) => share.mutate({ churchId, ...fields }, { onSuccess }));
  return (
    <>
      <ContactConsent form={form} />
      <SheetActions error={share.error}>
        <Button label={t('common.save')} busy={share.isPending} onPress={() => save()} />
      </SheetActions>
    </>
  );
}

export function ContactSharingRow({ church }: { church: Membership }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const title = t('churches.contact.title');
  return (
    <>
      <Row
        icon={Contact}
        title={title}
        detail={t('churches.contact.rowHelp', { name: church.churchName })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <SharingForm churchId={church.churchId} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
