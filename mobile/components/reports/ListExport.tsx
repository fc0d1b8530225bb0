import type { MemberFilter } from '@pathlamp/domain/tracking';
import Share from 'lucide-react-native/icons/share';
import { type ExportAction, ExportControl, type Sharing } from '@/components/exports/ExportControl';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useReports, useWithoutRows } from '@/hooks/reports/useReports';
import { formatItems, formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';

export interface CsvProps {
  churchId: string;
  filter: MemberFilter;
}

/** The end of a sheet that shares members.csv: who will have no row in it and why, then the button. */
export function ShareCsv({ churchId, filter, share, busy }: CsvProps & Sharing) {
  const t = useT();
  const { membersCsv, recordsCsv } = useReports(churchId);
  const missing = useWithoutRows(churchId, filter);
  return (
    <>
      <Text variant="meta">{t('reports.csv.rows')}</Text>
      <Loaded query={missing} skeletonCards={1}>
        {({ items }) =>
          items.map(({ reason, count, names }) => (
            <Notice
              key={reason}
              tone="idle"
              title={t(`reports.csv.withoutRows.${reason}`, { count })}
              message={
                count > names.length
                  ? t('reports.csv.andOthers', { names: formatItems(names), count: count - names.length })
                  : formatList(names)
              }
            />
          ))
        }
      </Loaded>
      <Text variant="meta">{t('people.records.instead')}</Text>
      <SheetActions>
        <Button
          label={t('reports.csv.share')}
          icon={Share}
          busy={busy}
          disabled={!missing.data}
          onPress={() => share(membersCsv(filter))}
        />
        <Button
          label={t('people.records.share')}
          look="secondary"
          disabled={busy}
          onPress={() => share(recordsCsv(filter))}
        />
      </SheetActions>
    </>
  );
}

/** Shares the file at once, unless someone would be missing from it. */
export function useCsvAction(props: CsvProps): ExportAction {
  const { membersCsv, leavesAnyoneOut } = useReports(props.churchId);
  return {
    file: membersCsv(props.filter),
    needsOptions: () => leavesAnyoneOut(props.filter),
    options: (sharing) => <ShareCsv {...props} {...sharing} />,
  };
}

/** For the top bar of a list of members. It exports the list as it is filtered. */
export function ListExport(props: CsvProps) {
  return <ListExportButton {...useCsvAction(props)} />;
}

export function ListExportButton(action: ExportAction) {
  const t = useT();
  return (
    <ExportControl title={t('reports.csv.action')} {...action}>
      {({ onPress, busy }) => (
        <IconButton icon={Share} label={t('reports.csv.thisList')} aria-busy={busy} onPress={onPress} />
      )}
    </ExportControl>
  );
}
