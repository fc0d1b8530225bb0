import { zodResolver } from '@hookform/resolvers/zod';
import { ABUSE_REASONS, type AbuseReportFields, abuseReportFields } from '@pathlamp/domain/moderation';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

const reasonOptions = () =>
  ABUSE_REASONS.map((value) => ({ value, label: t(`moderation.abuseReport.reasons.${value}`) }));

/** Held outside the sheet, so that closing it by accident loses nothing. */
export function useAbuseReportForm() {
  return useForm({ resolver: zodResolver(abuseReportFields), defaultValues: { note: '' } });
}

interface AbuseReportFormProps<Subject> {
  form: ReturnType<typeof useAbuseReportForm>;
  subject: Subject;
  report: {
    mutate: (input: Subject & AbuseReportFields, options: { onSuccess: () => void }) => void;
    isPending: boolean;
    error: unknown;
  };
  onSent: () => void;
}

export function AbuseReportForm<Subject>({ form, subject, report, onSent }: AbuseReportFormProps<Subject>) {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  function onSuccess() {
    form.reset();
    onSent();
    toast(t('moderation.abuseReport.sent'));
  }

  return (
    <>
      <View className="gap-2">
        <Text variant="control" aria-hidden>
          {t('moderation.abuseReport.question')}
        </Text>
        <Chips
          label={t('moderation.abuseReport.question')}
          options={reasonOptions()}
          value={field.value}
          onChange={field.onChange}
        />
        {fieldState.error && (
          <Text role="alert" variant="meta" tone="danger">
            {t('moderation.errors.reason')}
          </Text>
        )}
      </View>
      <FormField
        control={form.control}
        name="note"
        label={t('moderation.abuseReport.note')}
        hint={t('moderation.abuseReport.privacy')}
        multiline
      />
      <SheetActions error={report.error}>
        <Button
          label={t('moderation.abuseReport.send')}
          busy={report.isPending}
          onPress={form.handleSubmit((fields) => report.mutate({ ...subject, ...fields }, { onSuccess }))}
        />
      </SheetActions>
    </>
  );
}
