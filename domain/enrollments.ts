import { endpoint, replies } from './endpoint';
import { id } from './fields';
import * as z from './zod';

export interface Enrollment {
  id: string;
  userId: string;
  courseId: string;
  churchId: string | null;
  status: 'active' | 'completed';
  startedAt: string;
  lastActivityAt: string;
  completedAt: string | null;
  completedLessons: number;
  percent: number;
}

export const enrollmentsApi = {
  enroll: endpoint({
    method: 'POST',
    path: '/enrollments',
    access: 'courseViewer',
    input: z.object({ courseId: id }),
    reply: replies<Enrollment>(),
    repeatable: true,
  }),
};
