import { certificatesApi } from '@pathlamp/domain/certificates';
import { listCertificates } from '../services/certificates';
import { route } from './route';

export const certificateRoutes = [route(certificatesApi.list, listCertificates)];
