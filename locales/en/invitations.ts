export const invitations = {
  title: 'Invite {{name}}',
  row: 'Invite',
  help: 'Their link works once, for {{days}} days. Whoever accepts it takes over this record, so send it only to them.',
  share: 'Share their link',
  message: '{{name}}, here is your own link to join {{church}} on Pathlamp: {{url}}',
  mail: 'Send by email',
  mailTo: 'To {{email}}',
  needsEmail: 'Add an email address to their details first',
  cancel: 'Cancel their link',
  cancelQuestion: 'Cancel their link?',
  cancelHelp: 'The link that you shared or mailed stops working. You can make a new one.',
  cancelled: 'Their link no longer works',
  states: {
    none: 'Send them a link of their own',
    open: 'Their link works until {{day}}',
    waiting: 'Their email is waiting to go out',
    sent: 'Emailed {{day}}',
    failed: 'Their email couldn’t be delivered',
  },
  many: {
    title: 'Invite by email',
    help_one:
      '1 of those you selected hasn’t joined. If they have an email address, they get a link of their own.',
    help_other:
      '{{count, number}} of those you selected haven’t joined. Each one who has an email address gets a link of their own.',
    everyone: 'Invite everyone by email',
    everyoneHelp:
      'Everyone in the church who hasn’t joined and has an email address gets a link of their own, unless they were emailed one that still works.',
    more: 'There are more to invite. Choose “Invite everyone by email” again for the next 500.',
    limits: 'Emails go out a few at a time, and no address gets more than two.',
    send: 'Send invitations',
    queued_zero: 'No invitation will go out',
    queued_one: '1 invitation is waiting to go out',
    queued_other: '{{count, number}} invitations are waiting to go out',
  },
  obstacles: {
    joined: 'Joined already, or no longer on the list',
    noEmail: 'No email address. Share their link from their page instead.',
    waiting: 'An email is waiting to go out already',
    noMore: 'This address takes no more invitations. Share their link instead.',
    dailyLimit: 'You have reached today’s limit of invitations. Try again tomorrow, or share their link.',
  },
  claim: {
    question: 'Are you {{name}}?',
    help: '{{church}} has a record under this name. If it is yours, its groups, attendance and progress become part of your account.',
    account: 'You’re signed in as {{name}} ({{email}}).',
    accountWithoutEmail: 'You’re signed in as {{name}}.',
    yes: 'Yes, that’s me',
    no: 'No, that isn’t me',
    otherAccount: 'Use another account',
    done: 'Your record is now part of your account',
    goneHelp:
      'It has been used, has run out or was cancelled. Unless you have accepted it already, ask your leader for a new link.',
  },
  letter: {
    subject: 'You’re invited to join {{church}} on Pathlamp',
    body: 'Hello {{name}},\n{{church}} uses Pathlamp for its courses and small groups, and one of its leaders has invited you. You can learn at your own pace, on a phone or a computer.',
    action: 'Accept the invitation',
    postscript:
      'This link is for you alone. It works once, for {{days}} days. If you weren’t expecting it, you need do nothing.',
    refuse: 'Send me no more invitations',
  },
  refusal: {
    question: 'Stop these invitations?',
    done: 'You’ll get no more invitations',
    help: 'This covers every church that uses this service. A link that you have already still works.',
  },
  errors: {
    verifyFirst: 'Confirm your own email address before you send invitations by email.',
    hasRecord:
      'Your account already holds a record in this church. If this link is someone else’s, they need an account of their own. If it is yours too, a leader can merge the two.',
  },
} as const;
