import { Redirect } from 'expo-router';
import { Screens } from '@/components/shell/Screens';
import { useSessionStore } from '@/stores/session';

export default function SignedOutLayout() {
  const { session, destination } = useSessionStore();
  if (!session) return <Screens />;
  return <Redirect href={session.user.displayName ? (destination ?? '/') : '/onboarding'} />;
}
