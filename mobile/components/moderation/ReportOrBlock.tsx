import type { Course } from '@pathlamp/domain/courses';
import { isBlockable } from '@pathlamp/domain/moderation';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/accounts/useMe';
import { useBlockAuthor, useReportCourse } from '@/hooks/moderation/useModeration';
import { t, useT } from '@/lib/i18n';
import { AbuseReportForm, useAbuseReportForm } from './AbuseReportForm';

const titles = () => ({
  menu: t('marketplace.more'),
  report: t('moderation.abuseReport.course'),
  block: t('moderation.blockAuthor.action'),
});

function BlockAuthor({ course, onDone }: { course: Course; onDone: () => void }) {
  const t = useT();
  const block = useBlockAuthor();
  const author = course.churchName;
  return (
    <>
      <Text tone="soft">
        {author ? t('moderation.blockAuthor.help', { author }) : t('moderation.blockAuthor.helpIndependent')}
      </Text>
      <SheetActions error={block.error}>
        <Button
          label={t('moderation.blockAuthor.confirm')}
          look="danger"
          busy={block.isPending}
          onPress={() => block.mutate({ courseId: course.id }, { onSuccess: onDone })}
        />
      </SheetActions>
    </>
  );
}

/** The steps share one sheet, because iOS can't open a second while the first is closing. */
export function ReportOrBlock({ course, blocked }: { course: Course; blocked: boolean }) {
  const t = useT();
  const { user, memberships } = useMe();
  const [step, setStep] = useState<keyof ReturnType<typeof titles>>();
  const form = useAbuseReportForm();
  const report = useReportCourse();
  const close = () => setStep(undefined);
  const firstStep = !blocked && isBlockable(course, user.id, memberships) ? 'menu' : 'report';
  return (
    <>
      <IconButton
        icon={Flag}
        label={titles()[firstStep]}
        tone="soft"
        className="-mr-2"
        onPress={() => setStep(firstStep)}
      />
      <Sheet open={Boolean(step)} title={titles()[step ?? firstStep]} onClose={close}>
        {step === 'menu' && (
          <View className="-mx-4">
            <Row
              icon={Flag}
              title={titles().report}
              detail={t('moderation.abuseReport.courseHelp')}
              onPress={() => setStep('report')}
            />
            <Row
              icon={Ban}
              tone="danger"
              title={titles().block}
              detail={t('moderation.blockAuthor.actionHelp')}
              onPress={() => setStep('block')}
            />
          </View>
        )}
        {step === 'report' && (
          <AbuseReportForm form={form} subject={{ courseId: course.id }} report={report} onSent={close} />
        )}
        {step === 'block' && <BlockAuthor course={course} onDone={close} />}
      </Sheet>
    </>
  );
}
