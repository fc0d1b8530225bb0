import { FIXED_COLORS, type PaletteName, PALETTES } from '@/constants/theme';

/** How a lesson's text looks inside an element of class `prose`, in the player and the editor alike. */
export function proseCss(palette: PaletteName) {
  const colors = PALETTES[palette];
  return `
    .prose { color: ${colors.ink}; font: 1.125em/1.6 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    .prose p, .prose li, .prose h2, .prose h3 { unicode-bidi: plaintext; }
    .prose p, .prose ul, .prose ol, .prose blockquote { margin: 0 0 0.9em; }
    .prose h2, .prose h3 { margin: 1.3em 0 0.4em; font-weight: 700; line-height: 1.3; }
    .prose h2 { font-size: 1.17em; }
    .prose h3 { font-size: 1em; }
    .prose > :first-child { margin-top: 0; }
    .prose ul, .prose ol { padding-inline-start: 1.4em; }
    .prose ul { list-style: disc; }
    .prose ol { list-style: decimal; }
    .prose li, .prose li p { margin: 0 0 0.3em; }
    .prose li::marker { color: ${colors['gold-ink']}; }
    .prose strong { font-weight: 700; }
    .prose a { color: ${colors.accent}; text-decoration: underline; }
    .prose hr { margin: 1.4em 0; border: 0; border-top: 1px solid ${colors.line}; }
    .prose blockquote {
      padding: 0.6em 0.9em;
      border-left: 4px solid ${FIXED_COLORS.gold};
      border-radius: 0 12px 12px 0;
      background: ${colors['gold-wash']};
    }
    .prose blockquote p { margin: 0.15em 0; }
    .prose cite { display: block; color: ${colors.soft}; font-size: 0.75em; font-style: normal; font-weight: 500; }`;
}
