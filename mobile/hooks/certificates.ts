import { certificatesApi } from '@pathlamp/domain/certificates';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { t } from '@/locales';
import { keyOf } from '@/services/account/queries';
import { Explained } from '@/services/errors';
import { exportCache } from '@/services/exports/cache';
import { courseOptions, withUnsent } from './courses';
import { useUnsentProgress } from './progress';
import { KEEP_ALWAYS, useRead } from './requests';
import { useAccount, useServices } from './services';

export function useCertificates() {
  const query = useRead(certificatesApi.list, {}, { keep: KEEP_ALWAYS });
  const hasAny = Boolean(query.data?.items.length);
  useEffect(() => {
    if (hasAny) exportCache.preparePrinting();
  }, [hasAny]);
  return query;
}

/** The courses that were finished on this device, and whose certificates wait for the server to hear of it. */
export function useWaitingCertificates() {
  const account = useAccount();
  const { waiting } = useUnsentProgress();
  return [...new Set(waiting.map(({ courseId }) => courseId))].flatMap((courseId) => {
    const course = account.queryClient.getQueryData(courseOptions(account, courseId).queryKey);
    if (course?.enrollment?.status !== 'active') return [];
    return withUnsent(course, waiting).enrollment?.status === 'completed' ? [course] : [];
  });
}

/** Finds a course's certificate. One earned a moment ago is first sent for. */
export function useFindCertificate(courseId: string) {
  const { sync } = useAccount();
  const certificates = useCertificates();
  const findIn = ({ data }: typeof certificates) => data?.items.find((item) => item.courseId === courseId);
  return async () => {
    const held = findIn(certificates);
    if (held) return held;
    await sync.run();
    const issued = findIn(await certificates.refetch({ throwOnError: true }));
    if (!issued) throw new Explained(t('certificates.notIssued'));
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
