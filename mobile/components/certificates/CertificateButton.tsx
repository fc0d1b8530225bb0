import type { ButtonProps } from '@/components/ui/Button';

/** Shares the certificate of a finished course. */
export function CertificateButton(_props: { courseId: string; look?: ButtonProps['look'] }) {
  return null;
}
