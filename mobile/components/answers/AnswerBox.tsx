import { MAX_ANSWER_LENGTH } from '@pathlamp/domain/answers';
import { characterCount } from '@pathlamp/domain/fields';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { readersOf } from '@/components/asks/readers';
import { Remark } from '@/components/tracking/Remark';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { type AnswerPlace, useAnswer } from '@/hooks/answers/useAnswer';
import { useMyLeaders } from '@/hooks/asks/useMyLeaders';
import { useT } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';

type OwnAnswer = ReturnType<typeof useAnswer>;

function Private() {
  const t = useT();
  return <Remark icon={Lock} tone="soft" text={t('answers.private')} />;
}

function Sharing({ answer, churchId }: { answer: OwnAnswer; churchId: string }) {
  const t = useT();
  const leaders = useMyLeaders(churchId).data;
  const groupLeaderIds = leaders?.groupLeaders.map(({ userId }) => userId) ?? [];
  const names = leaders && readersOf(leaders, answer.shared ? answer.groupLeaderIds : groupLeaderIds);
  // Sharing is offered only where its readers can be named. It can always be taken back.
  if (!names && !answer.shared) return <Private />;
  return (
    <View className="overflow-hidden rounded-card border border-line">
      <ToggleRow
        icon={answer.shared ? Users : Lock}
        title={t('answers.share')}
        detail={names && t(answer.shared ? 'answers.sharedWith' : 'answers.wouldShareWith', { names })}
        value={answer.shared}
        onChange={(shared) => (shared ? answer.share(groupLeaderIds) : answer.unshare())}
      />
    </View>
  );
}

/** A box that saves as it is typed in. With a `churchId`, its text can be shared with that church's leaders. */
export function AnswerBox({ churchId, ...place }: AnswerPlace & { churchId?: string | null }) {
  const t = useT();
  const answer = useAnswer(place);
  const online = useConnection((connection) => connection.online);
  const { text, status, earlierPrompt } = answer;

  function problem() {
    if (text.length > MAX_ANSWER_LENGTH && characterCount(text) > MAX_ANSWER_LENGTH)
      return t('fields.answer.tooLong', { max: MAX_ANSWER_LENGTH });
    return status === 'failed' ? t('answers.status.failed') : undefined;
  }

  const error = problem();
  return (
    <View className="gap-4">
      {earlierPrompt ? <Notice message={t('answers.reworded', { prompt: earlierPrompt })} /> : null}
      <TextField
        label={t(place.question ? 'answers.yourAnswer' : 'answers.yourNote')}
        multiline
        className="!min-h-44"
        value={text}
        onChangeText={answer.type}
        onBlur={() => void answer.flush()}
        error={error}
        hint={error ? undefined : t(`answers.status.${status === 'unsent' && !online ? 'onDevice' : status}`)}
      />
      {churchId ? <Sharing answer={answer} churchId={churchId} /> : <Private />}
    </View>
  );
}

/** Whether a question has an answer, and who can read it. */
export function AnswerMark(place: AnswerPlace) {
  const t = useT();
  const { text, shared } = useAnswer(place);
  if (!text) return <NoAnswerMark />;
  return (
    <Remark
      icon={shared ? Users : Lock}
      tone="accent"
      text={t(`answers.marks.${shared ? 'shared' : 'private'}`)}
    />
  );
}

export function NoAnswerMark() {
  const t = useT();
  return <Remark icon={CircleDashed} tone="quiet" text={t('answers.marks.optional')} />;
}
