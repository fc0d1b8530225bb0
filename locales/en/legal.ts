export const legal = {
  operator: 'Who runs this service',
  operatorOffline: 'Connect to the internet to see who runs it and how to reach them.',
  privacy: {
    title: 'Privacy',
    headline: 'What you study is personal',
    intro:
      'Pathlamp stores what it needs to keep your place and to help your church care for you. It has no advertising and no trackers.',
    stored: {
      title: 'What is stored',
      points: [
        'Your name, your email, a scrambled form of your password, and when each device signed in.',
        'If you use Google or Apple: the email and the identifier that they give us.',
        'Your language, your time zone, your choice of Bible, the emails and reminders that you choose, and when each was last sent. The emails themselves are not kept, and nothing tracks whether you open them.',
        'Your churches, groups and roles, and a phone number if you choose to give one.',
        'The courses you take, your place in each lesson, the days you learned, your points and your certificates.',
        'Your notes, answers and choices in lessons, your tries at tests, and what you ask your leaders, with their replies.',
        'What leaders record about you: follow-up notes, which of them is to call you, attendance, courses assigned to you, and steps such as baptism.',
        'If your church lists you before you join: your name, groups, and any email and phone number that it has for you. Its leaders can correct or erase this. When you take that record over, its email and phone number are erased.',
        'A scrambled form of each address that was mailed an invitation, so that none gets more than two, or any after refusing.',
        'Courses you write, files you upload, reports you make and authors you block. Photos lose their location.',
        'A scrambled form of your network address, for a short time, to slow down anyone guessing passwords or codes.',
      ],
    },
    church: {
      title: 'What your church sees',
      points: [
        'Its leaders, and the leaders of your group, see your name and your progress, activity and certificates in that church’s courses. They can export this. They never see what you study elsewhere.',
        'They see your email and phone number only if you say yes. You can change that in your Profile.',
        'They see your test results, how everyone’s choices fell, and the written answers that you choose to share, for as long as you do. They never see your notes or your private answers.',
        'The church’s leaders read what you ask with “Ask my leader”. So do your group’s, unless you leave them out.',
        'They can write follow-up notes about you, which only leaders read.',
        'On Mondays they may be emailed your name, if you are waiting for a call, asked something, came back or finished a course.',
        'Other members see your name and points on the church’s leaderboard.',
        'When you leave a church, it stops seeing you. If you are removed, its admins keep your name, so that they can let you back in.',
      ],
    },
    others: {
      title: 'What others see',
      points: [
        'The global leaderboard shows your points to everyone who is signed in. It shows your name to people in your church, and to others only if you say yes. If you say no, everyone there sees “A learner”.',
        'Anyone who has a certificate’s number can see its name, course, church and date.',
        'A course that you make public is open to everyone who is signed in.',
        'Whoever runs this service can reach all that is stored, and their mail provider carries the emails sent to you.',
        'Google or Apple learns that you use Pathlamp only if you sign in with them.',
      ],
    },
    device: {
      title: 'On your device',
      points: [
        'The app keeps your sign-in, your settings, saved lessons with your own notes and answers, unsent progress and drafts. In a browser, one cookie lets lessons load their media.',
        'Signing out removes your sign-in and saved lessons. Unsent progress and drafts wait for your next sign-in.',
      ],
    },
    choices: {
      title: 'Your choices',
      points: [
        'Under Account in your Profile, you can correct your details, download your data and delete your account. Your data is kept until you do.',
        'Deleting erases your details, progress, answers, certificates and the notes about you at once. What you made for a church, reports that you made, and any course that others are taking stay without your name.',
        'Backups, and files that a leader has already exported, are not changed by deleting.',
        'For anything else about your data, write to the address below.',
      ],
    },
  },
  terms: {
    title: 'Terms of use',
    headline: 'How we use Pathlamp together',
    intro: 'These terms are between you and whoever runs this service, who is named at the end of this page.',
    account: {
      title: 'Your account',
      points: [
        'An account is for one person. Keep your password and emailed codes to yourself.',
        'If you are under 16, use Pathlamp only with the consent of a parent or guardian.',
        'You can delete your account at any time, under Account in your Profile.',
      ],
    },
    content: {
      title: 'What you publish',
      points: [
        'Publish only what you wrote or have permission to share. It stays yours, and you let this service store it and show it to the people you choose.',
        'A course made for a church stays with that church when you leave.',
        'People who have started a public course can finish it after you withdraw it. Copies that you allowed stay with the churches that made them.',
      ],
    },
    conduct: {
      title: 'What isn’t allowed',
      points: [
        'Abusive, hateful, sexual, violent, misleading or unlawful content is not tolerated, in courses or in names. Nor is harassing or impersonating anyone.',
        'You can report a course or a name, and block an author. Whatever breaks these terms can be taken down, and its author can lose their access.',
      ],
    },
    leading: {
      title: 'If you lead',
      points: [
        'Use members’ progress and contact details only to care for them. Write notes with respect, and keep exported files safe.',
      ],
    },
    service: {
      title: 'The service',
      points: [
        'A course speaks for its author. A certificate records that you finished it, and is not an accredited qualification.',
        'The service is offered as it is, and may change, pause or end. Nothing here limits the rights that the law gives you.',
      ],
    },
  },
} as const;
