import { type FollowUp, mayDelete } from '@pathlamp/domain/followUps';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/accounts/useMe';
import { useDeleteFollowUp } from '@/hooks/followUps/useFollowUps';
import { shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** In the corner of a follow-up, for those who may delete it. */
export function DeleteFollowUp({ followUp }: { followUp: FollowUp }) {
  const { id, churchId, memberId } = followUp;
  const church = useMembership(churchId);
  const t = useT();
  const [asking, setAsking] = useState(false);
  const erase = useDeleteFollowUp();
  const close = () => setAsking(false);
  if (!church || !mayDelete(followUp, church)) return null;
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('followUps.delete')}
        tone="quiet"
        className="absolute right-1 top-1"
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        onClose={close}
        title={t('followUps.deleteQuestion')}
        message={t('followUps.deleteHelp')}
        confirmLabel={t('followUps.deleteConfirm')}
        destructive
        busy={erase.isPending}
        error={erase.error}
        onConfirm={() => erase.mutate({ churchId, userId: memberId, followUpId: id }, { onSuccess: close })}
      />
    </>
  );
}

/** What was noted, and what has come of it. */
export function FollowUpNote({
  followUp: { note, resumed },
  checkAgainOn,
}: {
  followUp: FollowUp;
  checkAgainOn: string | null;
}) {
  const t = useT();
  return (
    <View className="mt-1 gap-1">
      <Text selectable tone={note ? 'ink' : 'soft'}>
        {note || t('followUps.noNote')}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        {resumed ? (
          <Remark icon={TrendingUp} tone="done" text={t('followUps.resumed')} />
        ) : (
          <Remark icon={Hourglass} tone="quiet" text={t('followUps.notResumed')} />
        )}
        {checkAgainOn ? (
          <Remark
            icon={BellRing}
            tone="gold-ink"
            text={t('followUps.checkOn', { day: shortDay(checkAgainOn) })}
          />
        ) : null}
      </View>
    </View>
  );
}
