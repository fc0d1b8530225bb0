import type { MemberDetail } from '@pathlamp/domain/tracking';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useAssignToMember, usePlaces } from '@/hooks/story/useStory';
import { usePublishedCourses } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';

interface MemberProps {
  churchId: string;
  member: MemberDetail;
}

function Courses({
  churchId,
  member,
  stored,
  onClose,
}: MemberProps & { stored: string[]; onClose: () => void }) {
  const t = useT();
  const assign = useAssignToMember();
  const published = usePublishedCourses(churchId);
  const [alreadyTheirs] = useState(
    member.courses.flatMap(({ courseId }) => (stored.includes(courseId) ? [] : courseId)),
  );
  const offered = published.data?.filter(({ id }) => !alreadyTheirs.includes(id));
  return (
    <>
      <Text tone="soft">
        {offered?.length === 0
          ? t('story.nothingToAssign')
          : t('story.assignHelp', { name: member.displayName })}
      </Text>
      <Loaded query={{ ...published, data: offered }} skeletonCards={1}>
        {(courses) =>
          courses.length > 0 && (
            <RowGroup className="border border-line">
              {courses.map(({ id: courseId, title }) => (
                <ChoiceRow
                  key={courseId}
                  multiple
                  title={title}
                  chosen={stored.includes(courseId)}
                  onPress={() =>
                    assign.mutate({
                      churchId,
                      userId: member.userId,
                      courseId,
                      assigned: !stored.includes(courseId),
                    })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <SheetActions error={assign.error}>
        <Button label={t('groups.done')} busy={assign.isPending} onPress={onClose} />
      </SheetActions>
    </>
  );
}

/** Gives one member a course that isn't theirs through the church or a group. */
export function AssignCourseButton(props: MemberProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const places = usePlaces(props.churchId, props.member.userId);
  const close = () => setOpen(false);
  return (
    <>
      <Button label={t('story.assign')} icon={Plus} look="plain" compact onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('story.assign')} onClose={close}>
        <Loaded query={places} skeletonCards={1}>
          {({ assignedCourseIds }) => <Courses {...props} stored={assignedCourseIds} onClose={close} />}
        </Loaded>
      </Sheet>
    </>
  );
}
