import type { CertificateFace } from '@pathlamp/domain/certificates';
import { loadCode } from '@/services/code/loadCode';
import type { Invite } from './inviteSheet';
import type { Stationery } from './paper';

export const loadQrCodes = () => import('./withQrCodes');

export async function drawCertificate(certificate: CertificateFace, stationery: Stationery) {
  return (await loadCode(loadQrCodes)).certificateFile(certificate, stationery);
}

export async function drawInviteSheet(invite: Invite, stationery: Stationery) {
  return (await loadCode(loadQrCodes)).inviteSheetFile(invite, stationery);
}
