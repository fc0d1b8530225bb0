import type { Church } from '@pathlamp/domain/churches';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { placeOf } from '@/lib/timeZone';
import { TimeZoneSheet } from './TimeZoneSheet';

/** An admin's two rows in Church settings. Mail can't be on without a time zone. */
export function ChurchTimeAndMail({ church: { id: churchId, timeZone, sendsMail } }: { church: Church }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const update = useUpdateChurch();
  const allowed = update.isPending ? update.variables.sendsMail : sendsMail;
  const state = allowed ? 'on' : 'off';

  function switchMail(on: boolean) {
    if (on !== sendsMail) update.mutate({ churchId, sendsMail: on });
    if (!timeZone) setChoosing(true);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Globe}
          title={t('timeZones.title')}
          detail={timeZone ? placeOf(timeZone) : t('timeZones.none')}
          onPress={() => setChoosing(true)}
        />
        <ToggleRow
          icon={Mail}
          title={t('timeZones.churchMail.title')}
          detail={t(`timeZones.churchMail.${timeZone ? state : 'needsZone'}`)}
          value={Boolean(timeZone && allowed)}
          onChange={switchMail}
        />
      </RowGroup>
      <ErrorNotice error={update.error} />
      {choosing && (
        <TimeZoneSheet churchId={churchId} timeZone={timeZone} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
