import { certificatesApi } from '@pathlamp/domain/certificates';
import { type LogoRef, logosApi } from '@pathlamp/domain/logos';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadQrCodes } from '@/documents/loadQrCodes';
import { KEEP_ALWAYS, useRead } from '@/hooks/client/useRequests';
import { useClient, useServices } from '@/hooks/client/useServices';
import { useKeepLogos } from '@/hooks/logos/useLogo';
import { useUnsentCourses } from '@/hooks/courses/useCourses';
import { t } from '@/lib/i18n';
import { UserFacingError } from '@/services/api/errors';
import { keyOf } from '@/services/client/queries';
import { exportCache } from '@/services/exports/cache';

export const useCertificateList = () => useRead(certificatesApi.list, {}, { keep: KEEP_ALWAYS });

/** The list, for a screen that may print from it. */
export function useCertificates() {
  const query = useCertificateList();
  useKeepLogos(query.data?.items.map(({ churchLogo }) => churchLogo) ?? []);
  const hasAny = Boolean(query.data?.items.length);
  useEffect(() => {
    if (!hasAny) return;
    loadQrCodes().catch(() => undefined);
    exportCache.preparePrinting();
  }, [hasAny]);
  return query;
}

/** The courses that were finished on this device, and whose certificates wait for the server to hear of it. */
export function useWaitingCertificates() {
  return useUnsentCourses()
    .filter(({ sent, ahead }) => sent.enrollment?.status !== ahead.enrollment?.status)
    .map(({ sent }) => sent);
}

/** Finds a course's certificate. One earned a moment ago is first sent for. */
export function useFindCertificate(courseId: string) {
  const { sync } = useClient();
  const certificates = useCertificates();
  const findIn = ({ data }: typeof certificates) => data?.items.find((item) => item.courseId === courseId);
  return async () => {
    const held = findIn(certificates);
    if (held) return held;
    await sync.run();
    const issued = findIn(await certificates.refetch({ throwOnError: true }));
    if (!issued) throw new UserFacingError(t('certificates.notIssued'));
    return issued;
  };
}

/** For anyone, signed in or not. */
export function useCertificateCheck(serial: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: keyOf(certificatesApi.check, { serial }),
    queryFn: () => api.call(certificatesApi.check, { serial }),
  });
}

/** The logo on a certificate that is being checked, which needs no account either. */
export function useCheckedLogo({ key }: LogoRef) {
  const { api } = useServices();
  return useQuery({ queryKey: keyOf(logosApi.get, { key }), queryFn: () => api.call(logosApi.get, { key }) });
}
