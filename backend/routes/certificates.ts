import { certificatesApi } from '@pathlamp/domain/certificates';
import { checkCertificate, listCertificates } from '../services/certificates/certificates';
import { correctCertificate, getIssuedCertificate } from '../services/certificates/corrections';
import { route } from './route';

export const certificateRoutes = [
  route(certificatesApi.list, listCertificates),
  route(certificatesApi.check, checkCertificate),
  route(certificatesApi.issued, getIssuedCertificate),
  route(certificatesApi.correct, correctCertificate),
];
