import { certificatesApi } from '@pathlamp/domain/certificates';
import { checkCertificate, listCertificates } from '../services/certificates/certificates';
import { route } from './route';

export const certificateRoutes = [
  route(certificatesApi.list, listCertificates),
  route(certificatesApi.check, checkCertificate),
];
