import { endpoint, type Page, replies } from './endpoint';
import { id, noInput } from './fields';

import type { LogoRef } from './logos';
import * as z from './zod';

/** What is printed on a certificate. */
export interface CertificateFace {
  holderName: string;
  courseTitle: string;
  churchName: string | null;
  /** As it is today. */
  churchLogo: LogoRef | null;
  /** The learner's own calendar day, as YYYY-MM-DD. */
  issuedOn: string;
  serial: string;
}

interface Corrected {
  /** The day on which an admin corrected the holder's name, if one has. */
  correctedOn: string | null;
}

/** A certificate as an admin of its course's church sees it. */
export interface IssuedCertificate extends CertificateFace, Corrected {
  presentName: string;
}

/** All that its public page shows. */
export interface CertificateCheck extends CertificateFace, Corrected {
  /** Tells churches of one name apart. */
  churchCity: string | null;
}

export interface Certificate extends CertificateFace, Corrected {
  id: string;
  enrollmentId: string;
  userId: string;
  courseId: string;
  issuedAt: string;
  /** Those added to the course since, which the holder has yet to complete. */
  newLessons: number;
  /** Whether the course has closed to the holder, who is no longer in its church. */
  courseClosed: boolean;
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
  issued: endpoint({
    method: 'GET',
    path: '/churches/:churchId/certificates/:serial/name',
    access: 'churchAdmin',
    input: z.object({ churchId: id, serial }),
    reply: replies<IssuedCertificate>(),
  }),
  correct: endpoint({
    method: 'PUT',
    path: '/churches/:churchId/certificates/:serial/name',
    access: 'churchAdmin',
    // The name is the holder's present one, as the admin saw it.
    input: z.object({ churchId: id, serial, holderName: z.string().max(500) }),
    reply: replies<IssuedCertificate>(),
  }),
};
