import { html } from '@pathlamp/domain/html';
import type { LessonWithPassages } from '@pathlamp/domain/lessons';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { proseCss } from '@/components/player/prose';
import { bookletStyles, lessonOnPaper, type PrintedLesson as Printed } from '@/documents/booklet';
import { FLOW_MARGIN } from '@/documents/flowing';
import { withPictures } from '@/hooks/booklets/useBooklet';
import { useClient } from '@/hooks/client/useServices';

const IN_PLACE_OF_THE_APP = `
  #printed-lesson { display: none; }
  @page { margin: ${FLOW_MARGIN}pt; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
    body > :not(#printed-lesson) { display: none !important; }
    #printed-lesson { display: block; }
  }`;

/** Has the browser's own Print give the lesson as the booklet does, since the screen's layout doesn't page. */
export function PrintedLesson({ courseTitle, lesson }: { courseTitle: string; lesson: LessonWithPassages }) {
  const client = useClient();
  const shown = useIsFocused();
  useEffect(() => {
    if (!shown) return;
    const [host, rules] = [document.createElement('div'), document.createElement('style')];
    const paper = host.attachShadow({ mode: 'closed' });
    host.id = 'printed-lesson';
    rules.textContent = IN_PLACE_OF_THE_APP;
    document.body.append(host, rules);

    function lay(printed: Printed) {
      const styles = bookletStyles(proseCss('light'));
      paper.innerHTML = html`<style>
          ${styles}
        </style>
        ${lessonOnPaper(courseTitle, printed)}`.markup;
    }
    lay({ ...lesson, pictures: {} });
    // Printing can't wait for pictures, so they are made ready now. Without them the words still print.
    withPictures(client, lesson).then(lay, () => undefined);
    return () => [host, rules].forEach((added) => added.remove());
  }, [client, courseTitle, lesson, shown]);
  return null;
}
