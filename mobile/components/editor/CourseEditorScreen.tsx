import type { Visibility } from '@pathlamp/domain/courses';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CourseAudience } from '@/components/assignments/CourseAudience';
import { PaceSection } from '@/components/pace/PaceSection';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { draftNames } from '@/hooks/editor/useDrafts';
import { useUpdateCourse } from '@/hooks/editor/useEditor';
import { useUpload } from '@/hooks/media/useUpload';
import { useIsWide } from '@/hooks/ui/useTheme';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { courseListAddress, previewLesson } from './addresses';
import { ConflictSheet } from './ConflictSheet';
import { CourseDetails } from './CourseDetails';
import { COURSE_FORM, type CourseValues, describeCourse, savedCourse } from './courseValues';
import { type Editing, EditorLoader } from './EditorLoader';
import { LessonList } from './LessonList';
import { RemoveCourse } from './RemoveCourse';
import { ReuseCourse } from './ReuseCourse';
import { SaveBar } from './SaveBar';
import { UploadStatus } from './UploadStatus';
import { VisibilityFields } from './VisibilityFields';
import { VisibilityQuestion } from './VisibilityQuestion';

/** A phone shows one part of a course at a time, so that a long list of lessons buries nothing. */
const partOptions = () =>
  (['details', 'lessons', 'visibility'] as const).map((value) => ({
    value,
    label: t(`editor.parts.${value}`),
  }));
type Part = ReturnType<typeof partOptions>[number]['value'];

function CourseForm({ course, reloadCourse, stored }: Editing<CourseValues>) {
  const t = useT();
  const wide = useIsWide();
  const [part, setPart] = useState<Part>(stored.draft ? 'details' : 'lessons');
  const shows = (wanted: Part) => wide || part === wanted;
  const fields = useRef<ScrollView>(null);
  const detailsHeight = useRef(0);
  const draft = useDraftForm({ ...COURSE_FORM, saved: savedCourse(course), stored });
  const upload = useUpload(({ key }) => draft.form.setValue('coverKey', key), draft);
  const saving = useUpdateCourse(draft);
  const [askedVisibility, askVisibility] = useState<Visibility>();
  const { reset, isPending: locked } = saving;
  // A refusal such as "add a lesson first" may no longer hold on coming back.
  useFocusEffect(useCallback(() => reset, [reset]));

  const [firstLesson] = course.lessons;
  const unpublished = course.visibility === 'draft';
  const publishes = unpublished && draft.values.visibility !== 'draft';

  useEffect(() => {
    if (!wide) fields.current?.scrollTo({ y: 0, animated: false });
  }, [part, wide]);

  function showVisibility() {
    setPart('visibility');
    if (wide) fields.current?.scrollTo({ y: detailsHeight.current });
  }

  const whenValid = (act: (valid: CourseValues) => void) =>
    draft.form.handleSubmit(act, () => setPart('details'))();

  function save(version: number) {
    askVisibility(undefined);
    return whenValid((valid) =>
      saving.mutate(
        { ...draft.beginSave(valid), courseId: course.id, version },
        {
          onSuccess: () => toast(t(publishes ? 'editor.course.published' : 'editor.course.saved')),
          onError: () => void reloadCourse(),
        },
      ),
    );
  }

  function saveOrAsk(valid: CourseValues) {
    const { visibility = course.visibility } = draft.changesIn(valid);
    if (visibility === course.visibility) return void save(draft.base.version);
    if (firstLesson) return askVisibility(visibility);
    toast(t('courses.errors.noLessons'), 'error');
    setPart('lessons');
  }

  function footer() {
    const settled = !draft.dirty && !upload.busy && !upload.failed;
    if (settled && unpublished && firstLesson) {
      if (part === 'visibility')
        return (
          <Text variant="control" role="status" className="py-3 text-center">
            {t('editor.course.chooseToPublish')}
          </Text>
        );
      return <Button label={t('editor.course.toPublishing')} icon={Send} onPress={showVisibility} />;
    }
    if (settled && !wide && part === 'lessons') return null;
    const label = publishes ? t('editor.course.publish') : undefined;
    return (
      <SaveBar
        draft={draft}
        upload={upload}
        saving={saving}
        label={label}
        onSave={() => whenValid(saveOrAsk)}
      />
    );
  }

  return (
    <Screen
      title={course.title}
      parent={courseListAddress(course.churchId)}
      scrolls={false}
      broad
      action={
        firstLesson && (
          <IconButton icon={Eye} label={t('editor.preview')} onPress={() => previewLesson(firstLesson)} />
        )
      }
      footer={footer()}
    >
      <View className="w-full max-w-page flex-1 self-center">
        <View className="gap-2 px-5 pb-2">
          {!wide && (
            <Segments
              on="page"
              label={t('courses.edit')}
              options={partOptions()}
              value={part}
              onChange={setPart}
            />
          )}
          <OfflineNotice message={t('editor.draft.offline')} />
          {!shows('details') && <UploadStatus upload={upload} />}
        </View>
        <View className="flex-1 flex-row">
          {(wide || part !== 'lessons') && (
            <View className="flex-1">
              <ScrollView ref={fields} keyboardShouldPersistTaps="handled">
                <View className="gap-6 px-5 pb-6 pt-2">
                  {shows('details') && (
                    <View
                      // If the screen narrows, it shows the part that is being typed in.
                      onFocus={() => setPart('details')}
                      onLayout={({ nativeEvent }) => (detailsHeight.current = nativeEvent.layout.height)}
                    >
                      <CourseDetails courseId={course.id} draft={draft} upload={upload} locked={locked} />
                    </View>
                  )}
                  {shows('visibility') && <VisibilityFields course={course} draft={draft} locked={locked} />}
                  {shows('visibility') && course.churchId && <CourseAudience course={course} />}
                  {shows('visibility') && (
                    <PaceSection courseId={course.id} churchId={course.churchId} canEdit />
                  )}
                  {shows('details') && <ReuseCourse course={course} />}
                  {shows('details') && <RemoveCourse course={course} />}
                </View>
              </ScrollView>
            </View>
          )}
          {shows('lessons') && <LessonList course={course} />}
        </View>
      </View>
      <ConflictSheet draft={draft} saving={saving} describe={describeCourse} onOverwrite={save} />
      {askedVisibility && (
        <VisibilityQuestion
          course={{ ...course, title: draft.values.title }}
          visibility={askedVisibility}
          onConfirm={() => void save(draft.base.version)}
          onClose={() => askVisibility(undefined)}
        />
      )}
    </Screen>
  );
}

export function CourseEditorScreen() {
  const t = useT();
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return (
    <EditorLoader<CourseValues>
      key={courseId}
      title={t('courses.edit')}
      courseId={courseId}
      draftName={draftNames.course(courseId)}
    >
      {(editing) => <CourseForm {...editing} />}
    </EditorLoader>
  );
}
