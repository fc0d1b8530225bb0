import { css, html } from '@pathlamp/domain/html';
import { DEFAULT_LANGUAGE, type Language } from '@pathlamp/locales/languages';

interface Link {
  label: string;
  url: string;
}

export interface LinkList {
  title: string;
  items: (Link & { detail?: string })[];
}

export interface Letter {
  /** English, unless it says otherwise. */
  language?: Language;
  subject: string;
  /** It travels within the mail, so that opening it fetches nothing. */
  logo?: { png: Buffer; aspect: number };
  /** Plain text. */
  paragraphs: string[];
  /** Shown large after the paragraphs, to be typed into the app. */
  code?: string;
  /** What the link leads to, such as a lesson. */
  feature?: { label: string; title: string };
  link?: Link;
  /** For a letter that is served as a page: a button that posts to the page's own address. */
  confirm?: string;
  lists?: LinkList[];
  /** Small print, such as what to do about a mail that the reader didn't ask for. */
  postscript?: string;
  /** A page that asks first, and an address that a mail program posts to. */
  unsubscribe?: Link & { oneClickUrl: string };
}

export const LOGO_ID = 'logo@pathlamp';
const LOGO_HEIGHT = 56;

export function asText(letter: Letter, signature: string) {
  const { paragraphs, code, feature, link, lists = [], postscript, unsubscribe } = letter;
  const spelled = (target?: Link) => target && `${target.label}: ${target.url}`;
  const lines = (...parts: (string | undefined)[]) => parts.filter(Boolean).join('\n');
  return [
    ...paragraphs,
    code,
    lines(feature?.label, feature?.title),
    spelled(link),
    ...lists.flatMap(({ title, items }) => [
      lines(title, '-'.repeat(title.length)),
      ...items.map(({ label, detail, url }) => lines(label, detail, url)),
    ]),
    postscript,
    lines('-- ', signature, spelled(unsubscribe)),
  ]
    .filter(Boolean)
    .join('\n\n');
}

// Mail programs load no style sheets, and many lay out only tables.
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F2F1F1;font-family:Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  column: 'width:100%;max-width:520px;table-layout:fixed;overflow-wrap:break-word',
  header:
    'padding:22px 28px;background:#16213E;border-bottom:3px solid #D4AF37;border-radius:18px 18px 0 0;color:#FFFFFF;font-size:22px;font-weight:700',
  card: 'padding:28px 28px 12px;background:#FFFFFF;border-radius:0 0 18px 18px;color:#171717',
  logo: 'display:block;max-width:100%;margin:0 0 16px;border-radius:12px',
  title: 'margin:0 0 16px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:24px;white-space:pre-line',
  code: 'margin:0 0 16px;padding:18px 0;background:#FCF8EA;border-radius:12px;color:#0F3460;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  feature: 'margin:0 0 16px;padding:16px;background:#FCF8EA;border-radius:12px',
  featureTitle: 'margin:4px 0 0;font-size:18px;line-height:24px;font-weight:600',
  label:
    'margin:0;color:#7A5F1A;font-size:13px;line-height:18px;font-weight:600;letter-spacing:1px;text-transform:uppercase',
  button:
    'display:block;box-sizing:border-box;width:100%;margin:0 0 16px;padding:15px;background:#0F3460;border:0;border-radius:14px;color:#FFFFFF;font-family:inherit;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  list: 'margin:20px 0 8px',
  item: 'display:block;padding:11px 0;color:#0F3460;font-size:16px;line-height:22px;font-weight:600;text-decoration:none',
  divider: 'border-top:1px solid #E5E5E5',
  detail: 'display:block;color:#525252;font-size:14px;line-height:20px;font-weight:400',
  postscript: 'margin:0 0 16px;color:#525252;font-size:14px;line-height:20px',
  signature: 'padding:16px 28px;color:#666666;font-size:13px;line-height:18px;text-align:center',
  unsubscribe: 'display:block;padding:13px 0;color:#666666',
};

// For the programs that do read a style element. The others darken the light colours themselves.
const DARK = css`
  @media (prefers-color-scheme: dark) {
    body {
      background: #0f172a !important;
    }
    .card {
      background: #1f2937 !important;
      color: #f1f5f9 !important;
    }
    .wash {
      background: #2f3234 !important;
    }
    .gold {
      color: #d4af37 !important;
    }
    .soft {
      color: #cbd5e1 !important;
    }
    .button {
      background: #d4af37 !important;
      color: #1a1a2e !important;
    }
    .item {
      border-color: #374151 !important;
      color: #93c5fd !important;
    }
  }
`;

const featureHtml = ({ label, title }: NonNullable<Letter['feature']>) =>
  html`<div class="wash" style="${STYLES.feature}">
    <p class="gold" style="${STYLES.label}">${label}</p>
    <p style="${STYLES.featureTitle}">${title}</p>
  </div>`;

const itemHtml = ({ label, detail, url }: LinkList['items'][number], index: number) =>
  html`<a href="${url}" class="item" style="${STYLES.item};${index > 0 && STYLES.divider}">
    ${label} ${detail && html`<span class="soft" style="${STYLES.detail}">${detail}</span>`}
  </a>`;

const listHtml = ({ title, items }: LinkList) =>
  html`<div style="${STYLES.list}">
    <h2 class="gold" style="${STYLES.label}">${title}</h2>
    ${items.map(itemHtml)}
  </div>`;

const logoHtml = ({ aspect }: NonNullable<Letter['logo']>) =>
  html`<img
    src="cid:${LOGO_ID}"
    alt=""
    width="${Math.round(LOGO_HEIGHT * aspect)}"
    height="${LOGO_HEIGHT}"
    style="${STYLES.logo}"
  />`;

function cardHtml({ logo, subject, paragraphs, code, feature, link, confirm, lists, postscript }: Letter) {
  return html`${logo && logoHtml(logo)}
    <h1 style="${STYLES.title}">${subject}</h1>
    ${paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
    ${code && html`<p class="wash gold" style="${STYLES.code}">${code}</p>`}
    ${feature && featureHtml(feature)}
    ${link && html`<a href="${link.url}" class="button" style="${STYLES.button}">${link.label}</a>`}
    ${confirm && html`<form method="post"><button class="button" style="${STYLES.button}">${confirm}</button></form>`}
    ${lists?.map(listHtml)}
    ${postscript && html`<p class="soft" style="${STYLES.postscript}">${postscript}</p>`}`;
}

export function asHtml(letter: Letter, signature: string) {
  const { language = DEFAULT_LANGUAGE, subject, unsubscribe } = letter;
  const wayOut =
    unsubscribe &&
    html`<a href="${unsubscribe.url}" class="soft" style="${STYLES.unsubscribe}">${unsubscribe.label}</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        <style>
          ${DARK}
        </style>
      </head>
      <body style="${STYLES.page}">
        <table role="presentation" align="center" cellspacing="0" style="${STYLES.column}">
          <tr>
            <td style="${STYLES.header}">Pathlamp</td>
          </tr>
          <tr>
            <td class="card" style="${STYLES.card}">${cardHtml(letter)}</td>
          </tr>
          <tr>
            <td class="soft" style="${STYLES.signature}">${signature} ${wayOut}</td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
