import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useMembership } from '@/hooks/accounts/useMe';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { deviceTimeZone, placeOf } from '@/lib/timeZone';
import { toast } from '@/lib/toast';
import { TimeZoneSheet } from './TimeZoneSheet';

/** Asks the admins of a church that has no time zone to confirm one. */
export function TimeZoneQuestion({ churchId }: { churchId: string }) {
  const t = useT();
  const church = useMembership(churchId);
  const [timeZone] = useState(deviceTimeZone);
  const [choosing, setChoosing] = useState(false);
  const update = useUpdateChurch();
  if (church?.role !== 'admin' || church.timeZone) return null;
  return (
    <>
      <Notice icon={Globe} title={t('timeZones.ask.title')} message={t('timeZones.ask.help')}>
        {timeZone && (
          <Button
            label={t('timeZones.ask.use', { place: placeOf(timeZone) })}
            look="plain"
            compact
            busy={update.isPending}
            onPress={() =>
              update.mutate({ churchId, timeZone }, { onSuccess: () => toast(t('timeZones.saved')) })
            }
          />
        )}
        <Button
          label={t(timeZone ? 'timeZones.ask.another' : 'timeZones.ask.choose')}
          look="plain"
          compact
          onPress={() => setChoosing(true)}
        />
      </Notice>
      <ErrorNotice error={update.error} />
      {choosing && <TimeZoneSheet churchId={churchId} timeZone={null} onClose={() => setChoosing(false)} />}
    </>
  );
}
