import Download from 'lucide-react-native/icons/download';
import { ExportRow } from '@/components/exports/ExportRow';
import { useFetchPersonalData } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

export function DownloadDataRow() {
  const t = useT();
  const { displayName } = useMe().user;
  const fetchData = useFetchPersonalData();
  return (
    <ExportRow
      icon={Download}
      title={t('accounts.data.download')}
      detail={t('accounts.data.downloadHelp')}
      file={async () => ({
        name: [t('accounts.data.file'), displayName],
        format: 'json',
        text: await fetchData(),
      })}
    />
  );
}
