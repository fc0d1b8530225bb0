import * as z from 'zod';
import { endpoint, type Page, replies } from './endpoint';
import { noInput } from './fields';

/** What is printed on a certificate. */
export interface CertificateFace {
  holderName: string;
  courseTitle: string;
  churchName: string | null;
  /** The learner's own calendar day, as YYYY-MM-DD. */
  issuedOn: string;
  serial: string;
}

/** All that its public page shows. */
export interface CertificateCheck extends CertificateFace {
  /** Tells churches of one name apart. */
  churchCity: string | null;
}

export interface Certificate extends CertificateFace {
  id: string;
  enrollmentId: string;
  userId: string;
  courseId: string;
  issuedAt: string;
  /** Those added to the course since, which the holder has yet to complete. */
  newLessons: number;
}

/** As copied from paper: case, spaces and dashes don't matter. */
const serial = z
  .string()
  .max(100, { abort: true })
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .replace(/.{4}(?=.)/g, '$&-'),
  );

export const certificatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/certificates',
    access: 'signedIn',
    input: noInput,
    reply: replies<Page<Certificate>>(),
  }),
  check: endpoint({
    method: 'GET',
    path: '/certificates/:serial',
    access: 'anyone',
    input: z.object({ serial }),
    reply: replies<CertificateCheck>(),
  }),
};
