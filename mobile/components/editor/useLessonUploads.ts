import { cleanLine, shortened } from '@pathlamp/domain/fields';
import { MAX_TITLE_LENGTH } from '@pathlamp/domain/lessons';
import { useRef, useState } from 'react';
import type { DraftForm } from '@/hooks/editor/useDraftForm';
import { type Attachment, useUpload } from '@/hooks/media/useUpload';
import { t } from '@/lib/i18n';
import type { LessonValues } from './lessonValues';

function handoutOf({ key, name = '', mediaType, bytes, durationSec }: Attachment) {
  const stem = cleanLine(name.replace(/\.[a-z]\w{2,3}$/i, '')) || t(`editor.media.kinds.${mediaType}`);
  return { key, name: shortened(stem, MAX_TITLE_LENGTH), mediaType, bytes, durationSec };
}

/** A lesson's own file, a handout and a picture for its text can all be on their way at once. */
export function useLessonUploads({ form, unfinishedUpload, noteUpload }: DraftForm<LessonValues>) {
  const [newPicture, setNewPicture] = useState<Attachment>();
  const underWay = useRef<Record<string, string | undefined>>({ media: unfinishedUpload });

  function note(purpose: string, name: string | undefined) {
    underWay.current[purpose] = name;
    noteUpload(Object.values(underWay.current).find(Boolean));
  }

  const media = useUpload((file) => form.setValue('media', file), {
    unfinishedUpload,
    noteUpload: (name) => note('media', name),
  });
  const picture = useUpload(setNewPicture, { noteUpload: (name) => note('picture', name) });
  const handout = useUpload(
    (file) => form.setValue('handouts', [...(form.getValues('handouts') ?? []), handoutOf(file)]),
    { noteUpload: (name) => note('handout', name) },
  );
  const each = [media, picture, handout];
  const all = {
    busy: each.some(({ busy }) => busy),
    failed: each.some(({ failed }) => failed),
    cancel: () => void each.forEach(({ cancel }) => cancel()),
  };
  return { media, picture, newPicture, handout, all };
}
