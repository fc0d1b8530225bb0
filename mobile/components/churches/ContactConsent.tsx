import { zodResolver } from '@hookform/resolvers/zod';
import { contactFields, type ContactSharing } from '@pathlamp/domain/churches';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useT } from '@/lib/i18n';

/** Neither answer is chosen for someone who has never given one. */
export function useContactForm(saved?: ContactSharing) {
  return useForm({
    resolver: zodResolver(contactFields),
    defaultValues: { phone: null },
    values: saved,
  });
}

/** Says what a church's leaders see, and asks whether they may get in touch. */
export function ContactConsent({ form }: { form: ReturnType<typeof useContactForm> }) {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name: 'sharesContact' });
  const error = fieldState.error && t('churches.errors.sharesContact');
  useAnnouncement(error);

  // No sends no number, but a slip of the finger must not lose the one that was typed.
  const [setAside, setSetAside] = useState<string | null>(null);

  function change(shares: boolean) {
    if (shares === field.value) return;
    field.onChange(shares);
    setSetAside(form.getValues('phone') ?? null);
    form.setValue('phone', shares ? setAside : null, { shouldValidate: !shares });
  }

  return (
    <View className="gap-3">
      <Notice icon={Eye} message={t('churches.contact.leadersSee')} />
      <View className="gap-0.5">
        <Text variant="strong">{t('churches.contact.question')}</Text>
        <Text variant="meta">{t('churches.contact.shareHelp')}</Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('churches.contact.question')}
        className="flex-row flex-wrap gap-2"
      >
        {[true, false].map((shares) => (
          <View key={String(shares)} className="grow basis-[6.5rem]">
            <ChoiceCard
              title={t(shares ? 'churches.contact.yes' : 'churches.contact.no')}
              chosen={field.value === shares}
              onPress={() => change(shares)}
            />
          </View>
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="meta" tone="danger">
          {error}
        </Text>
      ) : null}
      {field.value && (
        <FormField
          control={form.control}
          name="phone"
          label={t('churches.contact.phone')}
          hint={t('churches.contact.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </View>
  );
}
