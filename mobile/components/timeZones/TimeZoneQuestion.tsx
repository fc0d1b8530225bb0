import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMembership } from '@/hooks/accounts/useMe';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { deviceTimeZone, placeOf } from '@/lib/timeZone';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { TimeZoneSheet } from './TimeZoneSheet';

/** Asks the admins of a church that has no time zone to confirm one. */
export function TimeZoneQuestion({ churchId }: { churchId: string }) {
  const t = useT();
  const church = useMembership(churchId);
  const [timeZone] = useState(deviceTimeZone);
  const [choosing, setChoosing] = useState(false);
  const update = useUpdateChurch();
  // Once another admin has answered, this stays only to say so to whoever was answering too.
  if (church?.role !== 'admin' || (church.timeZone && !choosing)) return null;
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
              update.mutate(
                { churchId, timeZone, replaces: { timeZone: null } },
                {
                  onSuccess: () => toast(t('timeZones.saved')),
                  onError: (error) => toast(messageOf(error), 'error'),
                },
              )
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
      {choosing && (
        <TimeZoneSheet churchId={churchId} timeZone={church.timeZone} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
