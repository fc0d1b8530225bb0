import { certificatesApi } from '@pathlamp/domain/certificates';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useRead, useWrite } from '../client/useRequests';

export const useIssuedCertificate = (certificate: InputOf<typeof certificatesApi.issued>) =>
  useRead(certificatesApi.issued, certificate, { staleTime: 0 });

export const useCorrectCertificate = () =>
  useWrite(certificatesApi.correct, {
    refreshes: [certificatesApi.issued, certificatesApi.list, trackingApi.member],
  });
