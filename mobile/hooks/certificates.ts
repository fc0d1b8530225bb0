import { certificatesApi } from '@pathlamp/domain/certificates';
import { KEEP_ALWAYS, useRead } from './requests';

export function useCertificates() {
  return useRead(certificatesApi.list, {}, { keep: KEEP_ALWAYS });
}
