import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useT } from '@/lib/i18n';
import { OF_THE_MOMENT } from '@/lib/lastHome';
import { messageOf } from '@/services/api/errors';
import { useConnection } from '@/stores/connection';
import { Icon } from './Icon';
import { Ornament } from './Ornament';
import { Text } from './Text';

const GROUNDS = {
  danger: 'bg-danger-wash',
  idle: 'bg-idle-wash',
  steady: 'bg-steady-wash',
  done: 'bg-done-wash',
};

interface NoticeProps {
  tone?: keyof typeof GROUNDS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'steady', icon, title, message, children }: NoticeProps) {
  useAnnouncement(tone === 'danger' && message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      {...(tone === 'idle' && OF_THE_MOMENT)}
      className={clsx('flex-row gap-2.5 rounded-input p-3', GROUNDS[tone])}
    >
      <Ornament>
        <Icon as={icon ?? (tone === 'danger' ? CircleAlert : Info)} tone={tone} />
      </Ornament>
      <View className="flex-1">
        {title ? (
          <Text variant="control" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
        {children ? <View className="flex-row flex-wrap gap-x-5">{children}</View> : null}
      </View>
    </View>
  );
}

/** Why an action failed. It draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={messageOf(error)} /> : null;
}

/** Says what being offline means for this screen. It draws nothing online. */
export function OfflineNotice({ message }: { message: string }) {
  const t = useT();
  const online = useConnection((connection) => connection.online);
  return online ? null : <Notice tone="idle" icon={WifiOff} title={t('common.offline')} message={message} />;
}
