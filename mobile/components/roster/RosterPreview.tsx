import type { Roster } from '@pathlamp/domain/roster';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { Pending } from '@/components/ui/Loaded';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useRosterImport } from '@/hooks/roster/useRoster';
import { useT } from '@/lib/i18n';
import { isRetryable, messageOf } from '@/services/api/errors';
import type { RosterFile } from '@/services/roster/sendRoster';
import { RosterList } from './RosterList';

interface RosterPreviewProps {
  churchId: string;
  file: RosterFile;
  /** With the totals, once it has been imported. */
  onClose: (totals?: Roster['totals']) => void;
}

/** A file's dry run, to be corrected and then agreed to. */
export function RosterPreview({ churchId, file, onClose }: RosterPreviewProps) {
  const t = useT();
  const { roster, preview, confirm, choices, choose } = useRosterImport(churchId, file);
  const another = { label: t('roster.another'), onPress: () => onClose() };

  if (!roster) {
    const refused = preview.error && !isRetryable(preview.error);
    return (
      <Screen
        title={file.name}
        parent="/lead"
        footer={<Button {...another} look={refused ? 'primary' : 'plain'} />}
      >
        {refused ? (
          <EmptyState icon={CircleAlert} title={t('roster.unreadable')} message={messageOf(preview.error)} />
        ) : (
          <Pending query={preview} />
        )}
      </Screen>
    );
  }

  const { totals, digest } = roster;
  const count = totals.add + totals.update;
  const hasWork = Boolean(choices.mends?.length || choices.leftOutRows?.length);
  return (
    <Screen
      title={file.name}
      parent="/lead"
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={preview.error ?? confirm.error} />
          {preview.error ? (
            <Button label={t('common.retry')} busy={preview.isFetching} onPress={() => preview.refetch()} />
          ) : (
            <Button
              label={t('roster.confirm', { count })}
              disabled={count === 0 && !preview.isFetching}
              busy={preview.isFetching || confirm.isPending}
              onPress={() => confirm.mutate(digest, { onSuccess: () => onClose(totals) })}
            />
          )}
          {!hasWork && <Button {...another} look="plain" compact />}
        </>
      }
    >
      <RosterList roster={roster} choices={choices} onChoose={choose} />
      <LeaveQuestion loss={hasWork ? t('roster.loss') : undefined} />
    </Screen>
  );
}
