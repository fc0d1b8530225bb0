import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { Screens } from '@/components/shell/Screens';
import { keepApp } from '@/services/code/loadCode';
import { useSessionStore } from '@/stores/session';

export default function SignedOutLayout() {
  const { session, destination } = useSessionStore();
  useEffect(() => keepApp(), []);
  if (!session) return <Screens />;
  return <Redirect href={session.user.displayName ? (destination ?? '/') : '/onboarding'} />;
}
