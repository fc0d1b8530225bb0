import type { StoryEvent } from '@pathlamp/domain/story';
import type { Member } from '@pathlamp/domain/tracking';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { DeleteFollowUp, FollowUpNote } from '@/components/followUps/FollowUpNote';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { IconTile } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/client/useServices';
import { useTimeline } from '@/hooks/story/useStory';
import { dotted, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

const TILES = {
  joined: { icon: Church },
  joinedGroup: { icon: Users },
  started: { icon: BookOpen },
  attended: { icon: ClipboardCheck },
  asked: { icon: MessageCircle },
  followedUp: { icon: NotebookPen },
  finished: { icon: Award, tone: 'gold-ink' },
  step: { icon: Flag, tone: 'gold-ink' },
} as const;

function describe(event: StoryEvent, { joined }: Member): [title: string, detail?: string | null] {
  switch (event.kind) {
    case 'joined':
      return [t(joined ? 'story.joined' : 'story.added')];
    case 'attended':
      return [
        event.groupName ? t('story.attendedGroup', { group: event.groupName }) : t('story.attended'),
        event.title,
      ];
    case 'step':
      return [event.title, event.markedBy && t('story.tickedBy', { name: event.markedBy })];
    case 'followedUp':
      return [t('story.followedUp'), event.followUp.leaderName ?? t('followUps.formerLeader')];
    default:
      return [t(`story.${event.kind}`, { title: event.title })];
  }
}

function Entry({ event, member, inForce }: { event: StoryEvent; member: Member; inForce: boolean }) {
  const [title, detail] = describe(event, member);
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <IconTile {...TILES[event.kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="control" className="pr-6">
          {title}
        </Text>
        <Text variant="meta" className="pr-6">
          {dotted(shortDay(event.kind === 'attended' ? event.heldOn : event.at), detail)}
        </Text>
        {event.kind === 'asked' && (
          <Text variant="small" tone="soft" numberOfLines={2}>
            {t('story.quoted', { text: event.text })}
          </Text>
        )}
        {event.kind === 'followedUp' && (
          <FollowUpNote followUp={event.followUp} checkAgainOn={inForce ? member.checkAgainOn : null} />
        )}
      </View>
      {event.kind === 'followedUp' && <DeleteFollowUp followUp={event.followUp} />}
    </View>
  );
}

/** All that has happened to a member, newest first. */
export function MemberTimeline({ churchId, member }: { churchId: string; member: Member }) {
  const t = useT();
  const timeline = useTimeline(churchId, member.userId);
  const own = useClient().userId === member.userId;
  // Only the latest follow-up's day is still in force.
  const latest = timeline.data?.find(({ kind }) => kind === 'followedUp');
  return (
    <Section title={t('story.title')} icon={History}>
      <Loaded query={timeline} skeletonCards={1}>
        {(events) => (
          <RowGroup>
            {events.map((event) => (
              <Entry key={event.id} event={event} member={member} inForce={event === latest} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <ShowMore query={timeline} />
      {own && <Text variant="meta">{t('followUps.own')}</Text>}
    </Section>
  );
}
