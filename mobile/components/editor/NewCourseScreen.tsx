import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { RowGroup } from '@/components/ui/Card';
import { Column, Columns } from '@/components/ui/Columns';
import { OfflineNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { draftNames, type StoredDraft } from '@/hooks/editor/useDrafts';
import { useCreateCourse } from '@/hooks/editor/useEditor';
import { useUpload } from '@/hooks/media/useUpload';
import { useT } from '@/lib/i18n';
import { courseListAddress } from './addresses';
import { CourseDetails } from './CourseDetails';
import { BLANK_COURSE, COURSE_FORM, type CourseValues } from './courseValues';
import { DraftLoader } from './DraftLoader';
import { SaveBar } from './SaveBar';

function NewCourseForm({ churchId, stored }: { churchId?: string; stored: StoredDraft<CourseValues> }) {
  const t = useT();
  const draft = useDraftForm({ ...COURSE_FORM, saved: BLANK_COURSE, stored });
  const upload = useUpload(({ key }) => draft.form.setValue('coverKey', key), draft);
  const create = useCreateCourse(draft);
  const save = draft.form.handleSubmit((valid) => {
    const { visibility, allowsCopies, ...fields } = valid;
    draft.beginSave(valid);
    create.mutate({ ...fields, churchId }, { onSuccess: ({ id }) => router.replace(`/editor/${id}`) });
  });
  return (
    <Screen
      title={t('editor.course.new')}
      parent={courseListAddress(churchId)}
      broad
      footer={
        <SaveBar
          draft={draft}
          upload={upload}
          saving={create}
          isNew
          label={t('editor.course.create')}
          onSave={save}
        />
      }
    >
      <OfflineNotice message={t('editor.draft.offline')} />
      <Columns>
        <Column>
          <CourseDetails draft={draft} upload={upload} locked={create.isPending} />
          <Text variant="small" tone="soft" className="text-center">
            {t(churchId ? 'editor.course.nextForChurch' : 'editor.course.nextForAuthor')}
          </Text>
        </Column>
        <Column>
          <Section title={t('editor.course.otherStarts')} icon={Sparkles}>
            <RowGroup>
              <Row
                icon={FileUp}
                tone="gold-ink"
                title={t('imports.title')}
                detail={t('imports.invitation')}
                onPress={() => router.replace({ pathname: '/editor/import', params: { churchId } })}
              />
              <Row
                icon={BookOpen}
                tone="gold-ink"
                title={t('readingPlans.make')}
                detail={t('readingPlans.makeHelp')}
                onPress={() => router.replace({ pathname: '/editor/plan', params: { churchId } })}
              />
            </RowGroup>
          </Section>
        </Column>
      </Columns>
    </Screen>
  );
}

export function NewCourseScreen() {
  const t = useT();
  const churchId = useLocalSearchParams<{ churchId?: string }>().churchId || undefined;
  return (
    <DraftLoader<CourseValues> name={draftNames.newCourse(churchId)} title={t('editor.course.new')}>
      {(stored) => <NewCourseForm churchId={churchId} stored={stored} />}
    </DraftLoader>
  );
}
