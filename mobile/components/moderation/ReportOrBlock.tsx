import type { Course } from '@pathlamp/domain/courses';
import { isBlockable } from '@pathlamp/domain/moderation';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/me';
import { useBlockAuthor, useReportCourse } from '@/hooks/moderation';
import { t } from '@/locales';
import { ReportForm, useReportForm } from './ReportForm';

const TITLES = {
  menu: t('marketplace.more'),
  report: t('marketplace.report.course'),
  block: t('marketplace.block.action'),
};

function BlockAuthor({ course, onDone }: { course: Course; onDone: () => void }) {
  const block = useBlockAuthor();
  const author = course.churchName ?? t('marketplace.block.thisAuthor');
  return (
    <>
      <Text tone="soft">{t('marketplace.block.help', { author })}</Text>
      <ErrorNotice error={block.error} />
      <Button
        label={t('marketplace.block.confirm')}
        look="danger"
        busy={block.isPending}
        onPress={() => block.mutate({ courseId: course.id }, { onSuccess: onDone })}
      />
    </>
  );
}

/** The steps share one sheet, because iOS can't open a second while the first is closing. */
export function ReportOrBlock({ course, blocked }: { course: Course; blocked: boolean }) {
  const { user, memberships } = useMe();
  const [step, setStep] = useState<keyof typeof TITLES>();
  const form = useReportForm();
  const report = useReportCourse();
  const close = () => setStep(undefined);
  const firstStep = !blocked && isBlockable(course, user.id, memberships) ? 'menu' : 'report';
  return (
    <>
      <IconButton
        icon={Flag}
        label={TITLES[firstStep]}
        tone="soft"
        className="-mr-2"
        onPress={() => setStep(firstStep)}
      />
      <Sheet open={Boolean(step)} title={TITLES[step ?? firstStep]} onClose={close}>
        {step === 'menu' && (
          <View className="-mx-4">
            <Row
              icon={Flag}
              title={TITLES.report}
              detail={t('marketplace.report.courseHelp')}
              onPress={() => setStep('report')}
            />
            <Row
              icon={Ban}
              tone="danger"
              title={TITLES.block}
              detail={t('marketplace.block.actionHelp')}
              onPress={() => setStep('block')}
            />
          </View>
        )}
        {step === 'report' && (
          <ReportForm form={form} subject={{ courseId: course.id }} report={report} onSent={close} />
        )}
        {step === 'block' && <BlockAuthor course={course} onDone={close} />}
      </Sheet>
    </>
  );
}
