export const permissions = {
  errors: {
    enrollFirst: 'Enroll in this course to open its lessons.',
    leftChurch: 'You’re no longer a member of this course’s church.',
    editorsOnly: 'Only this course’s leaders can change it.',
    leadersOnly: 'Only this church’s leaders can do that.',
    adminsOnly: 'Only this church’s admins can do that.',
    whichChurch: 'You belong to several churches. Say which one with “churchId”.',
  },
} as const;
