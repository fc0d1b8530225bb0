// On a phone this page is a document of its own, which needs the typeface too.
import '@/constants/fonts';
import { proseCss } from '@/components/player/prose';
import { type PaletteName, PALETTES, RADII, WIDE_FROM } from '@/constants/theme';

export const TOOL_SIZE = 44;
export const TOOLS_MARGIN = 8;

export function editorCss(palette: PaletteName) {
  const colors = PALETTES[palette];
  return `${proseCss(palette)}
    .writer { position: absolute; inset: 0; display: flex; flex-direction: column; background: ${colors.card}; color: ${colors.ink}; font-family: Inter, system-ui, sans-serif; }
    .writer * { box-sizing: border-box; }
    .writer-page { flex: 1; min-height: 0; overflow-y: auto; }
    .writer .prose { min-height: 100%; padding: 16px 20px 32px; outline: none; caret-color: ${colors.accent}; }
    .writer .is-editor-empty:only-child::before, .writer cite.is-empty::before {
      content: attr(data-placeholder); float: left; height: 0; color: ${colors.quiet}; pointer-events: none;
    }

    .writer button {
      display: flex; flex: none; align-items: center; justify-content: center; min-width: ${TOOL_SIZE}px; min-height: ${TOOL_SIZE}px;
      padding: 0; border: 3px solid transparent; border-radius: ${RADII.input}px; background: transparent padding-box;
      color: ${colors.soft}; font: inherit; cursor: pointer; outline-offset: -2px; -webkit-tap-highlight-color: transparent;
    }
    @media (hover: hover) { .writer button:hover { background-color: ${colors['accent-wash']}; } }
    .writer button:active, .writer button[aria-expanded='true'] { background-color: ${colors['accent-wash']}; }
    .writer button[aria-pressed='true'], .writer button[type='submit'] { background-color: ${colors.accent}; color: ${colors['on-accent']}; }
    .writer button:disabled { background-color: transparent; opacity: 0.35; cursor: default; }

    .writer-tools { display: flex; flex: none; padding: 2px clamp(0px, 100% - 440px, ${TOOLS_MARGIN}px); overflow-x: auto; scrollbar-width: none; border-bottom: 1px solid ${colors.line}; }
    /* A shadow at the edge shows that more tools lie beyond it. The first layer covers it at the end. */
    .writer-tools {
      background: linear-gradient(${colors.card}, ${colors.card}) right / 16px 100% no-repeat local,
        linear-gradient(to left, ${colors.field}66, ${colors.field}00) right / 14px 100% no-repeat;
    }
    .writer-formats > :last-child, .writer-more > :first-child { margin-left: auto; }
    .writer-set { display: flex; flex: none; }
    /* A mouse can’t scroll sideways. */
    @media (min-width: ${WIDE_FROM}px) { .writer-foot, .writer-more { flex-wrap: wrap; } .writer-foot { --label-margin: 3px; } }

    .writer-link { display: flex; flex-wrap: wrap; align-items: center; gap: 4px; padding: 8px 12px; border-bottom: 1px solid ${colors.line}; }
    .writer-link input {
      flex: 1; width: 0; min-width: 8em; min-height: 44px; padding: 0 12px; border: 1px solid ${colors.field};
      border-radius: ${RADII.input}px; background: none; color: inherit; font: inherit;
    }
    .writer-link input::placeholder { color: ${colors.quiet}; }
    .writer .writer-foot { border-top: 1px solid ${colors.line}; border-bottom: 0; }
    .writer-tools.writer-foot button { padding: 0 var(--label-margin, 8px); color: ${colors.accent}; font-size: 0.875em; font-weight: 600; }
    .writer img.ProseMirror-selectednode { outline: 3px solid ${colors.accent}; outline-offset: 2px; }
    .writer .selectedCell { background: ${colors['accent-wash']}; }
    .writer td, .writer th { box-sizing: content-box; }
    .writer-link p { flex-basis: 100%; margin: 0; color: ${colors.danger}; font-size: 0.8125em; font-weight: 500; }`;
}
