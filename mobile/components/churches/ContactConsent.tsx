import { zodResolver } from '@hookform/resolvers/zod';
import { contactFields, type ContactSharing } from '@pathlamp/domain/churches';
import Eye from 'lucide-react-native/icons/eye';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useT } from '@/lib/i18n';

export function useContactForm(saved?: ContactSharing) {
  return useForm({
    resolver: zodResolver(contactFields),
    defaultValues: { sharesContact: false, phone: null },
    values: saved,
  });
}

/** Says what a church's leaders see, and asks whether they may get in touch. */
export function ContactConsent({ form }: { form: ReturnType<typeof useContactForm> }) {
  const t = useT();
  const { field } = useController({ control: form.control, name: 'sharesContact' });

  function change(shares: boolean) {
    field.onChange(shares);
    if (!shares) form.setValue('phone', null, { shouldValidate: true });
  }

  return (
    <View className="gap-1">
      <Notice icon={Eye} message={t('churches.contact.leadersSee')} />
      <View className="-mx-4">
        <ToggleRow
          title={t('churches.contact.share')}
          detail={t('churches.contact.shareHelp')}
          value={field.value}
          onChange={change}
        />
      </View>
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
