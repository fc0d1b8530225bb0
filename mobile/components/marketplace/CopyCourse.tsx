import { leads } from '@pathlamp/domain/churches';
import type { Course } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useMe, useSelectChurch, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useCopyCourse, useEarlierCopy } from '@/hooks/marketplace/useMarketplace';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** Offered to someone who leads a church other than the course's own. */
export function CopyCourse({ course }: { course: Course }) {
  const t = useT();
  const churches = useMe().memberships.filter(
    ({ role, churchId }) => leads(role) && churchId !== course.churchId,
  );
  const [chosenId, setChosenId] = useState(useSelectedChurch()?.churchId);
  const [open, setOpen] = useState(false);
  const selectChurch = useSelectChurch();
  const copy = useCopyCourse();
  const target = churches.find(({ churchId }) => churchId === chosenId) ?? churches[0];
  const earlier = useEarlierCopy(course.id, target?.churchId);
  if (!target) return null;

  const openCopy = ({ id }: Course) => {
    setOpen(false);
    selectChurch(target.churchId);
    router.navigate(`/editor/${id}`);
  };
  const onSuccess = (made: Course) => {
    toast(t('marketplace.copy.done', { church: target.churchName }));
    openCopy(made);
  };

  return (
    <>
      <Button
        label={t('marketplace.copy.action')}
        icon={CopyPlus}
        look="secondary"
        compact
        className="grow"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('marketplace.copy.action')} onClose={() => setOpen(false)}>
        {churches.length > 1 && (
          <View role="radiogroup" aria-label={t('marketplace.copy.church')} className="gap-2">
            {churches.map(({ churchId, churchName }) => (
              <ChoiceCard
                key={churchId}
                icon={Church}
                title={churchName}
                chosen={churchId === target.churchId}
                onPress={() => setChosenId(churchId)}
              />
            ))}
          </View>
        )}
        <Text tone="soft">{t('marketplace.copy.help', { church: target.churchName })}</Text>
        <Text variant="meta">{t('marketplace.copy.terms')}</Text>
        {earlier && (
          <Notice
            message={t('marketplace.copy.already', { church: target.churchName, title: earlier.title })}
          />
        )}
        <SheetActions error={copy.error}>
          {earlier && <Button label={t('marketplace.copy.openExisting')} onPress={() => openCopy(earlier)} />}
          <Button
            label={t(earlier ? 'marketplace.copy.again' : 'marketplace.copy.confirm')}
            look={earlier ? 'secondary' : 'primary'}
            busy={copy.isPending}
            onPress={() => copy.mutate({ churchId: target.churchId, courseId: course.id }, { onSuccess })}
          />
        </SheetActions>
      </Sheet>
    </>
  );
}
