import { html } from '@pathlamp/domain/html';
import type { Lesson } from '@pathlamp/domain/lessons';
import { type PaletteName, PALETTES, WIDTHS } from '@/constants/theme';
import { withMarkers } from '@/lib/proseMarkup';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { proseCss } from './prose';
import { leadPictureFrame, pictureFrameCss, withPictureFrames } from './textPictures';
import { TAP_CSS, type TextTap } from './textTaps';

export interface LessonWords {
  courseTitle: string;
  title: string;
  bodyHtml: string;
  language: string;
  /** The key of a picture that stands under the title. */
  leadPicture?: string;
}

export interface LessonTextProps extends LessonWords {
  extraFiles: Lesson['extraFiles'];
  tracker: LessonTracker;
  /** Called whenever the end of the text is on screen. */
  onEnd?: () => void;
  /** Called once `leadPicture` has been handed to the page. */
  onLeadPicture?: () => void;
}

export type LessonBodyProps = LessonTextProps & {
  onTap: (tap: TextTap) => void;
  /** Each change asks again for the pictures that are missing. */
  retries: number;
};

/** A wide table scrolls by itself, also by keyboard. */
function withScrollingTables(bodyHtml: string) {
  return bodyHtml
    .replace(/<table/g, '<div class="tableWrapper" tabindex="0" dir="auto">$&')
    .replace(/<table dir="auto"/g, '<table')
    .replace(/<\/table>/g, '$&</div>');
}

interface PageLook {
  palette: PaletteName;
  scale: number;
  fontFaces?: string;
}

/** A lesson as a page that can run no script and load nothing but the app's own font. Its pictures are handed in. */
export function lessonDocument(
  { courseTitle, title, bodyHtml, language, leadPicture }: LessonWords,
  { palette, scale, fontFaces = '' }: PageLook,
) {
  const colors = PALETTES[palette];
  // The picture is no block of the text, so a saved place means the same with or without it.
  const header = html`<header>
    <p dir="auto">${courseTitle}</p>
    <h1 dir="auto">${title}</h1>
    ${leadPicture && { markup: leadPictureFrame(leadPicture, title) }}
  </header>`;
  return `<!doctype html><html lang="${html`${language}`.markup}"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<base target="_blank">
<style>${fontFaces}
  html { background: ${colors.card}; color-scheme: ${palette === 'dark' ? 'dark' : 'light'}; font-size: ${scale * 100}%; -webkit-text-size-adjust: 100%; }
  body { box-sizing: border-box; max-width: ${WIDTHS.reading}px; margin: 0 auto; padding: 20px; container-type: inline-size; }
  header p { margin: 0 !important; color: ${colors['gold-ink']}; font-size: 0.72em; font-weight: 600; line-height: 1.4; letter-spacing: 1px; text-transform: uppercase; }
  h1 { margin: 0.2em 0 0.55em; font-size: 1.34em; line-height: 1.25; letter-spacing: -0.3px; }
  @container (max-width: 12em) { header p { display: none; } h1 { margin-top: 0; font-size: 1.1em; } }
  ${proseCss(palette)}${TAP_CSS}${pictureFrameCss(palette)}
</style></head>
<body class="prose">${header.markup}${withPictureFrames(withScrollingTables(withMarkers(bodyHtml)))}</body></html>`;
}
