import { zodResolver } from '@hookform/resolvers/zod';
import type { Membership } from '@pathlamp/domain/churches';
import { characterCount } from '@pathlamp/domain/fields';
import type { GroupNews } from '@pathlamp/domain/groupWeek';
import { type ChurchNotice, MAX_NOTICE_LENGTH, noticeFields } from '@pathlamp/domain/notices';
import { useLocalSearchParams } from 'expo-router';
import { ConflictSheet, type Describe } from '@/components/editor/ConflictSheet';
import { DraftLoader } from '@/components/editor/DraftLoader';
import { SaveBar } from '@/components/editor/SaveBar';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pending } from '@/components/ui/Loaded';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { offerUndo } from '@/hooks/client/offerUndo';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { draftNames, type StoredDraft } from '@/hooks/editor/useDrafts';
import { useGroupWeek } from '@/hooks/groupWeek/useGroupWeek';
import { useHome } from '@/hooks/home/useHome';
import { usePostNotice, useRemoveNotice } from '@/hooks/notices/useNotices';
import { t, useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

type NoticeValues = { text: string };

const describe: Describe<NoticeValues> = ({ text }) => ({ text: [t('notices.title'), text] });

function NoticeForm({
  church: { churchId, churchName },
  group,
  stored,
}: {
  church: Membership;
  group: GroupNews | undefined;
  stored: StoredDraft<NoticeValues>;
}) {
  const t = useT();
  const home = useHome(churchId).data;
  const notice = (group ?? home)?.notice;
  const board = { churchId, groupId: group?.id };
  const draft = useDraftForm({
    resolver: zodResolver(noticeFields),
    saved: { values: { text: notice?.text ?? '' }, version: notice ? Date.parse(notice.postedAt) : 0 },
    stored,
  });
  const [post, putBack, remove] = [usePostNotice(draft), usePostNotice(), useRemoveNotice(draft.discard)];

  function save(version: number) {
    const replaces = version ? new Date(version).toISOString() : null;
    function onSuccess() {
      toast(t('notices.posted'));
      goBack('/lead');
    }
    return draft.form.handleSubmit(({ text }) => post.mutate({ ...board, text, replaces }, { onSuccess }))();
  }

  function takeDown({ text, postedAt }: ChurchNotice) {
    function onSuccess() {
      offerUndo(t('notices.removed'), () => putBack.mutateAsync({ ...board, text, replaces: null }));
      goBack('/lead');
    }
    remove.mutate({ ...board, replaces: postedAt }, { onSuccess });
  }

  return (
    <Screen
      title={t('notices.title')}
      parent="/lead"
      footer={
        <SaveBar
          draft={draft}
          saving={post}
          isNew={!notice}
          label={t('notices.post')}
          onSave={() => save(draft.base.version)}
        />
      }
    >
      <OfflineNotice message={t('editor.draft.offline')} />
      <Text tone="soft">
        {group
          ? t('groupWeek.noticeReach', { group: group.name })
          : t('notices.help', { church: churchName })}
      </Text>
      {notice && draft.base.version !== draft.saved.version && (
        <Notice tone="idle" title={t('notices.overtaken')} message={notice.text} />
      )}
      <Card className="p-4">
        <FormField
          control={draft.form.control}
          name="text"
          label={t('notices.label')}
          hint={t('notices.counter', {
            length: characterCount(draft.values.text),
            max: MAX_NOTICE_LENGTH,
          })}
          multiline
          className="!min-h-48"
        />
      </Card>
      <ErrorNotice error={remove.error} />
      {notice && (
        <Button
          label={t('notices.remove')}
          look="danger"
          busy={remove.isPending}
          onPress={() => takeDown(notice)}
        />
      )}
      <ConflictSheet draft={draft} saving={post} describe={describe} onOverwrite={save} />
    </Screen>
  );
}

function NoticeEditor({ church }: { church: Membership }) {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const group = useGroupWeek(groupId);
  if (groupId && !group.data)
    return (
      <Screen title={t('notices.title')} parent="/lead">
        <Pending query={group} />
      </Screen>
    );
  return (
    <DraftLoader<NoticeValues> name={draftNames.notice(church.churchId, groupId)} title={t('notices.title')}>
      {(stored) => <NoticeForm church={church} group={group.data} stored={stored} />}
    </DraftLoader>
  );
}

export function NoticeScreen() {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <LeadersOnly orGroupLeaders={Boolean(groupId)} screen={NoticeEditor} />;
}
