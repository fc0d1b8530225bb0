import type { CertificateFace } from '@pathlamp/domain/certificates';
import { loadCode } from '@/services/code/loadCode';
import type { Invite } from './inviteSheet';
import type { Stationery } from './paper';

export const loadQrCodes = () => import('./withQrCodes');

export async function drawCertificate(certificate: CertificateFace, stationery: Stationery) {
  const logo = await stationery.readLogo(certificate.churchLogo);
  return (await loadCode(loadQrCodes)).certificateFile({ ...certificate, logo }, stationery);
}

export async function drawInviteSheet(invite: Invite, stationery: Stationery) {
  return (await loadCode(loadQrCodes)).inviteSheetFile(invite, stationery);
}
