import Download from 'lucide-react-native/icons/download';
import { ExportRow } from '@/components/exports/ExportRow';
import { useFetchPersonalData } from '@/hooks/accountSettings';
import { useMe } from '@/hooks/me';
import { t } from '@/locales';

export function DownloadDataRow() {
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
