import { html } from '@pathlamp/domain/html';
import { DEFAULT_LANGUAGE, type Language } from '@pathlamp/locales/i18n';

export interface Letter {
  /** English, unless it says otherwise. */
  language?: Language;
  subject: string;
  /** Plain text. */
  paragraphs: string[];
  /** Shown large after the paragraphs, to be typed into the app. */
  code?: string;
  link?: { label: string; url: string };
  /** Small print, such as what to do about a mail that the reader didn't ask for. */
  postscript?: string;
}

export function asText({ paragraphs, code, link, postscript }: Letter, signature: string) {
  return [...paragraphs, code, link && `${link.label}: ${link.url}`, postscript, `-- \n${signature}`]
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
  title: 'margin:0 0 16px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:24px;white-space:pre-line',
  code: 'margin:0 0 16px;padding:18px 0;background:#FCF8EA;border-radius:12px;color:#0F3460;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  link: 'display:block;margin:0 0 16px;padding:15px;background:#0F3460;border-radius:14px;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  postscript: 'margin:0 0 16px;color:#525252;font-size:14px;line-height:20px',
  signature: 'padding:16px 28px;color:#666666;font-size:13px;line-height:18px;text-align:center',
};

export function asHtml(
  { language = DEFAULT_LANGUAGE, subject, paragraphs, code, link, postscript }: Letter,
  signature: string,
) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.page}">
        <table role="presentation" align="center" cellspacing="0" style="${STYLES.column}">
          <tr>
            <td style="${STYLES.header}">Pathlamp</td>
          </tr>
          <tr>
            <td style="${STYLES.card}">
              <h1 style="${STYLES.title}">${subject}</h1>
              ${paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
              ${code && html`<p style="${STYLES.code}">${code}</p>`}
              ${link && html`<a href="${link.url}" style="${STYLES.link}">${link.label}</a>`}
              ${postscript && html`<p style="${STYLES.postscript}">${postscript}</p>`}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.signature}">${signature}</td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
