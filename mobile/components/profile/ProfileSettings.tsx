import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserCog from 'lucide-react-native/icons/user-cog';
import { DraftsRow } from '@/components/editor/drafts/DraftsRow';
import { InstallRow } from '@/components/install/InstallRow';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useMe, useUpdateMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { SignOutRow } from './SignOutRow';

function NameSwitch() {
  const t = useT();
  const { user } = useMe();
  const updateMe = useUpdateMe();
  return (
    <ToggleRow
      icon={Globe}
      title={t('leaderboard.name.switch')}
      detail={t(user.answeredAboutName ? 'leaderboard.name.switchHelp' : 'leaderboard.name.unanswered')}
      value={updateMe.isPending ? updateMe.variables.showsNameGlobally === true : user.showsNameGlobally}
      onChange={(showsNameGlobally) =>
        updateMe.mutate({ showsNameGlobally }, { onError: (error) => toast(messageOf(error), 'error') })
      }
    />
  );
}

const open = (href: string) => () => router.navigate(href);

export function ProfileSettings() {
  const t = useT();
  return (
    <Section title={t('profile.settings')} icon={Settings}>
      <InstallRow />
      <DraftsRow />
      <RowGroup>
        <Row
          icon={UserCog}
          title={t('profile.account')}
          detail={t('profile.accountHelp')}
          onPress={open('/account')}
        />
        <Row
          icon={Bell}
          title={t('reminders.title')}
          detail={t('reminders.rowHelp')}
          onPress={open('/reminders')}
        />
        <Row
          icon={StickyNote}
          title={t('answers.notes.title')}
          detail={t('answers.notes.help')}
          onPress={open('/notes')}
        />
        <Row
          icon={NotebookPen}
          title={t('profile.myCourses')}
          detail={t('profile.myCoursesHelp')}
          onPress={open('/editor')}
        />
        <Row
          icon={Download}
          title={t('offline.downloads')}
          detail={t('offline.downloadsHelp')}
          onPress={open('/downloads')}
        />
      </RowGroup>
      <RowGroup>
        <NameSwitch />
        <Row icon={Ban} title={t('profile.blocked')} onPress={open('/blocked')} />
        <Row icon={ShieldCheck} title={t('profile.privacy')} onPress={open('/account/privacy')} />
        <Row icon={ScrollText} title={t('profile.terms')} onPress={open('/account/terms')} />
      </RowGroup>
      <SignOutRow />
    </Section>
  );
}
