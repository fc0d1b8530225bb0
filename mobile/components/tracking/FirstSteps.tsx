import { type Dashboard, headcount, type Member } from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { InviteCard } from '@/components/churches/InviteCard';
import { Cover } from '@/components/courses/Cover';
import { InviteEveryoneButton } from '@/components/invitations/InviteManySheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Ornament } from '@/components/ui/Ornament';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/accounts/useMe';
import { useChurch } from '@/hooks/churches/useChurches';
import { useClient } from '@/hooks/client/useServices';
import { useEditableCourses } from '@/hooks/editor/useEditor';
import { useMemberTotal } from '@/hooks/tracking/useTracking';
import { useIsWide, useRoom } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { openMembers } from './navigation';

const STEPS_ABREAST_FROM = 900;

const hasPeople = (dashboard: Dashboard) => headcount(dashboard.members) > 1 || dashboard.notJoined > 0;

/** A church with nobody but its founder and no course, and so nothing to count or export. */
export const isUntouched = (dashboard: Dashboard) => !hasPeople(dashboard) && dashboard.courses.length === 0;

/** Whether anyone else has an account here. The totals mix in some who have none, so they don't always tell. */
function useAnyoneJoined(churchId: string, dashboard: Dashboard, listed: Member[] | undefined) {
  const { userId } = useClient();
  const counted = headcount(dashboard.members);
  const evident =
    counted - dashboard.notJoined > 1 || listed?.some((each) => each.joined && each.userId !== userId);
  const joined = useMemberTotal({ churchId, joined: 'true' }, evident === false && counted > 1);
  return counted > 1 && (evident || (joined === undefined ? undefined : joined > 1));
}

interface StepProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  done: boolean;
  /** The first that is left to do. */
  next: boolean;
  onPress: () => void;
}

function Step({ icon, title, detail, done, next, onPress }: StepProps) {
  const t = useT();
  const [ground, tone] = next ? (['bg-gold', 'night'] as const) : (['bg-accent-wash', 'accent'] as const);
  return (
    <Row
      className="grow"
      title={title}
      detail={done ? t('tracking.statuses.done') : detail}
      highlighted={next}
      leading={
        <Ornament
          className={clsx('h-11 w-11 items-center justify-center rounded-full', done ? 'bg-done' : ground)}
        >
          {done ? <Icon as={Check} tone="card" weight={3} /> : <Icon as={icon} tone={tone} />}
        </Ornament>
      }
      onPress={onPress}
    />
  );
}

/** Leads on to a course that was begun, which Lead doesn't list until it is published. */
function UnpublishedStep({ churchId, ...step }: StepProps & { churchId: string }) {
  const t = useT();
  const draft = useEditableCourses({ churchId }).data?.find(({ archived }) => !archived);
  if (!draft) return <Step {...step} />;
  return (
    <Step
      {...step}
      detail={t('tracking.start.publish', { title: draft.title })}
      onPress={() => router.navigate(`/editor/${draft.id}`)}
    />
  );
}

/** A name alone never claims a record, so those who are listed already are steered to links of their own. */
function OwnLinks({ churchId, onLeave }: { churchId: string; onLeave: () => void }) {
  const t = useT();
  function seePeople() {
    onLeave();
    openMembers({ churchId, joined: 'false' });
  }
  return (
    <View className="gap-2">
      <Text variant="small" tone="soft" className="mb-2">
        {t('people.ownLinks')}
      </Text>
      <InviteEveryoneButton churchId={churchId} />
      <Button label={t('roster.seePeople')} look="plain" compact onPress={seePeople} />
    </View>
  );
}

function Invitation({ churchId }: { churchId: string }) {
  const logo = useMembership(churchId)?.churchLogo;
  const church = useChurch(churchId);
  return (
    <Loaded query={church} skeletonCards={1}>
      {({ name, inviteCode }) => (
        <InviteCard churchName={name} logo={logo} inviteCode={inviteCode} source={church} />
      )}
    </Loaded>
  );
}

function Welcome({ churchId }: { churchId: string }) {
  const t = useT();
  const wide = useIsWide();
  return (
    <View className={clsx('border-b border-line', wide && 'flex-row-reverse')}>
      <Ornament className={wide ? 'min-h-44 flex-1' : 'h-28'}>
        <Cover course={{ id: churchId, topic: 'foundations', coverKey: null }} size="hero" />
      </Ornament>
      <View className={clsx('justify-center gap-1', wide ? 'flex-1 p-6' : 'p-4')}>
        <Text variant={wide ? 'hero' : 'heading'}>{t('tracking.start.welcome')}</Text>
        <Text tone="soft">{t('tracking.start.welcomeHelp')}</Text>
      </View>
    </View>
  );
}

interface FirstStepsProps {
  churchId: string;
  dashboard: Dashboard;
  /** The head of the member list. */
  members: Member[] | undefined;
}

/** Three steps that tick themselves off, and go once all are done. */
export function FirstSteps({ churchId, dashboard, members }: FirstStepsProps) {
  const t = useT();
  const abreast = useRoom() >= STEPS_ABREAST_FROM;
  const hidden = usePreferences(({ firstStepsHidden }) => firstStepsHidden);
  const [inviting, setInviting] = useState(false);
  const joined = useAnyoneJoined(churchId, dashboard, members);
  const done = [hasPeople(dashboard), dashboard.courses.length > 0, joined !== false];
  const next = done.indexOf(false);
  const step = (index: number) => ({ done: Boolean(done[index]), next: index === next });
  const course = {
    ...step(1),
    icon: BookPlus,
    title: t('tracking.start.course'),
    detail: t('tracking.start.courseHelp'),
    onPress: () => router.navigate(`/editor/new?churchId=${churchId}`),
  };
  const steps = [
    <Step
      key="people"
      {...step(0)}
      icon={UserPlus}
      title={t('tracking.start.people')}
      detail={t('tracking.start.peopleHelp')}
      onPress={() => router.navigate('/lead/people')}
    />,
    course.done ? (
      <Step key="course" {...course} />
    ) : (
      <UnpublishedStep key="course" {...course} churchId={churchId} />
    ),
    <Step
      key="invite"
      {...step(2)}
      done={joined === true}
      icon={QrCode}
      title={t('tracking.start.invite')}
      detail={t('tracking.start.inviteHelp')}
      onPress={() => setInviting(true)}
    />,
  ];
  const untouched = isUntouched(dashboard);
  const hide = (
    <Button
      label={t('tracking.start.hide')}
      aria-label={t('tracking.start.hideSteps')}
      look="plain"
      compact
      onPress={() => setPreferences({ firstStepsHidden: [...hidden, churchId] })}
    />
  );

  return (
    <>
      {next >= 0 && (untouched || !hidden.includes(churchId)) && (
        <Section title={t('tracking.start.title')} icon={Footprints} action={!untouched && hide}>
          <Card>
            {untouched && <Welcome churchId={churchId} />}
            <View className={clsx('gap-px bg-line', abreast && 'flex-row')}>
              {steps.map((each) => (
                <View key={each.key} className={clsx('bg-card', abreast && 'flex-1')}>
                  {each}
                </View>
              ))}
            </View>
          </Card>
        </Section>
      )}
      {/* It stays open when the first person joins, since its code may be on a projector. */}
      <Sheet open={inviting} title={t('tracking.start.invite')} onClose={() => setInviting(false)}>
        {dashboard.notJoined > 0 && <OwnLinks churchId={churchId} onLeave={() => setInviting(false)} />}
        <Invitation churchId={churchId} />
      </Sheet>
    </>
  );
}
