import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { courseListAddress } from '@/components/editor/addresses';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useImport } from '@/hooks/imports/useImport';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRetryable, messageOf } from '@/services/api/errors';
import { pickFile } from '@/services/media/pickDocument';
import { ImportForm } from './ImportForm';
import { ImportProgress } from './ImportProgress';

export function ImportDocumentScreen() {
  const t = useT();
  const churchId = useLocalSearchParams<{ churchId?: string }>().churchId || undefined;
  const importing = useImport();
  const { data: preview, variables: file, error, isPending, mutate: read } = importing.preview;

  async function choose() {
    // Any type is offered, since devices disagree about which one a Markdown file has.
    const chosen = await pickFile(['*/*']).catch(() => toast(t('editor.media.notOpened'), 'error'));
    if (!chosen) return;
    importing.create.reset();
    read(chosen);
  }

  if (preview) return <ImportForm {...{ churchId, file, preview, importing }} onChooseAnother={choose} />;
  return (
    <Screen title={t('imports.title')} parent={courseListAddress(churchId)}>
      <OfflineNotice message={t('imports.offline')} />
      <EmptyState icon={FileUp} title={t('imports.invitation')} message={t('imports.help')}>
        {!isPending && <Button label={t('imports.choose')} onPress={choose} />}
      </EmptyState>
      {isPending && (
        <Card>
          <ImportProgress title={t('imports.reading')} file={file} importing={importing} />
        </Card>
      )}
      {error && (
        <Notice tone="danger" title={file.name} message={messageOf(error)}>
          {isRetryable(error) && (
            <Button label={t('common.retry')} look="plain" compact onPress={() => read(file)} />
          )}
        </Notice>
      )}
    </Screen>
  );
}
