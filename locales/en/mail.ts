export const mail = {
  signature: 'Sent by {{name}}. Questions? Write to {{email}}.',
  errors: {
    failed: 'The email couldn’t be sent. Please try again in a few minutes.',
    delayed: 'The email couldn’t be sent yet. We’ll keep trying for {{minutes}} minutes.',
    badAddress: 'Mail can’t be delivered to that address. Check its spelling.',
  },
} as const;
