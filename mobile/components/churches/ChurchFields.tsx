import { zodResolver } from '@hookform/resolvers/zod';
import { type Church, churchFields } from '@pathlamp/domain/churches';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';

export function useChurchForm(saved?: Church) {
  return useForm({
    resolver: zodResolver(churchFields),
    defaultValues: { name: '', city: '' },
    values: saved && { name: saved.name, city: saved.city },
    // Another admin's change fills in only the fields that haven't been typed in.
    resetOptions: { keepDirtyValues: true },
  });
}

export function ChurchFields({
  form,
  onSubmit,
}: {
  form: ReturnType<typeof useChurchForm>;
  onSubmit: () => void;
}) {
  const t = useT();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('churches.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormField
        control={form.control}
        name="city"
        label={t('churches.city')}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
