import { oversees } from '@pathlamp/domain/churches';
import { LEARNER_MAILS, type MailSettings } from '@pathlamp/domain/reminders';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useMe } from '@/hooks/accounts/useMe';
import { useChangeMailSettings, useMailSettings } from '@/hooks/reminders/useReminders';
import { useT } from '@/lib/i18n';
import { deviceReminders } from '@/services/reminders/deviceReminders';
import { DeviceReminder } from './DeviceReminder';
import { ReminderRows, sayIfFailed } from './ReminderRows';

function MailSwitches({ settings }: { settings: MailSettings }) {
  const t = useT();
  const { mutateAsync } = useChangeMailSettings();
  const leadsAnyone = useMe().memberships.some(oversees);
  const switchOf = (kind: Exclude<keyof MailSettings, 'reminder'>) => ({
    title: t(`reminders.mail.${kind}`),
    value: settings[kind],
    onChange: (on: boolean) => sayIfFailed(mutateAsync({ [kind]: on })),
  });
  return (
    <>
      <Section title={t('reminders.mail.title')} icon={Mail}>
        <RowGroup>
          {LEARNER_MAILS.map((kind) => (
            <ToggleRow key={kind} {...switchOf(kind)} />
          ))}
        </RowGroup>
        <Text variant="meta">{t('reminders.mail.help')}</Text>
      </Section>
      {leadsAnyone && (
        <Section title={t('reminders.mail.leading')} icon={Users}>
          <RowGroup>
            <ToggleRow {...switchOf('digest')} detail={t('reminders.mail.digestHelp')} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function RemindersScreen() {
  const t = useT();
  const settings = useMailSettings();
  const { mutateAsync } = useChangeMailSettings();
  const { email } = useMe().user;
  return (
    <Screen title={t('reminders.title')} parent="/profile">
      <OfflineNotice message={t('reminders.offline')} />
      {email ? (
        <VerifyEmailNotice reason="forMail" />
      ) : (
        <Notice icon={Mail} message={t('reminders.noAddress')} />
      )}
      <Section title={t('reminders.own.title')} icon={AlarmClock}>
        {deviceReminders && <DeviceReminder device={deviceReminders} />}
        {/* A phone shows one that was set in a browser, so that it can be turned off. */}
        {settings.data && (!deviceReminders || settings.data.reminder) && (
          <ReminderRows
            icon={Mail}
            title={t('reminders.own.mailSwitch')}
            detail={t('reminders.own.byMail')}
            reminder={settings.data.reminder}
            onChange={(reminder) => mutateAsync({ reminder })}
          />
        )}
      </Section>
      <Loaded query={settings} skeletonCards={2}>
        {(data) => <MailSwitches settings={data} />}
      </Loaded>
    </Screen>
  );
}
