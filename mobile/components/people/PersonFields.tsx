import { zodResolver } from '@hookform/resolvers/zod';
import { personFields } from '@pathlamp/domain/people';
import type { Identity } from '@pathlamp/domain/people/identity';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';

/** Fields that haven't been typed over follow the record, should someone else change it. */
export function usePersonForm({ name, email, phone }: Partial<Identity> = {}) {
  return useForm({
    resolver: zodResolver(personFields),
    values: { displayName: name ?? '', email: email ?? '', phone: phone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
}

interface PersonFieldsProps {
  form: ReturnType<typeof usePersonForm>;
  nameOnly?: boolean;
  onSubmit: () => unknown;
}

export function PersonFields({ form: { control }, nameOnly, onSubmit }: PersonFieldsProps) {
  const t = useT();
  // They are someone else's details, so the device must not offer the leader's own.
  const field = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    onSubmitEditing: () => void onSubmit(),
  } as const;
  return (
    <>
      <FormField {...field} name="displayName" label={t('people.name')} autoCapitalize="words" />
      {!nameOnly && (
        <>
          <FormField
            {...field}
            name="email"
            label={t('people.email')}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormField {...field} name="phone" label={t('churches.contact.phone')} inputMode="tel" />
        </>
      )}
    </>
  );
}
