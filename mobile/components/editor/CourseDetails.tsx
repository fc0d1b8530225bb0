import { TOPICS } from '@pathlamp/domain/courses';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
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
import { i18n, t, useT } from '@/lib/i18n';
import type { CourseValues } from './courseValues';
import { CoverGallery } from './CoverGallery';
import { LanguageField } from './LanguageField';
import { UploadStatus } from './UploadStatus';

const topicOptions = () => TOPICS.map((value) => ({ value, label: t(`courses.topics.${value}`) }));

interface CourseDetailsProps {
  draft: DraftForm<CourseValues>;
  /** Once it has been saved. */
  courseId?: string;
  upload: Upload;
  /** While a save is under way, which would miss whatever was typed meanwhile. */
  locked: boolean;
}

export function CourseDetails({ draft: { form, values }, courseId, upload, locked }: CourseDetailsProps) {
  const t = useT();
  const [browsing, setBrowsing] = useState(false);

  function takeDrawn(key: string) {
    upload.cancel();
    form.setValue('coverKey', key);
  }
  return (
    <View className="gap-4" style={{ pointerEvents: locked ? 'none' : 'auto' }}>
      <Card className="min-h-40 flex-row flex-wrap content-end items-end gap-2 p-3">
        <Cover course={{ ...values, id: courseId }} size="card" />
        <Button
          label={t(values.coverKey ? 'editor.cover.replace' : 'editor.cover.add')}
          icon={ImagePlus}
          look="secondary"
          compact
          className="shrink"
          onPress={() => upload.pick('image')}
        />
        <Button
          label={t('covers.gallery')}
          icon={Images}
          look="secondary"
          compact
          onPress={() => setBrowsing(true)}
        />
        {values.coverKey && (
          <IconButton
            icon={Trash}
            label={t('editor.cover.remove')}
            look="scrim"
            className="absolute right-3 top-3"
            onPress={() => form.setValue('coverKey', null)}
          />
        )}
      </Card>
      <UploadStatus upload={upload} />
      {browsing && <CoverGallery onChosen={takeDrawn} onClose={() => setBrowsing(false)} />}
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
        <LanguageField
          value={values.language ?? i18n.language}
          onChange={(language) => form.setValue('language', language)}
        />
      </Card>
    </View>
  );
}
