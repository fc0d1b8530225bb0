import { TOPICS } from '@pathlamp/domain/courses';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Cover } from '@/components/courses/Cover';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import type { DraftForm } from '@/hooks/editor/useDraftForm';
import type { Upload } from '@/hooks/media/useUpload';
import { t, useT } from '@/lib/i18n';
import type { CourseValues } from './courseValues';
import { UploadStatus } from './UploadStatus';

const topicOptions = () => TOPICS.map((value) => ({ value, label: t(`courses.topics.${value}`) }));

interface CourseDetailsProps {
  draft: DraftForm<CourseValues>;
  upload: Upload;
  /** While a save is under way, which would miss whatever was typed meanwhile. */
  locked: boolean;
}

export function CourseDetails({ draft: { form, values }, upload, locked }: CourseDetailsProps) {
  const t = useT();
  return (
    <View className="gap-4" style={{ pointerEvents: locked ? 'none' : 'auto' }}>
      <Card className="min-h-40 flex-row items-end justify-between gap-2 p-3">
        <Cover course={values} size="card" />
        <Button
          label={t(values.coverKey ? 'editor.cover.replace' : 'editor.cover.add')}
          icon={ImagePlus}
          look="secondary"
          compact
          className="shrink"
          onPress={() => upload.pick('image')}
        />
        {values.coverKey && (
          <IconButton
            icon={Trash}
            label={t('editor.cover.remove')}
            look="scrim"
            onPress={() => form.setValue('coverKey', null)}
          />
        )}
      </Card>
      <UploadStatus upload={upload} />
      <Card className="gap-4 p-4">
        <FormField control={form.control} name="title" label={t('editor.title')} readOnly={locked} />
        <FormField
          control={form.control}
          name="description"
          label={t('editor.course.description')}
          placeholder={t('editor.course.descriptionHint')}
          multiline
          readOnly={locked}
        />
        <View className="gap-2">
          <Text variant="control" aria-hidden>
            {t('editor.course.topic')}
          </Text>
          <Chips
            label={t('editor.course.topic')}
            options={topicOptions()}
            value={values.topic}
            onChange={(topic) => form.setValue('topic', topic)}
          />
        </View>
      </Card>
    </View>
  );
}
