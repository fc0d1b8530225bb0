import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageCircleReply from 'lucide-react-native/icons/message-circle-reply';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AnswerBox } from '@/components/answers/AnswerBox';
import { AskMyLeader } from '@/components/asks/AskMyLeader';
import { CourseBookletRow, LessonBookletRow } from '@/components/booklets/BookletControls';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useOwnAsks } from '@/hooks/asks/useAsks';
import type { Visit } from '@/hooks/progress/useLessonTracker';
import { useT } from '@/lib/i18n';

const TITLES = { menu: 'player.menu', note: 'answers.myNote', asks: 'asks.title' } as const;
type MenuPage = keyof typeof TITLES;

/** What the link to a lesson asked to see: its note, its replies or one question. It applies once. */
export function useLinkedPart(lessonId: string) {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [link, setLink] = useState({ lessonId, show });
  if (link.lessonId !== lessonId) setLink({ lessonId, show });
  const linked = link.show;
  useEffect(() => {
    if (show) router.setParams({ show: undefined });
  }, [show]);
  return linked === 'note' || linked === 'asks' ? { page: linked as MenuPage } : { step: linked };
}

interface LessonMenuProps extends Visit {
  page: MenuPage | undefined;
  onChange: (page: MenuPage | undefined) => void;
}

/** The player's one menu, and the pages that it leads to. */
export function LessonMenu({ course, lesson, preview, page, onChange }: LessonMenuProps) {
  const t = useT();
  const churchId = preview ? null : course.enrollment?.churchId;
  const replied = useOwnAsks(lesson.id, Boolean(churchId)).filter(({ reply }) => reply);
  const close = () => onChange(undefined);
  return (
    <>
      {churchId && replied.length > 0 ? (
        <View className="bg-gold-wash px-5">
          <Button
            label={t('asks.readReply')}
            icon={MessageCircleReply}
            look="plain"
            compact
            onPress={() => onChange('asks')}
          />
        </View>
      ) : null}
      <Sheet open={page !== undefined} title={t(TITLES[page ?? 'menu'])} onClose={close}>
        {page === 'menu' && (
          <RowGroup className="border border-line">
            {!preview && (
              <Row
                icon={StickyNote}
                title={t('answers.myNote')}
                detail={t('answers.private')}
                onPress={() => onChange('note')}
              />
            )}
            {churchId ? (
              <Row
                icon={MessageCircleQuestionMark}
                title={t('asks.title')}
                detail={t('asks.help')}
                onPress={() => onChange('asks')}
              />
            ) : null}
            <LessonBookletRow course={course} lesson={lesson} />
            {course.lessons.length > 1 && <CourseBookletRow course={course} />}
          </RowGroup>
        )}
        {page === 'note' && (
          <>
            <AnswerBox lesson={lesson} />
            <SheetActions>
              <Button label={t('answers.done')} onPress={close} />
            </SheetActions>
          </>
        )}
        {page === 'asks' && churchId ? <AskMyLeader lesson={lesson} churchId={churchId} /> : null}
      </Sheet>
    </>
  );
}
