import type { LessonStop } from '@pathlamp/domain/tracking';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Scope } from '@/hooks/tracking/useTracking';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { LessonResponses } from './LessonResponses';

const SHOWN_AT_A_TIME = 30;

/** The lessons of a course that have questions, each unfolding to how people answered. */
export function CourseResponses({ scope, lessons }: { scope: Scope; lessons: LessonStop[] }) {
  const t = useT();
  const asking = lessons.filter(({ questionCount }) => questionCount > 0);
  const [openId, setOpenId] = useState(asking[0]?.id);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (asking.length === 0) return null;
  return (
    <Section title={t('questions.leaders.responses')} icon={MessageSquareQuote}>
      <RowGroup>
        {asking.slice(0, shown).map(({ id, position, title, questionCount }) => (
          <View key={id}>
            <Row
              title={title}
              detail={dotted(
                t('booklets.lesson', { position }),
                t('questions.count', { count: questionCount }),
              )}
              trailing={<Icon as={id === openId ? ChevronUp : ChevronDown} tone="quiet" size={18} />}
              aria-expanded={id === openId}
              onPress={() => setOpenId(id === openId ? undefined : id)}
            />
            {id === openId && <LessonResponses scope={scope} lessonId={id} />}
          </View>
        ))}
      </RowGroup>
      {asking.length > shown && (
        <Button
          label={t('common.showMore')}
          look="plain"
          compact
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
