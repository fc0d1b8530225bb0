import { zodResolver } from '@hookform/resolvers/zod';
import { churchesApi } from '@pathlamp/domain/churches';
import Church from 'lucide-react-native/icons/church';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { authFields } from '@/components/auth/fields';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ErrorNotice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import { useMe } from '@/hooks/accounts/useMe';
import { useCreateChurch, useJoinChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { deviceTimeZone } from '@/lib/timeZone';
import { ChurchFields, useChurchForm } from './ChurchFields';
import { ContactConsent, useContactForm } from './ContactConsent';

export function useChurchChoice(firstWay?: 'join' | 'create') {
  const [way, setWay] = useState(firstWay);
  const joinForm = useForm({ resolver: zodResolver(churchesApi.join.input), defaultValues: { code: '' } });
  const createForm = useChurchForm();
  const contactForm = useContactForm();
  const join = useJoinChurch();
  const create = useCreateChurch();

  /** Whoever has created a church goes on to Lead, which `onDone` is told. */
  function submit(onDone: (next?: '/lead') => void) {
    const onSuccess = () => onDone();
    const joinWith = ({ code }: { code: string }) =>
      contactForm.handleSubmit((contact) => join.mutate({ code, ...contact }, { onSuccess }))();
    if (way === 'join') void joinForm.handleSubmit(joinWith)();
    if (way === 'create')
      void createForm.handleSubmit((input) =>
        // Having a church can close the form, and `mutate` would then call nobody. The form shows a failure.
        create.mutateAsync({ ...input, timeZone: deviceTimeZone() }).then(
          () => onDone('/lead'),
          () => undefined,
        ),
      )();
  }

  return {
    way,
    setWay,
    joinForm,
    contactForm,
    createForm,
    join,
    create,
    submit,
    busy: join.isPending || create.isPending,
  };
}

interface ChurchChoiceProps {
  choice: ReturnType<typeof useChurchChoice>;
  onSubmit: () => void;
}

export function ChurchChoice({ choice, onSubmit }: ChurchChoiceProps) {
  const t = useT();
  const { way, setWay, joinForm, createForm } = choice;
  const { mayCreateChurch } = useMe();
  return (
    <View role="radiogroup" aria-label={t('churches.yourChurch')} className="gap-3">
      <ChoiceCard
        icon={KeyRound}
        title={t('churches.join')}
        detail={t('churches.joinHelp')}
        chosen={way === 'join'}
        onPress={() => setWay('join')}
      >
        <FormField
          {...authFields().inviteCode}
          control={joinForm.control}
          name="code"
          onSubmitEditing={onSubmit}
        />
        <ErrorNotice error={choice.join.error} />
        <ContactConsent form={choice.contactForm} />
      </ChoiceCard>
      {mayCreateChurch && (
        <ChoiceCard
          icon={Church}
          title={t('churches.create')}
          detail={t('churches.createHelp')}
          chosen={way === 'create'}
          onPress={() => setWay('create')}
        >
          <ChurchFields form={createForm} onSubmit={onSubmit} />
          <ErrorNotice error={choice.create.error} />
        </ChoiceCard>
      )}
    </View>
  );
}
