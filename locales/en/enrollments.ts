export const enrollments = { errors: { notOpen: 'This course is not open for enrolling.' } } as const;
