import { zodResolver } from '@hookform/resolvers/zod';
import { REPORT_REASONS, type ReportFields, reportFields } from '@pathlamp/domain/moderation';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { toast } from '@/lib/toast';
import { t } from '@/locales';

const REASONS = REPORT_REASONS.map((value) => ({ value, label: t(`marketplace.report.reasons.${value}`) }));

/** Held outside the sheet, so that closing it by accident loses nothing. */
export function useReportForm() {
  return useForm({ resolver: zodResolver(reportFields), defaultValues: { note: '' } });
}

interface ReportFormProps<Subject> {
  form: ReturnType<typeof useReportForm>;
  subject: Subject;
  report: {
    mutate: (input: Subject & ReportFields, options: { onSuccess: () => void }) => void;
    isPending: boolean;
    error: unknown;
  };
  onSent: () => void;
}

export function ReportForm<Subject>({ form, subject, report, onSent }: ReportFormProps<Subject>) {
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  function onSuccess() {
    form.reset();
    onSent();
    toast(t('marketplace.report.sent'));
  }

  return (
    <>
      <View className="gap-2">
        <Text variant="control" aria-hidden>
          {t('marketplace.report.question')}
        </Text>
        <Chips
          label={t('marketplace.report.question')}
          options={REASONS}
          value={field.value}
          onChange={field.onChange}
        />
        {fieldState.error && (
          <Text role="alert" variant="meta" tone="danger">
            {fieldState.error.message}
          </Text>
        )}
      </View>
      <FormField
        control={form.control}
        name="note"
        label={t('marketplace.report.note')}
        hint={t('marketplace.report.privacy')}
        multiline
      />
      <ErrorNotice error={report.error} />
      <Button
        label={t('marketplace.report.send')}
        busy={report.isPending}
        onPress={form.handleSubmit((fields) => report.mutate({ ...subject, ...fields }, { onSuccess }))}
      />
    </>
  );
}
