import { leads } from '@pathlamp/domain/churches';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { CoursePicker } from '@/components/pathways/CoursePicker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { offerUndo } from '@/hooks/client/offerUndo';
import { useClient } from '@/hooks/client/useServices';
import { courseOptions } from '@/hooks/courses/useCourses';
import { type Draft, draftNames, NEW_LESSON, useDraftStorage } from '@/hooks/editor/useDrafts';
import { useT } from '@/lib/i18n';
import { paragraphsOf } from '@/lib/paragraphs';
import { copyText } from '@/lib/shareText';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';
import { BLANK_LESSON } from '../lessonValues';
import { openDraft, placeOf } from './draftPlace';

/** The fields, of any kind of draft, that hold what was written. */
interface Written {
  title?: string;
  text?: string;
  description?: string;
  bodyHtml?: string;
  steps?: { title: string }[];
}

export function wordsOf({ values }: Draft<unknown>) {
  const { title = '', text, description, bodyHtml = '', steps = [] } = values as Written;
  const parts = [text, description, ...paragraphsOf(bodyHtml), ...steps.map((step) => step.title)];
  return { title: title.trim(), body: parts.filter(Boolean).join('\n\n') };
}

interface DraftSheetProps {
  name: string;
  draft: Draft<unknown>;
  onChanged: () => unknown;
  onClose: () => void;
}

export function DraftSheet({ name, draft, onChanged, onClose }: DraftSheetProps) {
  const t = useT();
  const storage = useDraftStorage();
  const church = useSelectedChurch();
  const [moving, setMoving] = useState(false);
  const { kind, courseId } = placeOf(name);
  const { title, body } = wordsOf(draft);
  const course = useQuery({
    ...courseOptions(useClient(), courseId ?? ''),
    enabled: Boolean(courseId),
    staleTime: 0,
  });
  const stranded = isRefusal(course.error, 404) || course.data?.canEdit === false;

  function open(draftName: string) {
    onClose();
    openDraft(draftName);
  }

  async function moveTo(otherCourseId: string) {
    const newName = draftNames.lesson(otherCourseId, `${NEW_LESSON}-${randomUUID()}`);
    await storage.write(newName, { id: randomUUID(), base: BLANK_LESSON, values: draft.values });
    await storage.remove([name]);
    open(newName);
  }

  async function discard() {
    await storage.remove([name]);
    onClose();
    onChanged();
    offerUndo(t('editor.drafts.discarded'), () => storage.write(name, draft).then(() => onChanged()));
  }

  if (moving) {
    return (
      <Sheet open title={t('editor.drafts.move')} onClose={onClose}>
        <CoursePicker
          churchId={leads(church?.role) ? church?.churchId : undefined}
          takenIds={[courseId ?? null]}
          onPick={({ id }) => void moveTo(id).catch(() => toast(t('common.diskFull'), 'error'))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet open title={title || t(`editor.drafts.kinds.${kind}`)} onClose={onClose}>
      {stranded && <Notice tone="idle" message={t('editor.drafts.stranded')} />}
      {body ? <Text selectable>{body}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('editor.drafts.copy')}
          look="secondary"
          compact
          className="grow"
          onPress={() => copyText(`${title}\n\n${body}`.trim())}
        />
        <Button label={t('editor.draft.discard')} look="danger" compact className="grow" onPress={discard} />
      </View>
      {(!stranded || kind === 'lesson') && (
        <SheetActions>
          <Button
            label={t(stranded ? 'editor.drafts.move' : 'editor.drafts.continue')}
            onPress={() => (stranded ? setMoving(true) : open(name))}
          />
        </SheetActions>
      )}
    </Sheet>
  );
}
