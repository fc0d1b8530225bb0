import * as z from 'zod';
import type { Course } from './courses';
import { endpoint, replies } from './endpoint';
import type { Enrollment } from './enrollments';
import { id } from './fields';

export interface ResumePoint {
  lessonId: string;
  title: string;
  position: number;
  positionSec: number;
  durationSec: number | null;
}

export interface OpenCourse extends Enrollment {
  course: Course;
  resume: ResumePoint | null;
}

export interface Home {
  continueLearning: OpenCourse[];
  assigned: Course[];
  certificateCount: number;
  points: number;
}

export const homeApi = {
  get: endpoint({
    method: 'GET',
    path: '/home',
    access: 'signedIn',
    input: z.object({ churchId: id.optional() }),
    reply: replies<Home>(),
  }),
};
