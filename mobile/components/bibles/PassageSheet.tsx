import type { BibleCredit, Passage } from '@pathlamp/domain/bibles/passage';
import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { usePassages } from '@/hooks/bibles/usePassages';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { Unreachable } from '@/services/api/errors';
import { PassageText } from './PassageText';

/** “Romans 8:1–4, 28”, for passages of one chapter. */
function titleOf(passages: Passage[]) {
  const labels = passages.map(({ label }) => label);
  const chapter = labels[0]?.replace(/[\d–]+$/, '') ?? '';
  if (!labels.every((label) => label.startsWith(chapter))) return labels.slice(0, 2).join('; ');
  return chapter + labels.map((label) => label.slice(chapter.length)).join(', ');
}

interface PassageSheetProps {
  osis: string[];
  /** The passages that came with the lesson. Anything else is fetched. */
  held: Passage[];
  bible: BibleCredit;
  onClose: () => void;
}

export function PassageSheet({ osis, held, bible, onClose }: PassageSheetProps) {
  const t = useT();
  const named = osis.flatMap((each) => held.find((passage) => passage.osis === each) ?? []);
  // All after the first one that was cut short is read anew, so that the order holds.
  const cut = named.findIndex(({ rest }) => rest);
  const ready = cut < 0 ? named : named.slice(0, cut + 1);
  const unread = [...ready.flatMap(({ rest }) => rest ?? []), ...osis.slice(ready.length)];
  const cited = ready.flatMap(({ verses }) => verses);

  const [asked, ask] = useState<'passage' | 'rest' | 'chapters'>('passage');
  const wanted = {
    passage: cited.length > 0 ? [] : unread,
    rest: unread,
    chapters: [...new Set(named.map((passage) => passage.chapters ?? passage.osis))],
  }[asked];
  const more = usePassages(wanted, bible.id);
  const chapters = asked === 'chapters' && more.data;
  const shown = chapters || [...ready, ...(more.data ?? [])];
  const error = more.isFetching ? null : more.error;
  const offline = error instanceof Unreachable;

  function fetch(part: 'rest' | 'chapters') {
    if (asked === part) void more.refetch();
    ask(part);
  }

  const hasMore = more.data ? more.hasNextPage : unread.length > 0;
  const hasChapters = named.some((passage) => passage.chapters);
  return (
    <Sheet
      open
      title={titleOf(chapters || (named.length > 0 ? named : shown)) || bible.name}
      onClose={onClose}
    >
      {shown.map(({ osis: key, label, verses, missing }, index) => (
        <Fragment key={key}>
          {key.split('.')[0] !== (shown[index - 1]?.osis ?? key).split('.')[0] && (
            <Text variant="subhead" heading={3}>
              {label}
            </Text>
          )}
          {verses.length > 0 && <PassageText verses={verses} marked={chapters ? cited : []} />}
          {missing.map((passage) => (
            <Notice key={passage} tone="idle" message={t('bibles.missing', { passage })} />
          ))}
        </Fragment>
      ))}
      {hasMore && (
        <Button
          label={t('bibles.readOn')}
          look="outline"
          busy={more.isFetching}
          onPress={more.data ? more.loadMore : () => fetch('rest')}
        />
      )}
      <Text variant="meta">{dotted(bible.name, bible.notice)}</Text>
      {(hasChapters || error) && (
        <SheetActions error={!offline && error}>
          {offline && (
            <Notice
              tone="idle"
              icon={WifiOff}
              title={t('common.offline')}
              message={t('bibles.notOnDevice')}
            />
          )}
          {hasChapters && (
            <Button
              label={t(chapters ? 'bibles.onlyPassage' : 'bibles.wholeChapter')}
              icon={BookOpen}
              look="secondary"
              busy={asked === 'chapters' && !chapters && more.isFetching}
              onPress={() => (chapters ? ask('passage') : fetch('chapters'))}
            />
          )}
        </SheetActions>
      )}
    </Sheet>
  );
}
