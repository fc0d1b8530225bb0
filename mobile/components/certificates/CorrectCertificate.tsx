import * as z from '@pathlamp/domain/zod';
import { message } from '@pathlamp/locales/message';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Answers } from '@/components/ui/Confirm';
import { Pending } from '@/components/ui/Loaded';
import { NameForm } from '@/components/ui/NameSheet';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/accounts/useMe';
import { useCorrectCertificate, useIssuedCertificate } from '@/hooks/certificates/useCorrection';
import { formatDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';

interface CertificateKey {
  churchId: string;
  serial: string;
}

const typedSerial = z.string().regex(/^\W*(\w\W*){16}$/, message('certificates.errors.serial'));

function Question({ onClose, ...key }: CertificateKey & { onClose: () => void }) {
  const t = useT();
  const query = useIssuedCertificate(key);
  const correct = useCorrectCertificate();
  if (isRefusal(query.error, 404)) return <ErrorNotice error={query.error} />;
  if (!query.data) return <Pending query={query} skeletonCards={1} />;

  const { holderName, presentName, courseTitle, correctedOn } = query.data;
  if (correctedOn) return <Notice message={t('certificates.correctedOn', { day: formatDay(correctedOn) })} />;
  if (holderName === presentName) return <Notice message={t('certificates.errors.nameIsRight')} />;

  function onSuccess() {
    onClose();
    toast(t('certificates.correction.done'));
  }

  return (
    <>
      <Text tone="soft">{t('certificates.correction.help', { holderName, presentName, courseTitle })}</Text>
      <Answers
        confirmLabel={t('certificates.correction.confirm')}
        busy={correct.isPending}
        error={correct.error}
        onConfirm={() => correct.mutate({ ...key, holderName: presentName }, { onSuccess })}
        onClose={onClose}
      />
    </>
  );
}

/** On a member's page, beside a certificate that bears another name than theirs. It is for admins alone. */
export function CorrectCertificateButton(key: CertificateKey) {
  const t = useT();
  const [open, setOpen] = useState(false);
  if (useMembership(key.churchId)?.role !== 'admin') return null;
  return (
    <>
      <Button
        label={t('certificates.correction.action')}
        look="secondary"
        compact
        className="self-start"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('certificates.correction.action')} onClose={() => setOpen(false)}>
        <Question {...key} onClose={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

/** By serial, since the holder of a public course's certificate may be in no list of members. */
export function CorrectCertificateRow({ churchId }: { churchId: string }) {
  const t = useT();
  const [step, setStep] = useState<{ serial?: string }>();
  const close = () => setStep(undefined);
  return (
    <>
      <Row
        icon={Award}
        title={t('certificates.correction.row')}
        detail={t('certificates.correction.rowHelp')}
        onPress={() => setStep({})}
      />
      <Sheet open={Boolean(step)} title={t('certificates.correction.row')} onClose={close}>
        {step?.serial ? (
          <Question churchId={churchId} serial={step.serial} onClose={close} />
        ) : (
          <NameForm
            rule={typedSerial}
            label={t('certificates.correction.serial')}
            hint={t('certificates.correction.serialHint')}
            autoCapitalize="characters"
            submitLabel={t('certificates.correction.find')}
            onSubmit={(serial) => setStep({ serial })}
          />
        )}
      </Sheet>
    </>
  );
}
