import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { View } from 'react-native';
import { TaskFields } from '@/components/questions/editor/TaskFields';
import { IconButton } from '@/components/ui/IconButton';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FormField } from '@/components/ui/TextField';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import type { Saved } from '@/hooks/editor/useDrafts';
import { useSaveLesson } from '@/hooks/editor/useEditor';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { addLesson } from './addresses';
import { ConflictSheet } from './ConflictSheet';
import { CourseOutline } from './CourseOutline';
import type { Editing } from './EditorLoader';
import { HandoutsField } from './HandoutsField';
import { LessonBodyEditor } from './LessonBodyEditor';
import { LessonExtras } from './LessonExtras';
import { BLANK_LESSON, describeLesson, LESSON_FORM, lessonInput, type LessonValues } from './lessonValues';
import { MediaField } from './MediaField';
import { PreviewDialog } from './PreviewDialog';
import { SaveBar } from './SaveBar';
import { useLessonUploads } from './useLessonUploads';
import { WritingLayout } from './WritingLayout';

interface LessonFormProps extends Editing<LessonValues> {
  saved: Saved<LessonValues>;
  /** The lesson on the server. Without one, saving adds a lesson. */
  existing?: { lessonId: string; reload: () => unknown };
}

export function LessonForm({ course, reloadCourse, stored, saved, existing }: LessonFormProps) {
  const t = useT();
  const draft = useDraftForm({ ...LESSON_FORM, saved, stored });
  const { form, values, base } = draft;
  const uploads = useLessonUploads(draft);
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const { create, update } = useSaveLesson(course.id, draft);
  const saving = existing ? update : create;
  const wide = useIsWide();
  const [writing, setWriting] = useState(false);
  const [previewing, setPreviewing] = useState(false);
  const parent = `/editor/${course.id}` as const;

  function save(version: number, leave = () => goBack(parent)) {
    function onSuccess() {
      toast(t('editor.lesson.saved'));
      leave();
    }
    return form.handleSubmit((valid) => {
      const changes = draft.beginSave(valid);
      if (!existing) return create.mutate({ ...lessonInput(valid), courseId: course.id }, { onSuccess });
      update.mutate(
        { ...lessonInput(changes), lessonId: existing.lessonId, version },
        { onSuccess, onError: () => void Promise.all([existing.reload(), reloadCourse()]) },
      );
    })();
  }

  const title = (
    <View className="gap-3 px-5 pb-3 pt-1">
      <OfflineNotice message={t('editor.draft.offline')} />
      {!existing && saved !== BLANK_LESSON && (
        <Notice tone="idle" message={t('editor.lesson.deletedMeanwhile')} />
      )}

      {course.isReadingPlan && <Notice message={t('readingPlans.editingHelp')} />}
      <FormField
        control={form.control}
        name="title"
        label={t('editor.title')}
        hint={
          course.learnerCount > 0
            ? t(existing ? 'editor.impact.edit' : 'editor.impact.add', { count: course.learnerCount })
            : undefined
        }
        readOnly={saving.isPending}
      />
    </View>
  );
  const fields = (
    <View className="gap-3 px-5 pb-4 pt-1" style={{ pointerEvents: saving.isPending ? 'none' : 'auto' }}>
      <MediaField
        media={values.media}
        upload={uploads.media}
        onPreview={() => setPreviewing(true)}
        onRemove={() => form.setValue('media', null)}
      />
      <LessonExtras values={{ ...draft.saved.values, ...values }}>
        <HandoutsField
          handouts={values.handouts}
          upload={uploads.handout}
          onChange={(handouts) => form.setValue('handouts', handouts)}
        />
        <TaskFields course={course} draft={draft} />
      </LessonExtras>
    </View>
  );

  return (
    <Screen
      title={t(existing ? 'editor.lesson.edit' : 'editor.lesson.new')}
      parent={parent}
      scrolls={false}
      broad
      action={<IconButton icon={Eye} label={t('editor.preview')} onPress={() => setPreviewing(true)} />}
      footer={
        <SaveBar
          draft={draft}
          upload={uploads.all}
          other={
            wide || !existing
              ? {
                  label: t('editor.lesson.saveAndAdd'),
                  onSave: () => save(base.version, () => addLesson(course.id, 'replace')),
                }
              : undefined
          }
          saving={saving}
          isNew={!existing}
          onSave={() => save(base.version)}
        />
      }
    >
      <WritingLayout
        outline={<CourseOutline course={course} lessonId={lessonId} />}
        title={title}
        fields={fields}
        writing={writing}
      >
        <LessonBodyEditor
          html={values.bodyHtml}
          revision={draft.revision}
          locked={saving.isPending}
          onChange={(html) => form.setValue('bodyHtml', html)}
          onFocusChange={setWriting}
          courseLanguage={course.language}
          pictureUpload={uploads.picture}
          newPicture={uploads.newPicture}
        />
      </WritingLayout>
      <ConflictSheet draft={draft} saving={saving} describe={describeLesson} onOverwrite={save} />
      {previewing && <PreviewDialog course={course} values={values} onClose={() => setPreviewing(false)} />}
    </Screen>
  );
}
