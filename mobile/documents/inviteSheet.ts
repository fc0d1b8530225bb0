import { css, html } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import type { Language } from '@pathlamp/locales/languages';
import type { Catalogue } from '@pathlamp/locales/message';
import { t, translatorFor } from '@/lib/i18n';
import { links } from '@/lib/links';
import type { Stationery } from './paper';
import { contentSize, fitted, INKS, emblem, pdfFile } from './parts';
import { qrCode } from './qrCode';

export interface Invite {
  churchName: string;
  logo?: Logo;
  inviteCode: string;
  groupName?: string;
  /** One or two. */
  languages: Language[];
}

const styles = css`
  .page {
    font-size: 12pt;
  }
  .welcome {
    margin-bottom: 16pt;
    font-size: 14pt;
  }
  .way-in {
    gap: 6pt;
    padding: 22pt 16pt 16pt;
    border-radius: 14pt;
    background: ${INKS['gold-wash']};
  }
  .way-in svg {
    margin-bottom: 12pt;
  }
  .code {
    color: ${INKS.navy};
    font-size: 32pt;
    letter-spacing: 0.1em;
  }
  .address {
    font-size: 10pt;
  }
  ol {
    display: flex;
    gap: 16pt;
    margin-top: 20pt;
  }
  ol .centred {
    flex: 1;
    justify-content: flex-start;
    gap: 6pt;
    font-size: 11pt;
  }
  .step {
    width: 24pt;
    border-radius: 12pt;
    background: ${INKS.navy};
    color: ${INKS.white};
    line-height: 24pt;
  }
`;

const twoLanguages = css`
  .page,
  .welcome {
    font-size: 11pt;
  }
  .welcome {
    margin-bottom: 10pt;
  }
  ol {
    margin-top: 14pt;
  }
  ol .centred {
    font-size: 10pt;
  }
  .eyebrow + .eyebrow {
    margin-top: -8pt;
  }
  .welcome + .welcome {
    margin-top: -18pt;
  }
`;

const STEPS = ['scan', 'signIn', 'start'] as const;

export function inviteSheetFile(
  { churchName, logo, inviteCode, groupName, languages }: Invite,
  { paper, origin }: Stationery,
) {
  const { width } = contentSize(paper);
  const link = links.invite(origin, inviteCode);
  const crowded = languages.length > 1;
  const scale = crowded ? 0.75 : 1;
  const lines = (key: keyof Catalogue['reports']['invite'], look = '') =>
    languages.map((language) => {
      const words = translatorFor(language)(`reports.invite.${key}`);
      return html`<p class="${look}" lang="${language}">${words}</p>`;
    });
  const steps = STEPS.map(
    (step, index) =>
      html`<li class="centred">
        <span class="step strong">${index + 1}</span>
        ${lines(step)}
      </li>`,
  );
  const page = html`
    <main class="centred grows">
      ${emblem(logo, 48 * scale)} ${lines('heading', 'eyebrow')}
      ${fitted(churchName, 'display', { width, height: 88 * scale, largest: 44 })}
      ${groupName && fitted(groupName, 'strong', { width, height: 48 * scale, largest: 20 })}
      <div class="rule"></div>
      ${lines('welcome', 'welcome soft')}
    </main>
    <div class="way-in centred">
      ${qrCode(link, 190 * scale)} ${lines('orCode', 'soft')}
      <p class="code strong">${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}</p>
      <p class="address soft">${link}</p>
    </div>
    <ol>
      ${steps}
    </ol>
  `;
  return pdfFile([t('reports.invite.name'), churchName, groupName], {
    size: paper,
    styles: crowded ? [styles, twoLanguages] : [styles],
    pages: [page],
  });
}
