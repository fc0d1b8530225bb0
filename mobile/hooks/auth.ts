import { useMutation } from '@tanstack/react-query';
import type { Credentials } from '@/services/signIn';
import { startSession } from '@/stores/session';
import { useServices } from './services';

export function useEmailSignIn(mode: 'logIn' | 'register') {
  const { signIn } = useServices();
  return useMutation({
    mutationFn: (credentials: Credentials) => signIn[mode](credentials),
    onSuccess: startSession,
  });
}
