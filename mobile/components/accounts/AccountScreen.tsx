import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { LanguagePicker } from '@/components/languages/LanguagePicker';
import { RowGroup } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccountDetails } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { AppearancePicker } from './AppearancePicker';
import { DownloadDataRow } from './DownloadDataRow';
import { OwnNameSheet } from './OwnNameSheet';
import { SignInMethods } from './SignInMethods';
import { VerifyEmailNotice } from './VerifyEmailNotice';

export function AccountScreen() {
  const t = useT();
  const { displayName, email } = useMe().user;
  const [renaming, setRenaming] = useState(false);
  return (
    <Screen title={t('accounts.title')} parent="/profile" broad>
      <OfflineNotice message={t('accounts.offline')} />
      <Columns>
        <Column>
          <Section title={t('accounts.details')} icon={User}>
            <RowGroup>
              <Row
                icon={User}
                title={t('accounts.name.row')}
                detail={displayName}
                onPress={() => setRenaming(true)}
              />
              <Row
                icon={Mail}
                title={t('auth.email')}
                detail={email ?? t('accounts.email.none')}
                onPress={() => router.navigate('/account/email')}
              />
            </RowGroup>
            <VerifyEmailNotice />
          </Section>
          <Section title={t('languages.title')} icon={Languages}>
            <LanguagePicker />
          </Section>
          <Section title={t('accounts.security')} icon={LockKeyhole}>
            <Loaded query={useAccountDetails()} skeletonCards={1}>
              {(details) => <SignInMethods {...details} />}
            </Loaded>
          </Section>
        </Column>
        <Column>
          <Section title={t('accounts.appearance.title')} icon={SunMoon}>
            <AppearancePicker />
          </Section>
          <Section title={t('accounts.data.title')} icon={Database}>
            <RowGroup>
              <DownloadDataRow />
              <Row
                icon={Trash}
                tone="danger"
                title={t('accounts.deletion.title')}
                onPress={() => router.navigate('/account/delete')}
              />
            </RowGroup>
          </Section>
        </Column>
      </Columns>
      <OwnNameSheet
        open={renaming}
        title={t('accounts.name.change')}
        offlineMessage={t('accounts.needsConnection')}
        onClose={() => setRenaming(false)}
      />
    </Screen>
  );
}
