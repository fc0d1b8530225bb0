import type { Member } from '@pathlamp/domain/tracking';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { Remark } from '@/components/tracking/Remark';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';

/** A member's waiting question, under their name in a list. `brief` leaves its words out. */
export function WaitingAsk({ ask, brief }: Pick<Member, 'ask'> & { brief?: boolean }) {
  const t = useT();
  if (!ask) return null;
  return (
    <>
      <Remark
        icon={MessageCircleQuestionMark}
        tone="gold-ink"
        text={t('asks.leaders.askedIn', { title: ask.lessonTitle ?? ask.courseTitle })}
      />
      {!brief && (
        <Text variant="small" numberOfLines={2}>
          {ask.text}
        </Text>
      )}
    </>
  );
}
