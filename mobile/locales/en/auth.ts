export const auth = {
  tagline: 'Grow in faith, one step at a time',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  logIn: { title: 'Welcome back', submit: 'Sign in', other: 'Create an account' },
  register: { title: 'Create your account', submit: 'Create account', other: 'I already have an account' },
} as const;
