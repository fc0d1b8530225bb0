export const enrollments = { errors: { notOpen: 'Este curso no está abierto a inscripciones.' } } as const;
