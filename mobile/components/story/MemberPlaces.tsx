import { type MyPathway, nextStep } from '@pathlamp/domain/pathways';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { openGroupPage } from '@/components/groupWeek/navigation';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { useMemberStepToggles, usePlaces } from '@/hooks/story/useStory';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

function Steps({ pathway, userId }: { pathway: MyPathway; userId: string }) {
  const t = useT();
  const toggle = useMemberStepToggles(pathway.id, userId);
  return pathway.steps.map(({ id, title, courseId, done }) =>
    courseId ? (
      <Row
        key={id}
        title={title}
        detail={t(done ? 'story.courseDone' : 'story.courseOpen')}
        trailing={done && <Icon as={CircleCheck} tone="done" size={22} />}
      />
    ) : (
      <ChoiceRow key={id} multiple title={title} detail={t('story.tickHelp')} {...toggle(id, done)} />
    ),
  );
}

/** A member's groups, and where they stand on each pathway. It draws nothing if they have neither. */
export function MemberPlaces({ churchId, userId }: { churchId: string; userId: string }) {
  const t = useT();
  const { groups = [], pathways = [] } = usePlaces(churchId, userId).data ?? {};
  if (groups.length + pathways.length === 0) return null;

  function standing(pathway: MyPathway) {
    const { steps, optional } = pathway;
    const next = nextStep(pathway);
    return dotted(
      optional && t('assignments.optional'),
      next
        ? t('story.nextStep', { position: steps.indexOf(next) + 1, total: steps.length, title: next.title })
        : t('story.pathwayDone'),
    );
  }

  return (
    <Section title={t('story.places')} icon={Route}>
      <RowGroup>
        {groups.map(({ id, name, leads }) => (
          <Row
            key={id}
            icon={Users}
            title={name}
            detail={leads ? t('groups.leader') : null}
            onPress={() => openGroupPage({ id, churchId })}
          />
        ))}
        {pathways.map((pathway) => (
          <UnfoldingRow
            key={pathway.id}
            icon={Route}
            tone="gold-ink"
            title={pathway.title}
            detail={standing(pathway)}
          >
            <Steps pathway={pathway} userId={userId} />
          </UnfoldingRow>
        ))}
      </RowGroup>
    </Section>
  );
}
