import type { CertificateFace } from '@pathlamp/domain/certificates';
import { loadCode } from '@/services/code/loadCode';
import type { Invite } from './inviteSheet';
import type { Stationery } from './paper';

export const loadQrCodes = () => loadCode(() => import('./withQrCodes'));

export async function drawCertificate(certificate: CertificateFace, stationery: Stationery) {
  return (await loadQrCodes()).certificateFile(certificate, stationery);
}

export async function drawInviteSheet(invite: Invite, stationery: Stationery) {
  return (await loadQrCodes()).inviteSheetFile(invite, stationery);
}
