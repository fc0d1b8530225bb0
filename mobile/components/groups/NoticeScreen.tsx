import { zodResolver } from '@hookform/resolvers/zod';
import type { Membership } from '@pathlamp/domain/churches';
import { characterCount } from '@pathlamp/domain/fields';
import { MAX_NOTICE_LENGTH, noticeFields } from '@pathlamp/domain/notices';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toasts';
import { usePostNotice, useRemoveNotice } from '@/hooks/groups';
import { useHome } from '@/hooks/home';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales';

function NoticeEditor({ church: { churchId, churchName } }: { church: Membership }) {
  const notice = useHome().data?.notice;
  const [post, remove] = [usePostNotice(), useRemoveNotice()];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noticeFields),
    values: { text: notice?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const length = characterCount(useWatch({ control, name: 'text' }));

  const outcome = (post.isSuccess && 'posted') || (remove.isSuccess && 'removed');
  useEffect(() => {
    if (!outcome) return;
    toast(t(`groups.notice.${outcome}`));
    goBack('/lead');
  }, [outcome]);

  const submit = handleSubmit(({ text }) => post.mutate({ churchId, text }));
  return (
    <Screen
      title={t('groups.notice.title')}
      parent="/lead"
      footer={
        <>
          <ErrorNotice error={post.error ?? remove.error} />
          <Button label={t('groups.notice.post')} busy={post.isPending} onPress={submit} />
        </>
      }
    >
      <OfflineNotice message={t('groups.connectToSave')} />
      <Text tone="soft">{t('groups.notice.help', { church: churchName })}</Text>
      <Card className="p-4">
        <FormField
          control={control}
          name="text"
          label={t('groups.notice.label')}
          hint={t('groups.notice.counter', { length, max: MAX_NOTICE_LENGTH })}
          multiline
          className="!min-h-48"
        />
      </Card>
      {notice && (
        <Button
          label={t('groups.notice.remove')}
          look="danger"
          busy={remove.isPending}
          onPress={() => remove.mutate({ churchId })}
        />
      )}
      <LeaveQuestion loss={formState.dirtyFields.text && !outcome ? t('groups.unsaved') : undefined} />
    </Screen>
  );
}

export function NoticeScreen() {
  return <LeadersOnly screen={NoticeEditor} />;
}
