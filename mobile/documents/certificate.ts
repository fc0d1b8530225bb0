import type { CertificateFace } from '@pathlamp/domain/certificates';
import { css, html } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import type { Stationery } from './paper';
import { contentSize, fitted, INKS, emblem, pdfFile } from './parts';
import { qrCode } from './qrCode';

const styles = css`
  .eyebrow {
    font-size: 15pt;
  }
  .wording {
    font-size: 15pt;
  }
  footer {
    display: flex;
    align-items: flex-end;
    gap: 12pt;
    font-size: 11pt;
    line-height: 1.5;
    white-space: nowrap;
  }
  .check {
    text-align: right;
    white-space: normal;
  }
  .address {
    font-size: 8pt;
    line-height: 16.5pt;
  }
`;

export function certificateFile(
  certificate: CertificateFace & { logo?: Logo },
  { paper, origin }: Stationery,
) {
  const { holderName, courseTitle, churchName, issuedOn, serial } = certificate;
  const size = { width: paper.height, height: paper.width };
  const { width } = contentSize(size);
  const link = links.certificate(origin, serial);
  const page = html`
    <header class="centred">
      ${emblem(certificate.logo, 54)}
      <p class="eyebrow">${t('certificates.heading')}</p>
    </header>
    <main class="centred grows">
      ${fitted(holderName, 'display', { width, height: 88, largest: 54 })}
      <div class="rule"></div>
      <p class="wording soft">${t('certificates.hasCompleted')}</p>
      ${fitted(courseTitle, 'strong', { width, height: 80, largest: 28 })}
      ${churchName && fitted(churchName, 'soft', { width, height: 40, largest: 17 })}
    </main>
    <footer>
      <div class="grows">
        <p class="strong">${formatDay(issuedOn)}</p>
        <p class="soft">${t('certificates.serial', { serial })}</p>
      </div>
      <div class="check soft">
        <p>${t('certificates.check')}</p>
        <p class="address">${link}</p>
      </div>
      ${qrCode(link, 66)}
    </footer>
  `;
  return pdfFile([t('certificates.one'), courseTitle], {
    size,
    ground: INKS['gold-wash'],
    styles: [styles],
    pages: [page],
  });
}
