import type { TextInputProps } from 'react-native';
import { t } from '@/lib/i18n';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go' } as const;
const email = { ...verbatim, inputMode: 'email', autoComplete: 'username' } as const;

/** What keyboards, password managers and code autofill need to know about each kind of field. */
export const authFields = () =>
  ({
    email: { ...email, label: t('auth.email') },
    /** Tells a password manager whose password is being changed. */
    ownEmail: { ...email, label: t('auth.email'), readOnly: true, className: '!border-line !bg-page' },
    password: {
      ...verbatim,
      label: t('auth.password'),
      secureTextEntry: true,
      autoComplete: 'current-password',
    },
    newPassword: {
      ...verbatim,
      label: t('auth.newPassword'),
      hint: t('auth.passwordHint'),
      secureTextEntry: true,
      autoComplete: 'new-password',
      passwordRules: 'minlength: 8; maxlength: 128;',
    },
    inviteCode: {
      ...verbatim,
      label: t('churches.code'),
      autoCapitalize: 'characters',
      autoComplete: 'off',
      className: 'tracking-[3px]',
    },
    code: {
      ...verbatim,
      label: t('auth.code.label'),
      hint: t('auth.code.hint'),
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      className: 'text-center !text-[1.5rem] tracking-[8px]',
    },
  }) as const satisfies Record<string, TextInputProps & { label: string; hint?: string }>;
