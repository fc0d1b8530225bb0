import { type Ask, replyFields } from '@pathlamp/domain/asks';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedSection } from '@/components/tracking/PagedSection';
import { Remark } from '@/components/tracking/Remark';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useUnsentWords } from '@/hooks/asks/useUnsentWords';
import { type MemberKey, useCloseAsk, useMemberAsks } from '@/hooks/questions/useMemberWork';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { AskOutcome } from './AskOutcome';

function Asked({ ask, churchId, reload }: { ask: Ask; churchId: string; reload: () => unknown }) {
  const t = useT();
  const [open, setOpen] = useState<'reply' | 'dealtWith'>();
  const words = useUnsentWords(ask.id, replyFields.shape.reply);
  const closing = useCloseAsk();

  function leave() {
    setOpen(undefined);
    closing.reset();
  }

  function send(reply: string | null | undefined) {
    if (reply === undefined) return;
    function onSuccess() {
      words.clear();
      leave();
      toast(t(reply ? 'asks.leaders.replied' : 'asks.leaders.marked'));
    }
    closing.mutate({ churchId, askId: ask.id, reply }, { onSuccess, onError: reload });
  }

  return (
    <View className="gap-2 p-4">
      <Text variant="meta">{dotted(ask.lessonTitle, ask.courseTitle, shortDay(ask.askedAt))}</Text>
      <Text selectable>{ask.text}</Text>
      {ask.groupLeftOut && <Remark icon={EyeOff} tone="quiet" text={t('asks.leaders.groupLeftOut')} />}
      {ask.closedAt ? <AskOutcome ask={ask} /> : null}
      {ask.reply === null && (
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button
            label={t('asks.leaders.reply')}
            icon={Reply}
            look={ask.closedAt ? 'plain' : 'secondary'}
            compact
            onPress={() => setOpen('reply')}
          />
          {!ask.closedAt && (
            <Button
              label={t('asks.leaders.dealtWith')}
              icon={Check}
              look="outline"
              compact
              onPress={() => setOpen('dealtWith')}
            />
          )}
        </View>
      )}
      <Sheet open={open === 'reply'} title={t('asks.leaders.reply')} onClose={leave}>
        <Text tone="soft" className="border-l-4 border-gold pl-3">
          {ask.text}
        </Text>
        <TextField
          {...words.field}
          label={t('asks.leaders.yourReply')}
          hint={t('asks.leaders.replyHelp')}
          multiline
        />
        <SheetActions error={closing.error}>
          <Button
            label={t('asks.leaders.send')}
            busy={closing.isPending}
            onPress={() => send(words.check())}
          />
        </SheetActions>
      </Sheet>
      <Confirm
        open={open === 'dealtWith'}
        title={t('asks.leaders.dealtWithQuestion')}
        message={t('asks.leaders.dealtWithHelp')}
        confirmLabel={t('asks.leaders.markDealtWith')}
        busy={closing.isPending}
        error={closing.error}
        onConfirm={() => send(null)}
        onClose={leave}
      />
    </View>
  );
}

/** What a member has asked their leaders. */
export function MemberAsks(member: MemberKey) {
  const t = useT();
  const asks = useMemberAsks(member);
  return (
    <PagedSection title={t('asks.leaders.title')} icon={MessageCircleQuestionMark} query={asks}>
      {(ask) => (
        <Asked key={ask.id} ask={ask} churchId={member.churchId} reload={() => void asks.refetch()} />
      )}
    </PagedSection>
  );
}
