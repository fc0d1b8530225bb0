import type { RosterImport } from '@pathlamp/domain/roster';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useImports, useUndoImport } from '@/hooks/roster/useRoster';
import { dotted, formatDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

export function ImportHistory({ churchId, onUndone }: { churchId: string; onUndone: () => void }) {
  const t = useT();
  const imports = useImports(churchId).data?.items ?? [];
  const [importId, setImportId] = useState<string>();
  const undo = useUndoImport();
  if (imports.length === 0) return null;

  function onSuccess({ kept }: RosterImport) {
    setImportId(undefined);
    onUndone();
    toast(t('roster.history.kept', { count: kept ?? 0 }));
  }

  return (
    <Section title={t('roster.history.title')} icon={Clock}>
      <RowGroup>
        {imports.map(({ id, added, updated, importedAt, undoneAt, kept }) => (
          <Row
            key={id}
            title={t('roster.summary', { added, updated })}
            detail={dotted(formatDay(importedAt), kept ? t('roster.history.kept', { count: kept }) : null)}
            trailing={
              undoneAt ? (
                <Badge label={t('common.undone')} />
              ) : (
                <Button label={t('common.undo')} look="secondary" compact onPress={() => setImportId(id)} />
              )
            }
          />
        ))}
      </RowGroup>
      {importId && (
        <Confirm
          open
          destructive
          title={t('roster.history.undoQuestion')}
          message={t('roster.history.undoHelp')}
          confirmLabel={t('roster.history.undoConfirm')}
          busy={undo.isPending}
          error={undo.error}
          onClose={() => setImportId(undefined)}
          onConfirm={() => undo.mutate({ churchId, importId }, { onSuccess })}
        />
      )}
    </Section>
  );
}
