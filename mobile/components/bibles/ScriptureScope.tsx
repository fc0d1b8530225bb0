import { NO_SCRIPTURE, type Scripture } from '@pathlamp/domain/bibles/passage';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { tappable } from '@/components/player/textTaps';
import { withScripture } from '@/documents/readings';
import { PassageSheet } from './PassageSheet';

const ScriptureContext = createContext<{ scripture: Scripture; open?: (osis: string[]) => void }>({
  scripture: NO_SCRIPTURE,
});

export const useScripture = () => use(ScriptureContext);

/** Lets a lesson's text and questions open its passages, in a sheet above them. */
export function ScriptureScope({ of = NO_SCRIPTURE, children }: { of?: Scripture; children: ReactNode }) {
  const [opened, open] = useState<string[]>();
  const value = useMemo(() => ({ scripture: of, open }), [of]);
  return (
    <ScriptureContext value={value}>
      {children}
      {opened && of.bible && (
        <PassageSheet osis={opened} held={of.passages} bible={of.bible} onClose={() => open(undefined)} />
      )}
    </ScriptureContext>
  );
}

function linkTo(osis: string[], markup: string) {
  const words = markup.replace(/&nbsp;/g, ' ').replace(/&amp;/g, '&');
  return tappable({ kind: 'passage', value: osis.join(), title: words }, words, markup);
}

/** A lesson's text with its readings and links, and what opens the `value` of a link that was tapped. */
export function useLinkedBody({ title, bodyHtml }: { title: string; bodyHtml: string }) {
  const { scripture, open } = useScripture();
  return {
    bodyHtml: useMemo(
      () => withScripture({ ...scripture, title, bodyHtml }, linkTo),
      [scripture, title, bodyHtml],
    ),
    openPassage: (value: string) => open?.(value.split(',')),
  };
}
