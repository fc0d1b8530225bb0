import { zodResolver } from '@hookform/resolvers/zod';
import { characterCount } from '@pathlamp/domain/fields';
import { MAX_NOTICE_LENGTH, noticeFields } from '@pathlamp/domain/notices';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toasts';
import { usePostNotice, useRemoveNotice } from '@/hooks/groups';
import { useHome } from '@/hooks/home';
import { t } from '@/locales';

/** Where leaders write the notice. The form outlives its sheet, so closing that loses no typing. */
export function NoticeRow({ churchId }: { churchId: string }) {
  const notice = useHome().data?.notice;
  const [post, remove] = [usePostNotice(), useRemoveNotice()];
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noticeFields),
    values: { text: notice?.text ?? '' },
  });
  const length = characterCount(useWatch({ control, name: 'text' }));

  function close() {
    setOpen(false);
    post.reset();
    remove.reset();
  }
  const closeSaying = (message: string) => ({
    onSuccess() {
      close();
      toast(message);
    },
  });

  return (
    <>
      <Row icon={Megaphone} title={t('groups.notice.title')} onPress={() => setOpen(true)}>
        <Text variant="meta" numberOfLines={2}>
          {notice?.text ?? t('groups.tools.noticeHelp')}
        </Text>
      </Row>
      <Sheet open={open} title={t('groups.notice.title')} onClose={close}>
        <FormField
          control={control}
          name="text"
          label={t('groups.notice.label')}
          hint={t('groups.notice.counter', { length, max: MAX_NOTICE_LENGTH })}
          multiline
        />
        <ErrorNotice error={post.error ?? remove.error} />
        <Button
          label={t('groups.notice.post')}
          busy={post.isPending}
          onPress={handleSubmit(({ text }) =>
            post.mutate({ churchId, text }, closeSaying(t('groups.notice.posted'))),
          )}
        />
        {notice && (
          <Button
            label={t('groups.notice.remove')}
            look="danger"
            busy={remove.isPending}
            onPress={() => remove.mutate({ churchId }, closeSaying(t('groups.notice.removed')))}
          />
        )}
      </Sheet>
    </>
  );
}
