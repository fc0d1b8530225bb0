import type { TestResult } from '@pathlamp/domain/questions';
import type { Member } from '@pathlamp/domain/tracking';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { PagedSection } from '@/components/tracking/PagedSection';
import { Remark } from '@/components/tracking/Remark';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useChurchTests, useMemberAnswers, useMemberResults } from '@/hooks/questions/useMemberWork';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { PaperResultButton } from './PaperResultButton';

function Result({ result }: { result: TestResult }) {
  const t = useT();
  const { right, total, passed, failures } = result;
  return (
    <View className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="strong">{result.lessonTitle}</Text>
        <Badge
          label={t(passed ? 'questions.leaders.passed' : 'questions.leaders.notYet')}
          look={passed ? 'done' : 'idle'}
        />
      </View>
      <Text variant="small">
        {dotted(
          t('questions.leaders.score', { right, total }),
          failures > 0 && t('questions.leaders.failures', { count: failures }),
          result.onPaper && t('questions.leaders.onPaper'),
        )}
      </Text>
      <Text variant="meta">{dotted(result.courseTitle, shortDay(result.madeAt))}</Text>
      {!passed &&
        result.missed.map((prompt, index) => (
          <Remark key={index} icon={X} tone="soft" text={t('questions.leaders.missed', { prompt })} />
        ))}
    </View>
  );
}

/** A member's test results, and the answers that they have shared. */
export function MemberWork({ churchId, member }: { churchId: string; member: Member }) {
  const t = useT();
  const key = { churchId, userId: member.userId };
  const tests = useChurchTests(churchId, !member.joined);
  const takesPaper = !member.joined && Boolean(tests.data?.length);
  return (
    <>
      <PagedSection
        title={t('questions.leaders.tests')}
        icon={ClipboardCheck}
        query={useMemberResults(key)}
        footer={takesPaper && <PaperResultButton key={member.userId} person={member} tests={tests} />}
      >
        {(result) => <Result key={result.lessonId} result={result} />}
      </PagedSection>
      <PagedSection
        title={t('questions.leaders.shared')}
        icon={MessageSquareQuote}
        query={useMemberAnswers(key)}
      >
        {(answer) => (
          <View key={answer.id} className="gap-1 p-4">
            <Text variant="meta">
              {dotted(answer.lessonTitle, answer.courseTitle, shortDay(answer.updatedAt))}
            </Text>
            <Text variant="strong">{answer.prompt}</Text>
            <Text selectable>{answer.text}</Text>
          </View>
        )}
      </PagedSection>
    </>
  );
}
