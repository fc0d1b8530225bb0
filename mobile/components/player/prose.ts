import { FIXED_COLORS, type PaletteName, PALETTES } from '@/constants/theme';

/** Stands in for a picture on its way. It has no shape of its own, so the `img`'s width and height decide. */
export const NO_PICTURE_YET = 'data:image/svg+xml,%3Csvg xmlns=%22http://www.w3.org/2000/svg%22/%3E';

/** How a lesson's text looks inside an element of class `prose`, in the player and the editor alike. */
export function proseCss(palette: PaletteName) {
  const colors = PALETTES[palette];
  return `
    .prose { color: ${colors.ink}; font: 1.125em/1.6 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    .prose :is(p, h2, h3, h4, h5, h6, td, th, cite) { unicode-bidi: plaintext; }
    .prose p, .prose ul, .prose ol, .prose blockquote { margin: 0 0 0.9em; }
    .prose :where(h2, h3, h4, h5, h6) { margin: 1.3em 0 0.4em; font-weight: 700; line-height: 1.3; }
    .prose h2 { font-size: 1.17em; }
    .prose h3 { font-size: 1em; }
    .prose h4 { color: ${colors['gold-ink']}; font-size: 0.9em; }
    .prose h5 { font-size: 0.9em; font-style: italic; font-weight: 600; }
    .prose h6 { color: ${colors.soft}; font-size: 0.8em; font-weight: 600; }
    .prose > :first-child { margin-top: 0; }
    .prose ul, .prose ol { padding: 0; }
    .prose ul { list-style: disc; }
    .prose ol { list-style: decimal; }
    .prose li, .prose li p, .prose li ul, .prose li ol { margin: 0 0 0.3em; }
    .prose li { margin-inline-start: 1.4em; }
    .prose ol > li { margin-inline-start: 1.8em; }
    .prose img { display: block; max-width: 100%; height: auto; margin: 0 auto 0.9em; border-radius: 12px; background: ${colors.page}; }
    .prose .tableWrapper {
      margin: 0 0 0.9em; overflow-x: auto;
      /* A shadow at an edge shows that more lies beyond it. The first two layers cover it at the ends. */
      background: linear-gradient(${colors.card}, ${colors.card}) left / 16px 100% no-repeat local,
        linear-gradient(${colors.card}, ${colors.card}) right / 16px 100% no-repeat local,
        linear-gradient(to right, ${colors.field}66, ${colors.field}00 14px, ${colors.field}00 calc(100% - 14px), ${colors.field}66);
    }
    .prose table { width: 100%; border-collapse: collapse; font-size: 0.89em; line-height: 1.45; overflow-wrap: break-word; }
    .prose td, .prose th { min-width: 5.2em; height: 1.45em; padding: 0.45em 0.7em; border: 1px solid ${colors.field}80; text-align: start; vertical-align: top; }
    .prose th { background: ${FIXED_COLORS.gold}26; font-weight: 700; }
    .prose :is(td, th) > :last-child { margin-bottom: 0; }
    .prose li::marker { color: ${colors['gold-ink']}; }
    .prose strong { font-weight: 700; }
    .prose a, .prose .passage { color: ${colors.accent}; text-decoration: underline; }
    .prose .passage { text-decoration-color: ${FIXED_COLORS.gold}; text-decoration-thickness: 2px; text-underline-offset: 0.2em; }
    .prose .bible sup { color: ${colors['gold-ink']}; font-size: 0.7em; font-weight: 700; vertical-align: baseline; line-height: 1; }
    .prose .bible.runs-on { margin-bottom: 0; }
    .prose .bible.line { padding-inline-start: 2em; text-indent: -2em; }
    .prose .bible.indent { padding-inline-start: 2em; text-indent: -1em; }
    .prose .bible.heading { margin: 1.3em 0 0.4em; font-weight: 600; }
    .prose .bible.title { color: ${colors.soft}; font-size: 0.85em; }
    .prose .bible.note { color: ${colors.soft}; font-size: 0.75em; font-weight: 500; }
    .prose hr { margin: 1.4em 0; border: 0; border-top: 1px solid ${colors.line}; }
    .prose blockquote {
      padding: 0.6em 0.9em;
      border-inline-start: 4px solid ${FIXED_COLORS.gold};
      border-start-end-radius: 12px;
      border-end-end-radius: 12px;
      background: ${colors['gold-wash']};
    }
    .prose blockquote p { margin: 0.15em 0; }
    .prose blockquote:has(cite) p:has(> br:not(:last-child)) { text-indent: 1em hanging each-line; }
    .prose cite { display: block; color: ${colors.soft}; font-size: 0.75em; font-style: normal; font-weight: 500; }`;
}
