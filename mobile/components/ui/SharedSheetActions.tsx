import { type ReactNode, useState } from 'react';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { Notice } from './Notice';
import { SheetActions } from './SheetActions';

interface SharedSheetActionsProps {
  /** In words, what is stored and what the sheet would save. */
  present: string;
  chosen: string;
  error?: unknown;
  children: ReactNode;
}

/**
 * The actions of a sheet whose subject another leader may change while it is open. Its save sends what is present as
 * `replaces`, so the server refuses it until their change has been shown here.
 */
export function SharedSheetActions({ present, chosen, error, children }: SharedSheetActionsProps) {
  const t = useT();
  const [onOpening] = useState({ present, error });
  const overtaken = present !== onOpening.present && present !== chosen;
  const isExplained = present !== onOpening.present && isRefusal(error, 'stale_version');
  useAnnouncement(overtaken && t('common.changedMeanwhile'));
  return (
    <SheetActions error={isExplained || error === onOpening.error ? undefined : error}>
      {overtaken && (
        <Notice
          tone="idle"
          title={t('common.changedMeanwhile')}
          message={t('common.changedMeanwhileHelp', { present })}
        />
      )}
      {children}
    </SheetActions>
  );
}
