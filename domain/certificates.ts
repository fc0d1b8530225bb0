import { endpoint, type Page, replies } from './endpoint';
import { noInput } from './fields';

export interface Certificate {
  id: string;
  enrollmentId: string;
  userId: string;
  courseId: string;
  courseTitle: string;
  holderName: string;
  churchName: string | null;
  issuedAt: string;
  /** The learner's own calendar day, as YYYY-MM-DD. */
  issuedOn: string;
  serial: string;
}

export const certificatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/certificates',
    access: 'signedIn',
    input: noInput,
    reply: replies<Page<Certificate>>(),
  }),
};
